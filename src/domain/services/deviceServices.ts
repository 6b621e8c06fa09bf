export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Makes Android's back button call `listener` instead of navigating, until unsubscribed. */
  interceptBackPress(listener: () => void): Unsubscribe;
  hideLaunchScreen(): void;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current status and then on every change. */
  onStatusChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** Returns the user's ISO 639-1 language codes, most preferred first. */
  getLanguageCodes(): string[];
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves `true` when the user confirms, and `false` on cancel or dismissal. */
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface ShareSheet {
  /**
   * Opens the system's share sheet. A dismissal does not reject. Android resolves when the sheet
   * opens, and iOS may never resolve, so nothing should wait for the result.
   */
  shareText(text: string): Promise<void>;
}

export interface MapDestination {
  name: string;
  address: string | null;
  lat: number | null;
  lng: number | null;
}

/** Each method rejects when no installed app handles the target. */
export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  /** Opens the coordinates, or searches for the address or name when there are none. */
  openMaps(destination: MapDestination): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Holds one secret, such as the session token, in the platform's secure storage. */
export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
