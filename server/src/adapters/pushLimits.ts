import { setTimeout } from 'node:timers/promises';

import type { PushMessage } from '../dependencies';

export const pushTimeoutMs = 10_000;

export async function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new Error(`The push request exceeded its timeout of ${timeoutMs} ms`);
}

/** The time for which a push service stores a message for an offline device. */
export const pushTtlSeconds = 24 * 60 * 60;

// A code point takes at most 6 bytes of JSON, which keeps a payload under both platforms' 4 KB.
const maxTitleLength = 100;
const maxBodyLength = 500;

function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength - 1).join('')}…` : text;
}

export function truncatePushText({
  title,
  body,
}: PushMessage): Pick<PushMessage, 'title' | 'body'> {
  return { title: truncateText(title, maxTitleLength), body: truncateText(body, maxBodyLength) };
}
