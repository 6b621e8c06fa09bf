import { EventChannel } from '@domain/EventChannel';
import type { Unsubscribe } from '@domain/services/deviceServices';
import type { PushPermission, PushService } from '@domain/services/PushService';
import type { NotificationTarget } from '@stickside/contract';

export class FakePushService implements PushService {
  readonly platform = 'ios';
  token = 'fake-push-token';
  permission: PushPermission = 'granted';
  /** What the user answers to the system prompt. */
  promptResult: PushPermission = 'granted';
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

  register(): Promise<string> {
    return Promise.resolve(this.token);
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
