import type { Message } from '@stickside/contract';

import { getLocalDate } from './dates';

/** Consecutive messages, newest first. `nextCursor` addresses the older ones. */
export interface MessageHistory {
  items: Message[];
  nextCursor?: string;
  /** The conversation's revision when the first of `items` were fetched. */
  revision?: string;
}

export interface MessageRow {
  message: Message;
  isFirstOfDay: boolean;
  /** A group is one author's consecutive messages on one day. */
  isFirstOfGroup: boolean;
}

/**
 * Replaces the newest part of `history` with `latestPage`. When they do not overlap, messages may be
 * missing between them, so only `latestPage` remains.
 */
export function mergeLatestPage(
  history: MessageHistory,
  latestPage: MessageHistory,
): MessageHistory {
  const oldestId = latestPage.items.at(-1)?.id;
  const overlapIndex = history.items.findIndex(message => message.id === oldestId);
  if (overlapIndex === -1 || !latestPage.nextCursor) return latestPage;
  return { ...history, items: [...latestPage.items, ...history.items.slice(overlapIndex + 1)] };
}

/** Appends the `page` at `cursor`, unless `history` no longer ends there. */
export function appendOlderPage(
  history: MessageHistory,
  page: MessageHistory,
  cursor: string,
): MessageHistory {
  if (history.nextCursor !== cursor) return history;
  return { ...history, items: [...history.items, ...page.items], nextCursor: page.nextCursor };
}

/** Extends `latestPage` with older pages to `messageCount` messages, or until a request fails. */
export async function reloadHistory(
  latestPage: MessageHistory,
  messageCount: number,
  fetchPage: (cursor: string) => Promise<MessageHistory>,
): Promise<MessageHistory> {
  let history = latestPage;
  while (history.nextCursor && history.items.length < messageCount) {
    const page = await fetchPage(history.nextCursor).catch(() => undefined);
    if (!page) break;
    history = appendOlderPage(history, page, history.nextCursor);
  }
  return history;
}

/** Returns a row for each of `messages`, oldest first. */
export function buildMessageRows(messages: readonly Message[]): MessageRow[] {
  return messages
    .map((message, index) => {
      const previous = messages[index + 1];
      const isFirstOfDay =
        !previous || getLocalDate(previous.createdAt) !== getLocalDate(message.createdAt);
      const isFirstOfGroup = isFirstOfDay || previous.author.id !== message.author.id;
      return { message, isFirstOfDay, isFirstOfGroup };
    })
    .reverse();
}
