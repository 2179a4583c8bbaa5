import type { CallableRequest, RequestErrorCode } from '@phasecrest/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { refreshIdToken } from '../../services/auth/refreshIdToken';
import { sendAuthenticatedRequest } from '../../services/auth/sendAuthenticatedRequest';
import { signOut } from '../../services/auth/signOut';
import { callFunction } from '../../services/firebase/callFunction';
import { clearSession, useSessionStore } from '../../stores/sessionStore';
import { useAction, type Action } from '../useAction';
import { useServices } from '../useServices';

type DeletionRequest = CallableRequest<'requestDeletion'>;

const REFUSAL_CODES: RequestErrorCode[] = ['deletion_blocked_by_payout', 'rate_limited'];

/**
 * A deletion revokes the session. If its response is lost, that revocation, which a retry or the
 * next token refresh detects, confirms the deletion instead.
 */
export function useRequestDeletion(onDeleted: () => void): Action<DeletionRequest> {
  const services = useServices();
  const isAwaitingConfirmation = useRef(false);

  const handleRevocation = useEffectEvent(() => {
    if (!isAwaitingConfirmation.current) return;
    clearSession({ isExpired: false });
    onDeleted();
  });
  useEffect(
    () => useSessionStore.subscribe(({ isExpired }) => isExpired && handleRevocation()),
    [],
  );

  async function requestDeletion(request: DeletionRequest): Promise<void> {
    const user = services.auth.currentUser;
    // An earlier revocation must fail here, or it would be mistaken for the confirmation.
    if (user !== null) await sendAuthenticatedRequest(services.auth, () => refreshIdToken(user));
    isAwaitingConfirmation.current = true;
    await callFunction(services, 'requestDeletion', request);
    await signOut(services);
  }

  return useAction(requestDeletion, {
    onSuccess: onDeleted,
    onError({ code }) {
      if (REFUSAL_CODES.includes(code)) isAwaitingConfirmation.current = false;
    },
  });
}
