import type { CallableName, CallableRequest, CallableResponse } from '@phasecrest/domain';

import { useAction, type Action, type ActionOptions } from './useAction';
import { useServices } from './useServices';
import { callFunction } from '../services/firebase/callFunction';

/** Returns an action that calls the Cloud Function `name`. */
export function useCallable<Name extends CallableName>(
  name: Name,
  options?: ActionOptions<CallableRequest<Name>, CallableResponse<Name>>,
): Action<CallableRequest<Name>> {
  const services = useServices();
  return useAction((request) => callFunction(services, name, request), options);
}
