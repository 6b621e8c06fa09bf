import type { ProviderOptions, ResponseFailure } from '@parse/node-apn';

import type { Clock, PushMessage, PushResult, PushSender } from '../dependencies';
import type { ApnsVariables } from '../environment';
import { isRetryableStatus, PushServiceError } from '../PushServiceError';
import { ApnsConnection } from './ApnsConnection';
import { pushTimeoutMs, pushTtlSeconds, rejectAfterTimeout, truncatePushText } from './pushLimits';

/** A token becomes part of the request path, so it must be hexadecimal. */
const tokenPattern = /^[\da-f]+$/i;

const tokenRejectionReasons = ['BadDeviceToken', 'DeviceTokenNotForTopic'];
const retryableReasons = ['ExpiredProviderToken', 'IdleTimeout'];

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
  const reason = response?.reason ?? error?.message ?? 'no reason';
  if (tokenRejectionReasons.includes(reason)) return 'rejected';
  if (typeof status !== 'number') throw new Error(`The APNs request got no response: ${reason}`);
  throw new PushServiceError(`The APNs request failed with status ${status}: ${reason}`, {
    // node-apn signs a new token after ExpiredProviderToken.
    isRetryable: isRetryableStatus(status) || retryableReasons.includes(reason),
  });
}

export async function createApnsSender(
  variables: ApnsVariables,
  clock: Clock,
  {
    requestTimeout = pushTimeoutMs,
    ...endpoint
  }: Pick<ProviderOptions, 'address' | 'port' | 'ca' | 'requestTimeout'> = {},
): Promise<PushSender> {
  const { Notification, Provider } = await import('@parse/node-apn');
  const connection = new ApnsConnection();
  const provider = new Provider({
    token: {
      key: variables.APNS_KEY,
      keyId: variables.APNS_KEY_ID,
      teamId: variables.APNS_TEAM_ID,
    },
    production: variables.APNS_ENVIRONMENT === 'production',
    requestTimeout,
    // The queue retries with backoff; node-apn would retry without a delay.
    connectionRetryLimit: 0,
    ...connection.sessionOptions,
    ...endpoint,
  });
  return {
    async sendPush(message) {
      if (!tokenPattern.test(message.token)) return 'rejected';
      const fields = buildNotificationFields(message, variables.APNS_TOPIC, clock.now());
      // `requestTimeout` does not cover node-apn's wait for the connection to close after a 500.
      const request = Promise.race([
        provider.send(new Notification(fields), message.token),
        rejectAfterTimeout(requestTimeout),
      ]);
      try {
        const [failure] = (await connection.trackRequest(request)).failed;
        return failure ? classifyFailure(failure) : 'delivered';
      } catch (error) {
        if (!(error instanceof PushServiceError)) await connection.reset();
        throw error;
      }
    },
  };
}
