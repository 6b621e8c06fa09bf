import { EventChannel } from '@domain/EventChannel';
import type {
  AppLifecycle,
  Clipboard,
  Confirmation,
  DeviceLocale,
  Dialogs,
  LinkOpener,
  MapDestination,
  NetworkMonitor,
  ShareSheet,
  Unsubscribe,
} from '@domain/services/deviceServices';
import type { FilePicker, PickedFile } from '@domain/services/fileServices';

export class FakeAppLifecycle implements AppLifecycle {
  readonly foregroundChanged = new EventChannel<boolean>();
  readonly backPressed = new EventChannel();
  isLaunchScreenVisible = true;

  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanged.subscribe(listener);
  }

  interceptBackPress(listener: () => void): Unsubscribe {
    return this.backPressed.subscribe(listener);
  }

  hideLaunchScreen(): void {
    this.isLaunchScreenVisible = false;
  }
}

export class FakeNetworkMonitor implements NetworkMonitor {
  isConnected = true;
  private readonly statusChanged = new EventChannel<boolean>();

  onStatusChange(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected);
    return this.statusChanged.subscribe(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.statusChanged.emit(isConnected);
  }
}

export class FakeLocale implements DeviceLocale {
  languageCodes = ['en'];
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}

export class FakeDialogs implements Dialogs {
  readonly confirmations: Confirmation[] = [];
  /** The result of `confirm`. */
  isConfirmed = true;

  confirm(confirmation: Confirmation): Promise<boolean> {
    this.confirmations.push(confirmation);
    return Promise.resolve(this.isConfirmed);
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string): void {
    this.text = text;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }
}

export class FakeLinkOpener implements LinkOpener {
  readonly openedUrls: string[] = [];
  readonly openedDestinations: MapDestination[] = [];

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  openMaps(destination: MapDestination): Promise<void> {
    this.openedDestinations.push(destination);
    return Promise.resolve();
  }

  openAppSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}

export class FakeFilePicker implements FilePicker {
  /** The result of both pickers. Null simulates a cancellation. */
  pickedFile: PickedFile | null = null;

  pickDocument(): Promise<PickedFile | null> {
    return Promise.resolve(this.pickedFile);
  }

  pickPhoto(): Promise<PickedFile | null> {
    return Promise.resolve(this.pickedFile);
  }
}
