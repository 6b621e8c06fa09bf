import type { Agent } from 'node:https';
import { setTimeout } from 'node:timers/promises';

import type { PushSubscription } from 'web-push';
import { z } from 'zod';

import type { PushResult, PushSender } from '../dependencies';
import type { VapidVariables } from '../environment';
import { pushTimeoutMs, pushTtlSeconds, truncatePushText } from './pushLimits';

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

/** web-push's own timeout covers an idle socket, but not a truncated response. */
async function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new Error(`The Web Push request exceeded its timeout of ${timeoutMs} ms`);
}

function classifyStatus(statusCode: number): PushResult {
  if (statusCode === 404 || statusCode === 410) return 'unregistered';
  throw new Error(`The Web Push request failed with status ${statusCode}`);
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
        await Promise.race([request, rejectAfterTimeout(timeoutMs)]);
        return 'delivered';
      } catch (error) {
        if (error instanceof WebPushError) return classifyStatus(error.statusCode);
        throw error;
      }
    },
  };
}
