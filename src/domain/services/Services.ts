import type { CalendarService } from './CalendarService';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  DeviceLocale,
  Dialogs,
  LinkOpener,
  NetworkMonitor,
  KeyValueStorage,
  ShareSheet,
  TokenStorage,
} from './deviceServices';
import type { ErrorReporter } from './ErrorReporter';
import type { FilePicker, FileUploader } from './fileServices';
import type { NativeViews } from './NativeViews';
import type { PushService } from './PushService';

/** Everything that only a phone provides. The entry point creates it and passes it to `App`. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  apiBaseUrl: string;
  appVersion: string;
  /** The phone's model, which identifies its session in the member's list. */
  deviceName: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  appLifecycle: AppLifecycle;
  calendar: CalendarService;
  clipboard: Clipboard;
  clock: Clock;
  dialogs: Dialogs;
  errorReporter: ErrorReporter;
  filePicker: FilePicker;
  fileUploader: FileUploader;
  keyValueStorage: KeyValueStorage;
  linkOpener: LinkOpener;
  locale: DeviceLocale;
  network: NetworkMonitor;
  push: PushService;
  shareSheet: ShareSheet;
  /** Holds `PendingSignOuts`, which contain tokens. */
  signOutStorage: TokenStorage;
  tokenStorage: TokenStorage;
  views: NativeViews;
}
