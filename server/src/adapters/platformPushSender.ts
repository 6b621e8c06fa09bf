import type { Clock, PushSender } from '../dependencies';
import type { Environment } from '../environment';
import { createApnsSender } from './apnsSender';
import { createWebPushSender } from './webPushSender';

type PushEnvironment = Pick<Environment, 'apns' | 'vapid'>;

/** Passes each message to the sender of its platform, and drops it when there is none. */
export async function createPlatformPushSender(
  { apns, vapid }: PushEnvironment,
  clock: Clock,
): Promise<PushSender> {
  const senders = {
    ios: apns && (await createApnsSender(apns, clock)),
    android: vapid && createWebPushSender(vapid),
  };
  return {
    sendPush: message => senders[message.platform]?.sendPush(message) ?? Promise.resolve('failed'),
  };
}

export function listPushWarnings({ apns, vapid }: PushEnvironment): string[] {
  return [
    ...(apns ? [] : ['The APNS_* variables are not set: iOS devices get no notifications']),
    ...(vapid ? [] : ['The VAPID_* variables are not set: Android devices get no notifications']),
  ];
}
