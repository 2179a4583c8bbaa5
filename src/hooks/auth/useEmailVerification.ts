import { SECOND_MS } from '@phasecrest/domain';
import { useCallback } from 'react';

import { confirmEmailVerification } from '../../services/auth/signUp';
import { useAction, type Action } from '../useAction';
import { useInterval } from '../useInterval';
import { useServices } from '../useServices';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Polls until the address is verified, and returns the action that checks on request. */
export function useEmailVerification(): Action {
  const services = useServices();

  const pollVerification = useCallback(() => {
    // Only a check that the user asked for shows its failure.
    confirmEmailVerification(services).catch(() => undefined);
  }, [services]);
  useInterval(pollVerification, POLL_INTERVAL_MS);

  return useAction(() => confirmEmailVerification(services));
}
