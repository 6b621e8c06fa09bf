import { EventChannel } from '@domain/EventChannel';
import type { Unsubscribe } from '@domain/services/deviceServices';
import type { PushPermission, PushService } from '@domain/services/PushService';
import type { DevicePlatform, NotificationTarget } from '@stickside/contract';

export class FakePushService implements PushService {
  platform: DevicePlatform = 'ios';
  token = 'fake-push-token';
  /** False for a phone that cannot receive notifications. */
  canRegister = true;
  /** The key of the latest `register` call. */
  vapidPublicKey: string | undefined;
  permission: PushPermission = 'granted';
  /** The result of `requestPermission` while `permission` is `undetermined`. */
  promptResult: PushPermission = 'granted';
  clearDisplayedCount = 0;
  private readonly opened = new EventChannel<NotificationTarget>();
  private readonly received = new EventChannel<NotificationTarget>();
  /** The notification whose tap launches the app. */
  launchTarget: NotificationTarget | undefined;

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.getPermission();
  }

  register(vapidPublicKey?: string): Promise<string> {
    this.vapidPublicKey = vapidPublicKey;
    return this.canRegister
      ? Promise.resolve(this.token)
      : Promise.reject(new Error('canRegister is false'));
  }

  clearDisplayed(): Promise<void> {
    this.clearDisplayedCount += 1;
    return Promise.resolve();
  }

  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe {
    if (this.launchTarget) listener(this.launchTarget);
    this.launchTarget = undefined;
    return this.opened.subscribe(listener);
  }

  onReceive(listener: (target: NotificationTarget) => void): Unsubscribe {
    return this.received.subscribe(listener);
  }

  openNotification(target: NotificationTarget): void {
    this.opened.emit(target);
  }

  receiveNotification(target: NotificationTarget): void {
    this.received.emit(target);
  }
}
