import type notifee from '@notifee/react-native';
import { EventType, type Event, type Notification } from '@notifee/react-native';

import type { AppLifecycle } from '@domain/services/deviceServices';
import type { PushService } from '@domain/services/PushService';
import { notificationTargetSchema, type NotificationTarget } from '@stickside/contract';

type EventLibrary = Pick<
  typeof notifee,
  'onForegroundEvent' | 'onBackgroundEvent' | 'getInitialNotification'
>;
type TargetListener = (target: NotificationTarget) => void;

/** Ignores a notification whose `data` does not match `notificationTargetSchema`. */
function emitTarget(listeners: Set<TargetListener>, notification: Notification): void {
  const result = notificationTargetSchema.safeParse(notification.data);
  if (result.success) listeners.forEach(listener => listener(result.data));
}

/** Subscribes to `library` immediately, and buffers taps until `onOpen` has a listener. */
export function createNotificationEvents(
  library: EventLibrary,
  appLifecycle: Pick<AppLifecycle, 'onForegroundChange'>,
): Pick<PushService, 'onOpen' | 'onReceive'> {
  const openListeners = new Set<TargetListener>();
  const receiveListeners = new Set<TargetListener>();
  const openedIds = new Set<string>();
  const bufferedOpens: Notification[] = [];

  function flushOpens(): void {
    if (openListeners.size === 0) return;
    bufferedOpens.splice(0).forEach(notification => emitTarget(openListeners, notification));
  }

  function handleOpen(notification: Notification): void {
    // Android can report one tap both as an event and as the initial notification.
    if (notification.id !== undefined) {
      if (openedIds.has(notification.id)) return;
      openedIds.add(notification.id);
    }
    bufferedOpens.push(notification);
    flushOpens();
  }

  function handlePress({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) handleOpen(detail.notification);
  }

  async function readInitialNotification(): Promise<void> {
    const initialOpen = await library.getInitialNotification().catch(() => null);
    if (initialOpen) handleOpen(initialOpen.notification);
  }

  library.onForegroundEvent(event => {
    handlePress(event);
    if (event.type === EventType.DELIVERED && event.detail.notification) {
      emitTarget(receiveListeners, event.detail.notification);
    }
  });
  library.onBackgroundEvent(event => {
    handlePress(event);
    return Promise.resolve();
  });
  // A tap on a notification of FallbackNotification.kt only sets the initial notification.
  appLifecycle.onForegroundChange(isForeground => {
    if (isForeground) void readInitialNotification();
  });

  return {
    onOpen(listener) {
      openListeners.add(listener);
      flushOpens();
      // Read here, not at startup: a process started by a message has no activity yet.
      void readInitialNotification();
      return () => void openListeners.delete(listener);
    },
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => void receiveListeners.delete(listener);
    },
  };
}
