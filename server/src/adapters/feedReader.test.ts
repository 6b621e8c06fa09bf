import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import iconv from 'iconv-lite';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createFeedReader } from './feedReader';

const url = 'https://example.org/1';

async function readLoopbackFeed(listener: RequestListener, timeoutMs?: number) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createFeedReader(timeoutMs).readFeed(`http://127.0.0.1:${port}/feed`);
}

function readBody(body: string | Uint8Array) {
  return readLoopbackFeed((_request, response) => response.end(body));
}

function buildRss(...items: string[]) {
  const itemElements = items.map(item => `<item>${item}</item>`).join('');
  return `<rss version="2.0"><channel><title>Hockey</title>${itemElements}</channel></rss>`;
}

function buildItem(title: string, link = url) {
  return `<title>${title}</title><link>${link}</link>`;
}

describe('createFeedReader', () => {
  it.each([
    ['Thu, 11 Mar 2027 10:00:00 +0100', '2027-03-11T09:00:00.000Z'],
    ['Thu, 11 Mar 2027 10:00:00 CET', '2027-03-11T09:00:00.000Z'],
    ['Thu, 10 Jun 2027 10:00:00 BST', '2027-06-10T09:00:00.000Z'],
    ['Thu, 10 Jun 2027 10:00:00 AEST', '2027-06-10T00:00:00.000Z'],
    ['Thu, 10 Jun 2027 10:00:00 EDT', '2027-06-10T14:00:00.000Z'],
    ['Thu, 10 Jun 2027 10:00:00 +0530 IST', '2027-06-10T04:30:00.000Z'],
    ['Thu, 10 Jun 2027 10:00:00 IST', '2027-06-10T10:00:00.000Z'],
    ['gisteren', null],
  ])('reads the RSS date "%s" as %s', async (pubDate, publishedAt) => {
    const items = await readBody(buildRss(`${buildItem('Final')}<pubDate>${pubDate}</pubDate>`));

    expect(items).toEqual([{ title: 'Final', url, publishedAt }]);
  });

  it('reads an Atom entry with its alternate link', async () => {
    const items = await readBody(`<feed xmlns="http://www.w3.org/2005/Atom"><entry>
      <title type="html">&lt;b&gt;Belgi&amp;euml;&lt;/b&gt; wins</title>
      <link rel="self" href="https://example.org/entry.xml"/><link href="${url}"/>
      <updated>2027-03-11T09:00:00Z</updated></entry></feed>`);

    expect(items).toEqual([{ title: 'België wins', url, publishedAt: '2027-03-11T09:00:00.000Z' }]);
  });

  it.each([
    ['Caf&#233; &amp; bar', 'Café & bar'],
    ['Dames & Heren', 'Dames & Heren'],
    ['1 &lt; 2', '1 < 2'],
    ['<![CDATA[<a href="/a">Zo&euml;</a>\n <em>scores</em>]]>', 'Zoë scores'],
    ['A\0B', 'A B'],
  ])('reads the title %j as %j', async (markup, title) => {
    expect(await readBody(buildRss(buildItem(markup)))).toMatchObject([{ title }]);
  });

  it.each([
    ['utf-8', 'ISO-8859-1'],
    ['windows-1252', 'ISO-8859-1'],
    ['windows-1252', 'UTF-8'],
    ['utf-16', 'UTF-16'],
  ])('decodes %s that is declared as %s', async (encoding, declaredEncoding) => {
    const title = 'België’s één € 5';
    const xml = `<?xml version="1.0" encoding="${declaredEncoding}"?>${buildRss(buildItem(title))}`;

    expect(await readBody(iconv.encode(xml, encoding))).toMatchObject([{ title }]);
  });

  it('omits items without a title or an http(s) link', async () => {
    const rss = buildRss(
      buildItem('Data', 'data:text/html,a'),
      buildItem(''),
      buildItem('No link', ''),
      buildItem('Relative', '/2'),
    );

    expect(await readBody(rss)).toMatchObject([{ title: 'Relative' }]);
  });

  it.each([
    ['an HTML page', '<html><body>Maintenance</body></html>', /format/i],
    ['a feed without items', buildRss(), /no item/],
    ['a feed above 2 MB', buildRss(buildItem('a'.repeat(2 * 1024 * 1024))), /exceeds/],
  ])('rejects %s', async (_description, body, expectedMessage) => {
    await expect(readBody(body)).rejects.toThrow(expectedMessage);
  });

  it('rejects an error status', async () => {
    const read = readLoopbackFeed((_request, response) => response.writeHead(503).end());

    await expect(read).rejects.toThrow('status 503');
  });

  it('times out when the response body does not end', async () => {
    const read = readLoopbackFeed((_request, response) => response.write('<rss>'), 100);

    await expect(read).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
