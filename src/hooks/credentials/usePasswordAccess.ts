import type { Mt5Passwords } from '@phasecrest/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyCredential } from './useCopyCredential';
import { useScreenCaptureBlock } from './useScreenCaptureBlock';
import { useScreenExitSignal } from './useScreenExitSignal';
import { COPIED_PASSWORD_TIMEOUT_MINUTES } from '../../services/device/clipboard';
import type { DeviceAuthenticationResult } from '../../services/device/deviceAuthenticator';
import { callFunction } from '../../services/firebase/callFunction';
import { useAction } from '../useAction';
import { useIsScreenActive } from '../useIsScreenActive';
import { useServices } from '../useServices';

export type PasswordField = keyof Mt5Passwords;
type AuthenticationFailure = Exclude<DeviceAuthenticationResult, 'authenticated' | 'cancelled'>;

export interface PasswordAccess {
  /** Holds at most one password. */
  revealedPasswords: Partial<Mt5Passwords> | null;
  pendingField: PasswordField | null;
  authenticationFailure: AuthenticationFailure | null;
  errorMessage: string | null;
  clipboardTimeoutMinutes: number;
  revealPassword: (field: PasswordField) => void;
  copyPassword: (field: PasswordField) => void;
  hidePassword: () => void;
}

/** A password exists only in this hook's state, and only while it is on an active screen. */
export function usePasswordAccess(accountId: string): PasswordAccess {
  const { t } = useTranslation('credentials');
  const services = useServices();
  const copyCredential = useCopyCredential();
  const blockScreenCapture = useScreenCaptureBlock();
  const createExitSignal = useScreenExitSignal();
  const isScreenActive = useIsScreenActive();
  const [revealedPasswords, setRevealedPasswords] = useState<Partial<Mt5Passwords> | null>(null);
  const [requestedField, setRequestedField] = useState<PasswordField | null>(null);
  const [authenticationFailure, setAuthenticationFailure] = useState<AuthenticationFailure | null>(
    null,
  );

  if (!isScreenActive && revealedPasswords !== null) setRevealedPasswords(null);

  const request = useAction<{ field: PasswordField; purpose: 'reveal' | 'copy' }>(
    async ({ field, purpose }) => {
      setRequestedField(field);
      setAuthenticationFailure(null);
      const result = await services.deviceAuthenticator.authenticateUser(t('prompt'));
      if (result === 'cancelled') return;
      if (result !== 'authenticated') {
        setAuthenticationFailure(result);
        return;
      }

      // Created after the device check, since Android's passcode activity backgrounds the app.
      const exitSignal = createExitSignal();
      if (purpose === 'reveal') await blockScreenCapture();
      const credentials = await callFunction(services, 'getCredentials', { accountId });
      if (exitSignal.aborted) return;
      if (purpose === 'copy') await copyCredential(field, credentials[field]);
      else setRevealedPasswords({ [field]: credentials[field] });
    },
  );

  function copyPassword(field: PasswordField): void {
    const revealedPassword = revealedPasswords?.[field];
    if (revealedPassword === undefined) void request.execute({ field, purpose: 'copy' });
    else void copyCredential(field, revealedPassword);
  }

  return {
    revealedPasswords,
    pendingField: request.isPending ? requestedField : null,
    authenticationFailure,
    errorMessage: request.errorMessage,
    clipboardTimeoutMinutes: COPIED_PASSWORD_TIMEOUT_MINUTES,
    revealPassword: (field) => void request.execute({ field, purpose: 'reveal' }),
    copyPassword,
    hidePassword: () => setRevealedPasswords(null),
  };
}
