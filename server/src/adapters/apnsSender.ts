import type { ProviderOptions, ResponseFailure } from '@parse/node-apn';

import type { Clock, PushMessage, PushResult, PushSender } from '../dependencies';
import type { ApnsVariables } from '../environment';
import { pushTimeoutMs, pushTtlSeconds, truncatePushText } from './pushLimits';

/** A token becomes part of the request path, so it must be hexadecimal. */
const tokenPattern = /^[\da-f]+$/i;

const tokenRejectionReasons = ['BadDeviceToken', 'DeviceTokenNotForTopic'];

function buildNotificationFields(message: PushMessage, topic: string, now: Date): object {
  const { id, data } = message;
  const foregroundPresentationOptions = { banner: true, list: true, sound: true };
  return {
    topic,
    pushType: 'alert',
    expiry: Math.floor(now.getTime() / 1000) + pushTtlSeconds,
    collapseId: id,
    threadId: data.id,
    alert: truncatePushText(message),
    sound: 'default',
    // Notifee needs this key to show a banner in the foreground, and passes it to the tap handler.
    payload: { __notifee_notification: { id, data, ios: { foregroundPresentationOptions } } },
  };
}

function classifyFailure({ status, response, error }: ResponseFailure): PushResult {
  if (status === 410) return 'unregistered';
  const reason = response?.reason ?? String(error);
  if (tokenRejectionReasons.includes(reason)) return 'rejected';
  throw new Error(`The APNs request failed with status ${status ?? 'none'}: ${reason}`);
}

export async function createApnsSender(
  variables: ApnsVariables,
  clock: Clock,
  connection: Pick<ProviderOptions, 'address' | 'port' | 'ca' | 'requestTimeout'> = {},
): Promise<PushSender> {
  const { Notification, Provider } = await import('@parse/node-apn');
  const provider = new Provider({
    token: {
      key: variables.APNS_KEY,
      keyId: variables.APNS_KEY_ID,
      teamId: variables.APNS_TEAM_ID,
    },
    production: variables.APNS_ENVIRONMENT === 'production',
    requestTimeout: pushTimeoutMs,
    connectionRetryLimit: 1,
    ...connection,
  });
  return {
    async sendPush(message) {
      if (!tokenPattern.test(message.token)) return 'rejected';
      const fields = buildNotificationFields(message, variables.APNS_TOPIC, clock.now());
      const [failure] = (await provider.send(new Notification(fields), message.token)).failed;
      return failure ? classifyFailure(failure) : 'delivered';
    },
  };
}
