import { isUtf8 } from 'node:buffer';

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

/** Feeds often declare the wrong encoding, so valid UTF-8 in `bytes` overrides the declaration. */
async function detectEncoding(bytes: Buffer, contentType: string): Promise<string> {
  if (isUtf8(bytes)) return 'utf-8';
  const { default: chardet } = await import('chardet');
  const declarations = `${contentType} ${bytes.toString('latin1', 0, 100)}`;
  const declaredEncoding = /(?:charset|encoding)=["']?(?!utf-?8)([\w-]+)/i.exec(declarations)?.[1];
  return declaredEncoding ?? chardet.detect(bytes) ?? 'windows-1252';
}

async function decodeFeed(bytes: Buffer, contentType: string): Promise<string> {
  const { default: iconv } = await import('iconv-lite');
  const encoding = await detectEncoding(bytes, contentType);
  // As in browsers, ISO-8859-1 means its superset Windows-1252, which has `€` and curly quotes.
  return iconv.decode(bytes, encoding.replace(/^iso-8859-1$/i, 'windows-1252'));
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
      const feedText = await decodeFeed(bytes, response.headers.get('content-type') ?? '');
      const items = await parseFeedItems(feedText, response.url);
      // The parser is lenient, so a corrupt feed can parse as an empty one.
      if (items.length === 0)
        throw new Error(`The feed of ${bytes.length} bytes has no item with a title and a link`);
      return items;
    },
  };
}
