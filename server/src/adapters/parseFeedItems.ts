import { webUrlSchema } from '@stickside/contract';

import type { FeedItem } from '../dependencies';
import { parseFeedDate } from './parseFeedDate';

const maxItemCount = 50;
const maxTitleLength = 300;
const maxTitleMarkupLength = 2_000;

interface FeedEntry {
  title?: string;
  link?: string;
  date?: string;
}

const plainTextOptions = {
  wordwrap: null,
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
  ],
};

async function parseEntries(feedText: string): Promise<FeedEntry[]> {
  const { parseFeed } = await import('feedsmith');
  const { compile } = await import('html-to-text');
  const extractText = compile(plainTextOptions);
  const convertHtmlToText = (html = ''): string => extractText(html.slice(0, maxTitleMarkupLength));

  const { format, feed } = parseFeed(feedText, { maxItems: maxItemCount });
  if (format === 'rss') {
    return (feed.items ?? []).map(({ title, link, guid, pubDate, dc }) => ({
      title: convertHtmlToText(title),
      link:
        link ??
        (guid?.isPermaLink !== false && URL.canParse(guid?.value ?? '') ? guid?.value : undefined),
      date: pubDate ?? dc?.dates?.[0],
    }));
  }
  if (format === 'rdf') {
    return (feed.items ?? []).map(({ title, link, dc }) => ({
      title: convertHtmlToText(title),
      link,
      date: dc?.dates?.[0],
    }));
  }
  if (format === 'atom') {
    return (feed.entries ?? []).map(({ title, links, published, updated }) => ({
      title: title?.type?.includes('html') ? convertHtmlToText(title.value) : title?.value,
      link: links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      date: published ?? updated,
    }));
  }
  throw new Error(`The feed must be RSS or Atom, received ${format}`);
}

/** Collapses whitespace, and removes the characters that PostgreSQL cannot store. */
function normalizeTitle(title = ''): string {
  return title
    .slice(0, maxTitleLength)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

function resolveWebUrl(link: string | undefined, baseUrl: string): string | undefined {
  if (!link || !URL.canParse(link, baseUrl)) return undefined;
  return webUrlSchema.safeParse(new URL(link, baseUrl).href).data;
}

/** Returns the entries that have a title and an http(s) link. Throws on an unknown format. */
export async function parseFeedItems(feedText: string, baseUrl: string): Promise<FeedItem[]> {
  const entries = await parseEntries(feedText);
  return entries.flatMap(entry => {
    const title = normalizeTitle(entry.title);
    const url = resolveWebUrl(entry.link, baseUrl);
    return title && url ? { title, url, publishedAt: parseFeedDate(entry.date) } : [];
  });
}
