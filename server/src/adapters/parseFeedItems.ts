import { webUrlSchema } from '@stickside/contract';

import type { FeedItem } from '../dependencies';
import { applyXmlBase } from './applyXmlBase';
import { parseFeedEntries, type FeedEntry } from './parseFeedEntries';

const maxItemCount = 50;
const maxTitleLength = 300;
const maxTitleMarkupLength = 2_000;

const rootEndTagPattern = /<\/(\w+:)?(rss|feed|rdf)\s*>/i;

const plainTextOptions = {
  wordwrap: null,
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
  ],
};

/** Collapses whitespace, and removes the characters that PostgreSQL cannot store. */
function normalizeTitle(title: string): string {
  return title
    .slice(0, maxTitleLength)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

function resolveWebUrl(link: string | undefined, baseUrl: string): string | undefined {
  if (!link || !URL.canParse(link, baseUrl)) return undefined;
  return webUrlSchema.safeParse(new URL(link, baseUrl).href).data;
}

function getPublicationTimeMs({ publishedAt }: FeedEntry): number {
  return publishedAt ? Date.parse(publishedAt) : 0;
}

/**
 * Returns the `maxItemCount` newest entries that have a title and an http(s) link. A feed's order
 * has no meaning (RFC 4287, section 4.1.1), so it only breaks ties. Undated entries come last.
 */
export async function parseFeedItems(feedText: string, feedUrl: string): Promise<FeedItem[]> {
  const entries = await parseFeedEntries(await applyXmlBase(feedText, feedUrl));
  // The parser is lenient, so a truncated feed can parse as an empty or a shorter one.
  if (!rootEndTagPattern.test(feedText)) {
    throw new Error(`The feed of ${feedText.length} characters lacks its root element's end tag`);
  }
  entries.sort((first, second) => getPublicationTimeMs(second) - getPublicationTimeMs(first));
  const { compile } = await import('html-to-text');
  const convertHtmlToText = compile(plainTextOptions);
  const items: FeedItem[] = [];
  for (const entry of entries) {
    const markup = entry.title?.slice(0, maxTitleMarkupLength) ?? '';
    const title = normalizeTitle(entry.isHtmlTitle ? convertHtmlToText(markup) : markup);
    const url = resolveWebUrl(entry.link, feedUrl);
    if (title && url) items.push({ title, url, publishedAt: entry.publishedAt });
    if (items.length === maxItemCount) break;
  }
  if (items.length === 0 && entries.length > 0) {
    throw new Error(`None of the feed's ${entries.length} entries has a title and an http(s) link`);
  }
  return items;
}
