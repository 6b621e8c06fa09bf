import type { DevicePlatform, NotificationTarget } from '@stickside/contract';

import type { Unsubscribe } from './deviceServices';

export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushService {
  readonly platform: DevicePlatform;
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt, when the platform still allows one. */
  requestPermission(): Promise<PushPermission>;
  /**
   * Resolves the device token, and rejects when the device cannot receive notifications.
   * Android subscribes with the server's `vapidPublicKey`; iOS ignores it.
   */
  register(vapidPublicKey?: string): Promise<string>;
  /** Removes the app's notifications from the notification centre. */
  clearDisplayed(): Promise<void>;
  /** Calls `listener` for each tapped notification, including the one that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
  /** Calls `listener` for each notification that arrives while the app is in the foreground. */
  onReceive(listener: (target: NotificationTarget) => void): Unsubscribe;
}
