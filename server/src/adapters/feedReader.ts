import serverManifest from '../../package.json';
import { decodeText } from '../decodeText';
import type { FeedReader } from '../dependencies';
import { FeedResponseError } from '../FeedResponseError';
import { parseFeedItems } from './parseFeedItems';
import { parseRetryAfter } from './parseRetryAfter';

const maxFeedBytes = 2 * 1024 * 1024;
const defaultTimeoutMs = 10_000;
const userAgent = `Stickside/${serverManifest.version} (feed reader)`;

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
      const response = await fetch(feedUrl, {
        headers: { 'user-agent': userAgent },
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        const retryAfterMs = parseRetryAfter(Object.fromEntries(response.headers));
        throw new FeedResponseError(response.status, retryAfterMs);
      }
      const bytes = await readLimitedBody(response.body);
      // Feeds often declare the wrong encoding, so the response's charset is not used.
      const feedText = await decodeText(bytes);
      return parseFeedItems(feedText, response.url);
    },
  };
}
