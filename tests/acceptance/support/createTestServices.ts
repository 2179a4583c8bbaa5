import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { FakeDeepLinkService } from './FakeDeepLinkService';
import { createFakeDeviceServices } from './fakeDeviceServices';
import type { FakeNetwork } from './FakeNetwork';
import { LOOPBACK_HOST } from '../../../dev/addresses';
import { createEmulatorHandles } from '../../../dev/app/emulatorHandles';
import { createTestCardPresenter } from '../../../dev/app/payment/testCardSheetStore';
import { FakePushService } from '../../../dev/app/push/FakePushService';
import type { AppServices } from '../../../src/services/appServices';
import { createPaymentService } from '../../../src/services/payment/paymentService';

export type TestServices = ReturnType<typeof createTestServices>;

/** Creates the services of one app launch. Only AsyncStorage and `network` outlast a restart. */
export function createTestServices(network: FakeNetwork) {
  const firebase = createEmulatorHandles(LOOPBACK_HOST, getReactNativePersistence(AsyncStorage));
  return {
    ...firebase,
    ...createFakeDeviceServices(),
    crashReporter: { reportError: jest.fn() },
    deepLinkService: new FakeDeepLinkService(),
    networkMonitor: network,
    paymentService: createPaymentService(firebase, createTestCardPresenter(LOOPBACK_HOST)),
    // Only a test that grants the permission pays for the call that registers the token.
    pushService: new FakePushService({ isPermissionGranted: false }),
    screenshotPicker: { pickScreenshot: jest.fn() },
  } satisfies AppServices;
}
