import type { Agent } from 'node:https';

import type { PushSubscription, WebPushError } from 'web-push';
import { z } from 'zod';

import type { PushResult, PushSender } from '../dependencies';
import type { VapidVariables } from '../environment';
import { isRetryableStatus, PushServiceError } from '../PushServiceError';
import { parseRetryAfter } from './parseRetryAfter';
import { pushTimeoutMs, pushTtlSeconds, rejectAfterTimeout, truncatePushText } from './pushLimits';

const subscriptionSchema = z.object({
  endpoint: z.string(),
  keys: z.object({ p256dh: z.string(), auth: z.string() }),
});

interface WebPushConnection {
  /** A client supplies the endpoint, so the sender rejects every other origin. */
  allowedOrigin?: string;
  agent?: Agent;
  timeoutMs?: number;
}

function parseSubscription(token: string, allowedOrigin: string): PushSubscription | undefined {
  try {
    const subscription = subscriptionSchema.parse(JSON.parse(token));
    return subscription.endpoint.startsWith(`${allowedOrigin}/`) ? subscription : undefined;
  } catch {
    return undefined;
  }
}

function classifyResponse(response: WebPushError): PushResult {
  const { statusCode } = response;
  if (statusCode === 404 || statusCode === 410) return 'unregistered';
  throw new PushServiceError(`The Web Push request failed with status ${statusCode}`, {
    isRetryable: isRetryableStatus(statusCode),
    retryAfterMs: parseRetryAfter(response.headers),
  });
}

export function createWebPushSender(
  variables: VapidVariables,
  {
    allowedOrigin = 'https://fcm.googleapis.com',
    agent,
    timeoutMs = pushTimeoutMs,
  }: WebPushConnection = {},
): PushSender {
  const vapidDetails = {
    subject: variables.VAPID_SUBJECT,
    publicKey: variables.VAPID_PUBLIC_KEY,
    privateKey: variables.VAPID_PRIVATE_KEY,
  };
  return {
    async sendPush(message) {
      const subscription = parseSubscription(message.token, allowedOrigin);
      if (!subscription) return 'rejected';
      const { sendNotification, WebPushError } = await import('web-push');
      const payload = { id: message.id, ...truncatePushText(message), data: message.data };
      const request = sendNotification(subscription, JSON.stringify(payload), {
        vapidDetails,
        agent,
        timeout: timeoutMs,
        TTL: pushTtlSeconds,
        urgency: 'high',
      });
      try {
        // web-push's own timeout covers an idle socket, but not a truncated response.
        await Promise.race([request, rejectAfterTimeout(timeoutMs)]);
        return 'delivered';
      } catch (error) {
        if (error instanceof WebPushError) return classifyResponse(error);
        throw error;
      }
    },
  };
}
