import type { DeviceAuthenticationResult } from '../../../src/services/device/deviceAuthenticator';
import type { DeviceServices } from '../../../src/services/device/deviceServices';

export function createFakeDeviceServices() {
  const screenCaptureGuard = {
    isBlocking: false,
    async blockCapture() {
      this.isBlocking = true;
    },
    async allowCapture() {
      this.isBlocking = false;
    },
  };
  return {
    deviceAuthenticator: {
      authenticateUser: jest.fn(async (): Promise<DeviceAuthenticationResult> => 'authenticated'),
    },
    fileSharingService: {
      shareCsv: jest.fn<Promise<void>, [fileName: string, content: string]>(),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    screenCaptureGuard,
  } satisfies DeviceServices;
}
