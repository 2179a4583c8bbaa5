import type { CrashReporter } from './crash-reports/crashReporter';
import type { DeepLinkService } from './device/deepLinkService';
import type { DeviceServices } from './device/deviceServices';
import type { NetworkMonitor } from './device/networkMonitor';
import type { FirebaseHandles } from './firebase/firebaseHandles';
import type { PaymentService } from './payment/paymentService';
import type { PushService } from './push/pushService';
import type { ScreenshotPicker } from './support/screenshotPicker';

/** Everything that the app needs from outside. An entry point or a test supplies it. */
export interface AppServices extends FirebaseHandles, DeviceServices {
  crashReporter: CrashReporter;
  deepLinkService: DeepLinkService;
  networkMonitor: NetworkMonitor;
  paymentService: PaymentService;
  pushService: PushService;
  screenshotPicker: ScreenshotPicker;
}
