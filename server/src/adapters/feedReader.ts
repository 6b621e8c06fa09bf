import { isUtf8 } from 'node:buffer';

import chardet from 'chardet';
import iconv from 'iconv-lite';

import type { FeedReader } from '../dependencies';
import { parseFeedItems } from './parseFeedItems';

const maxFeedBytes = 2 * 1024 * 1024;
const defaultTimeoutMs = 10_000;

async function readLimitedBody(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > maxFeedBytes) throw new Error(`The feed exceeds ${maxFeedBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Feeds often declare the wrong encoding, so the bytes alone decide whether it is UTF-8. */
function detectEncoding(bytes: Buffer, contentType: string): string {
  if (isUtf8(bytes)) return 'utf-8';
  const declarations = `${contentType} ${bytes.toString('latin1', 0, 100)}`;
  const declaredEncoding = /(?:charset|encoding)=["']?(?!utf-?8)([\w-]+)/i.exec(declarations)?.[1];
  return declaredEncoding ?? chardet.detect(bytes) ?? 'windows-1252';
}

function decodeFeed(bytes: Buffer, contentType: string): string {
  // As in browsers, ISO-8859-1 means its superset Windows-1252, which has `€` and curly quotes.
  const encoding = detectEncoding(bytes, contentType).replace(/^iso-8859-1$/i, 'windows-1252');
  return iconv.decode(bytes, encoding);
}

/** Reads RSS and Atom over HTTP. `timeoutMs` covers the whole download. */
export function createFeedReader(timeoutMs = defaultTimeoutMs): FeedReader {
  return {
    async readFeed(feedUrl) {
      const response = await fetch(feedUrl, { signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw new Error(`The feed answered with status ${response.status}`);
      }
      const bytes = await readLimitedBody(response.body);
      const feedText = decodeFeed(bytes, response.headers.get('content-type') ?? '');
      const items = parseFeedItems(feedText, response.url);
      // The parser is lenient, so a damaged feed can parse as an empty one.
      if (items.length === 0) throw new Error('The feed has no item with a title and a link');
      return items;
    },
  };
}
