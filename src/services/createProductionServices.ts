import { File } from 'expo-file-system';

import type { AppConfig } from './appConfig';
import type { AppServices } from './appServices';
import { createSecureStorePersistence } from './auth/secureStorePersistence';
import { createSentryCrashReporter } from './crash-reports/sentryCrashReporter';
import { createDeepLinkService } from './device/deepLinkService';
import { createDeviceServices } from './device/deviceServices';
import { createNetworkMonitor } from './device/networkMonitor';
import { createFirebaseHandles } from './firebase/firebaseHandles';
import { presentHostedCheckout } from './payment/hostedCheckout';
import { createPaymentService } from './payment/paymentService';
import { createExpoPushService } from './push/expoPushService';
import { createScreenshotPicker } from './support/screenshotPicker';

export function createProductionServices(config: AppConfig): AppServices {
  const crashReporter = createSentryCrashReporter(config.sentryDsn);
  const firebase = createFirebaseHandles(config.firebase, createSecureStorePersistence());
  return {
    ...firebase,
    ...createDeviceServices(),
    crashReporter,
    deepLinkService: createDeepLinkService(),
    networkMonitor: createNetworkMonitor(),
    paymentService: createPaymentService(firebase, presentHostedCheckout),
    pushService: createExpoPushService(),
    screenshotPicker: createScreenshotPicker((uri) => new File(uri).delete()),
  };
}
