import type { CallableName, CallableRequest, CallableResponse } from '@phasecrest/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from './useServices';
import { callFunction } from '../services/firebase/callFunction';

/**
 * Returns a function that calls `name` and resolves once the page shows the change.
 * `onSuccess` runs before that refresh.
 */
export function useCallable<Name extends CallableName>(
  name: Name,
  onSuccess?: (response: CallableResponse<Name>) => void,
): (request: CallableRequest<Name>) => Promise<CallableResponse<Name>> {
  const services = useServices();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: (request: CallableRequest<Name>) => callFunction(services, name, request),
    onSuccess: (response) => {
      onSuccess?.(response);
      return queryClient.invalidateQueries();
    },
    // A refusal usually means that the page is out of date.
    onError: () => void queryClient.invalidateQueries(),
  });
  return mutation.mutateAsync;
}
