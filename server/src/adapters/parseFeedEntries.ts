import { parseFeedDate } from './parseFeedDate';

export interface FeedEntry {
  title?: string;
  isHtmlTitle: boolean;
  link?: string;
  publishedAt: string | null;
}

/** Returns the entries of an RSS or Atom document, in its order. Throws on another format. */
export async function parseFeedEntries(feedText: string): Promise<FeedEntry[]> {
  const { parseFeed } = await import('feedsmith');
  const { format, feed } = parseFeed(feedText);
  if (format === 'rss') {
    return (feed.items ?? []).map(({ title, link, guid, pubDate, dc }) => ({
      title,
      isHtmlTitle: true,
      link:
        link ??
        (guid?.isPermaLink !== false && URL.canParse(guid?.value ?? '') ? guid?.value : undefined),
      publishedAt: parseFeedDate(pubDate ?? dc?.dates?.[0]),
    }));
  }
  if (format === 'rdf') {
    return (feed.items ?? []).map(({ title, link, dc }) => ({
      title,
      isHtmlTitle: true,
      link,
      publishedAt: parseFeedDate(dc?.dates?.[0]),
    }));
  }
  if (format === 'atom') {
    return (feed.entries ?? []).map(({ title, links, published, updated }) => ({
      title: title?.value,
      isHtmlTitle: title?.type?.includes('html') ?? false,
      link: links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      publishedAt: parseFeedDate(published ?? updated),
    }));
  }
  throw new Error(`The feed must be RSS or Atom, received ${format}`);
}
