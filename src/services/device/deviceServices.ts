import { createDeviceAuthenticator, type DeviceAuthenticator } from './deviceAuthenticator';
import { createFileSharingService, type FileSharingService } from './fileSharingService';
import { createScreenCaptureGuard, type ScreenCaptureGuard } from './screenCaptureGuard';

export interface DeviceServices {
  deviceAuthenticator: DeviceAuthenticator;
  fileSharingService: FileSharingService;
  screenCaptureGuard: ScreenCaptureGuard;
}

export function createDeviceServices(): DeviceServices {
  return {
    deviceAuthenticator: createDeviceAuthenticator(),
    fileSharingService: createFileSharingService(),
    screenCaptureGuard: createScreenCaptureGuard(),
  };
}
