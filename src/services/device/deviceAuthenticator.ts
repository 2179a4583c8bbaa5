import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

export type DeviceAuthenticationResult =
  'authenticated' | 'cancelled' | 'not_enrolled' | 'locked_out' | 'failed';

export interface DeviceAuthenticator {
  /** Asks for biometrics or the device passcode. */
  authenticateUser(promptMessage: string): Promise<DeviceAuthenticationResult>;
}

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, DeviceAuthenticationResult>> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  not_enrolled: 'not_enrolled',
  passcode_not_set: 'not_enrolled',
  lockout: 'locked_out',
};

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    async authenticateUser(promptMessage) {
      // `isEnrolledAsync` is false on an iPhone that has a passcode but no biometrics.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not_enrolled';
      const result = await authenticateAsync({ promptMessage });
      return result.success ? 'authenticated' : (RESULTS_BY_ERROR[result.error] ?? 'failed');
    },
  };
}
