import { decodeText } from '../decodeText';
import type { FeedReader } from '../dependencies';
import { parseFeedItems } from './parseFeedItems';

const maxFeedBytes = 2 * 1024 * 1024;
const defaultTimeoutMs = 10_000;

async function readLimitedBody(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxFeedBytes) throw new Error(`The feed exceeds maxFeedBytes=${maxFeedBytes}`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Reads RSS and Atom over HTTP. `timeoutMs` covers the whole download. */
export function createFeedReader(timeoutMs = defaultTimeoutMs): FeedReader {
  return {
    async readFeed(feedUrl) {
      const response = await fetch(feedUrl, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw new Error(`The feed request failed with status ${response.status}`);
      }
      const bytes = await readLimitedBody(response.body);
      // Feeds often declare the wrong encoding, so the response's charset is not used.
      const feedText = await decodeText(bytes);
      const items = await parseFeedItems(feedText, response.url);
      // The parser is lenient, so a corrupt feed can parse as an empty one.
      if (items.length === 0)
        throw new Error(`The feed of ${bytes.length} bytes has no item with a title and a link`);
      return items;
    },
  };
}
