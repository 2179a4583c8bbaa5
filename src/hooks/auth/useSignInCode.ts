import { parseSignInCode } from '@phasecrest/domain';
import { useEffect } from 'react';

import { i18n } from '../../i18n/i18n';
import { setSignInCode, useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { useServices } from '../useServices';

function handleLink(url: string): void {
  const code = parseSignInCode(url);
  if (code === null) return;
  // A link from someone else must not move a signed-in trader into the sender's account.
  if (useSessionStore.getState().status === 'signed_in') {
    showToast({ tone: 'info', message: i18n.t('auth:signInLink.alreadySignedIn') });
  } else {
    setSignInCode(code);
  }
}

/** Returns the code of an opened magic link. Call it once, after the stored session is restored. */
export function useSignInCode(): string | null {
  const { deepLinkService } = useServices();
  useEffect(() => deepLinkService.subscribe(handleLink), [deepLinkService]);
  return useSessionStore((session) => session.signInCode);
}
