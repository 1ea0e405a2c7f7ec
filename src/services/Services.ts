import type { AppBuild } from '@tallystar/domain';
import type { AppearanceMode } from '../theme';
import type { AuthService } from './auth/AuthService';
import type { CommandService } from './backend/CommandService';
import type { BackgroundScheduler } from './background/BackgroundScheduler';
import type { BillingService } from './billing/BillingService';
import type { CalendarService } from './calendar/CalendarService';
import type { ClipboardService } from './clipboard/ClipboardService';
import type { ConnectivityService } from './connectivity/ConnectivityService';
import type { DatabaseService } from './database/DatabaseService';
import type { DatePicker } from './datePicker/DatePicker';
import type { ErrorReporter } from './errorReporter/ErrorReporter';
import type { HapticsService } from './haptics/HapticsService';
import type { IncomingLinks } from './links/IncomingLinks';
import type { MediaStore } from './media/MediaStore';
import type { NotificationScheduler } from './notifications/NotificationScheduler';
import type { PhotoPicker } from './photoPicker/PhotoPicker';
import type { PushService } from './push/PushService';
import type { SecureStore } from './secureStore/SecureStore';
import type { ShareService } from './share/ShareService';
import type { KeyValueStorage } from './storage/KeyValueStorage';

/** The services that talk to Firebase. */
export interface BackendServices {
  auth: AuthService;
  commands: CommandService;
  database: DatabaseService;
  mediaStore: MediaStore;
}

/** The services that wrap the phone's own features. */
export interface DeviceServices {
  appBuild: AppBuild;
  backgroundScheduler: BackgroundScheduler;
  calendar: CalendarService;
  clipboard: ClipboardService;
  connectivity: ConnectivityService;
  DatePicker: DatePicker;
  errorReporter: ErrorReporter;
  haptics: HapticsService;
  incomingLinks: IncomingLinks;
  notificationScheduler: NotificationScheduler;
  photoPicker: PhotoPicker;
  secureStore: SecureStore;
  share: ShareService;
  storage: KeyValueStorage;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Applies `mode` to what the system draws for the app, such as pickers and the share sheet. */
  setNativeAppearance(mode: AppearanceMode): void;
}

export interface ExternalLinks {
  /** The start of each link that opens the app, without a trailing slash. */
  appLinkBaseUrl: string;
  termsUrl: string;
  privacyUrl: string;
  supportUrl: string;
}

/** Everything outside the app's own code. An entry point builds it and passes it to `App`. */
export interface Services extends BackendServices, DeviceServices {
  billing: BillingService;
  push: PushService;
  links: ExternalLinks;
  /**
   * Each account on the device has a slot with a Firebase app of its own, and shares the device
   * services. An index always gives the same object, and 0 gives that of the entry point.
   */
  getSlotServices(slotIndex: number): Services;
}
