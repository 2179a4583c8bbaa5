import { File } from 'expo-file-system';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { getDevHost } from './devHost';
import { createEmulatorHandles } from './emulatorHandles';
import { createTestCardPresenter } from './payment/testCardSheetStore';
import { createPreviewDeviceServices } from './previewDeviceServices';
import { createInboxPushService } from './push/inboxPushService';
import type { AppServices } from '../../src/services/appServices';
import { createSecureStorePersistence } from '../../src/services/auth/secureStorePersistence';
import { createDeepLinkService } from '../../src/services/device/deepLinkService';
import { createDeviceServices } from '../../src/services/device/deviceServices';
import { createNetworkMonitor } from '../../src/services/device/networkMonitor';
import { createPaymentService } from '../../src/services/payment/paymentService';
import { createScreenshotPicker } from '../../src/services/support/screenshotPicker';

const isBrowserPreview = Platform.OS === 'web';

export function createDevServices(): AppServices {
  const host = getDevHost();
  const persistence = isBrowserPreview ? browserLocalPersistence : createSecureStorePersistence();
  const firebase = createEmulatorHandles(host, persistence);
  return {
    ...firebase,
    ...(isBrowserPreview ? createPreviewDeviceServices() : createDeviceServices()),
    crashReporter: { reportError: (error) => console.error(error) },
    deepLinkService: createDeepLinkService(),
    networkMonitor: createNetworkMonitor(),
    paymentService: createPaymentService(firebase, createTestCardPresenter(host)),
    pushService: createInboxPushService(host),
    screenshotPicker: createScreenshotPicker((uri) =>
      isBrowserPreview ? URL.revokeObjectURL(uri) : new File(uri).delete(),
    ),
  };
}
