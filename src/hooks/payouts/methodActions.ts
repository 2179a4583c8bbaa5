import {
  createMethodIdentity,
  type MethodIdentity,
  type PayoutDestination,
  type PayoutMethod,
} from '@phasecrest/domain';
import { useRef } from 'react';

import { deletePayoutMethod, savePayoutMethod } from '../../services/payouts/payoutMethods';
import { RequestError } from '../../services/requests/RequestError';
import { getCurrentTime } from '../../stores/clockStore';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';
import { useUserId } from '../useUserId';

/** Replaces `editedMethod`, or adds a method to `methods` if it is undefined. */
export function useSavePayoutMethod(
  methods: PayoutMethod[],
  editedMethod: PayoutMethod | undefined,
  onSuccess: () => void,
): Action<PayoutDestination> {
  const { firestore } = useServices();
  const userId = useUserId();
  // A write that timed out can still arrive, so its retry targets the same document.
  const newIdentity = useRef<MethodIdentity | null>(null);

  function getNewIdentity(): MethodIdentity {
    newIdentity.current ??= createMethodIdentity(userId, methods, getCurrentTime());
    if (newIdentity.current === null)
      throw new RequestError('invalid_request', 'Every payout method id is in use');
    return newIdentity.current;
  }

  function saveDestination(destination: PayoutDestination): Promise<void> {
    const { id, createdAt } = editedMethod ?? getNewIdentity();
    return savePayoutMethod(firestore, { ...destination, id, userId, createdAt });
  }

  return useAction(saveDestination, {
    onSuccess,
    onError({ code }) {
      // Another device has taken the id.
      if (code === 'permission_denied') newIdentity.current = null;
    },
  });
}

export function useDeletePayoutMethod(onSuccess: () => void): Action<string> {
  const { firestore } = useServices();
  const userId = useUserId();
  return useAction((methodId: string) => deletePayoutMethod(firestore, userId, methodId), {
    onSuccess,
  });
}
