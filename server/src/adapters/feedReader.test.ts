import { randomUUID } from 'node:crypto';
import { createServer, type RequestListener } from 'node:http';

import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { listenOnLoopback } from '@dev/testing/listenOnLoopback';

import { createFeedReader } from './feedReader';

const url = 'https://example.org/1';

async function readLoopbackFeed(listener: RequestListener, timeoutMs?: number) {
  const port = await listenOnLoopback(createServer(listener));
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

function buildAtom(entries: string[], attributes = '') {
  return `<feed xmlns="http://www.w3.org/2005/Atom" ${attributes}><id>urn:example:feed</id>
    <title>Hockey</title><updated>2027-03-11T09:00:00Z</updated><author><name>Editor</name></author>
    ${entries.join('')}</feed>`;
}

function buildEntry({
  title = 'Final',
  link = `<link href="${url}"/>`,
  updated = '2027-03-11T09:00:00Z',
  attributes = '',
}) {
  return `<entry ${attributes}><id>urn:uuid:${randomUUID()}</id><title>${title}</title>${link}
    <updated>${updated}</updated></entry>`;
}

async function readTitles(body: string) {
  return (await readBody(body)).map(({ title }) => title);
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
    ['a feed whose only item has no link', buildRss(buildItem('Final', '')), /1 entries/],
    [
      'an RSS feed that ends before its items',
      buildRss().replace('</channel></rss>', ''),
      /end tag/,
    ],
    [
      'an Atom feed that ends after an entry',
      buildAtom([buildEntry({})]).replace('</feed>', ''),
      /end tag/,
    ],
    ['a feed above 2 MB', buildRss(buildItem('a'.repeat(2 * 1024 * 1024))), /exceeds/],
  ])('rejects %s', async (_description, body, expectedMessage) => {
    await expect(readBody(body)).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['RSS', buildRss()],
    ['Atom', buildAtom([])],
  ])('accepts an empty %s feed', async (_format, body) => {
    expect(await readBody(body)).toEqual([]);
  });

  it('sends its product name and version as User-Agent', async () => {
    let userAgent;

    await readLoopbackFeed((request, response) => {
      userAgent = request.headers['user-agent'];
      response.end(buildRss());
    });

    expect(userAgent).toMatch(/^Stickside\/\d+\.\d+\.\d+ /);
  });

  it.each([
    [429, '120', 120_000],
    [503, 'Thu, 11 Mar 2027 13:00:00 GMT', 3_600_000],
    [503, 'later', undefined],
  ])(
    'reads a %d with Retry-After "%s" as retryAfterMs=%s',
    async (status, retryAfter, retryAfterMs) => {
      const headers = { 'Retry-After': retryAfter, Date: 'Thu, 11 Mar 2027 12:00:00 GMT' };

      const read = readLoopbackFeed((_request, response) =>
        response.writeHead(status, headers).end(),
      );

      await expect(read).rejects.toMatchObject({ retryAfterMs });
    },
  );

  it('rejects an error status', async () => {
    const read = readLoopbackFeed((_request, response) => response.writeHead(503).end());

    await expect(read).rejects.toThrow('status 503');
  });

  it('times out when the response body does not end', async () => {
    const read = readLoopbackFeed((_request, response) => response.write('<rss>'), 100);

    await expect(read).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('the order of items', () => {
  it('starts with the newest 50 of a feed that lists its oldest first', async () => {
    const titles = Array.from({ length: 60 }, (_value, index) => `Item ${index}`);
    const entries = titles.map((title, index) =>
      buildEntry({ title, updated: new Date(Date.UTC(2027, 0, index + 1)).toISOString() }),
    );

    expect(await readTitles(buildAtom(entries))).toEqual(titles.slice(10).reverse());
  });

  it('compares instants across offsets', async () => {
    const atom = buildAtom([
      buildEntry({ title: 'Older', updated: '2027-03-11T12:00:00+05:00' }),
      buildEntry({ title: 'Newer', updated: '2027-03-11T09:00:00Z' }),
    ]);

    expect(await readTitles(atom)).toEqual(['Newer', 'Older']);
  });

  it("ends with the undated items, in the feed's order", async () => {
    const datedItem = `${buildItem('Dated')}<pubDate>Thu, 11 Mar 2027 10:00:00 GMT</pubDate>`;

    expect(await readTitles(buildRss(buildItem('B'), datedItem, buildItem('A')))).toEqual([
      'Dated',
      'B',
      'A',
    ]);
  });

  it('does not count omitted entries towards the limit', async () => {
    const itemsWithoutLink = Array.from({ length: 50 }, () => buildItem('No link', ''));

    expect(await readTitles(buildRss(...itemsWithoutLink, buildItem('Final')))).toEqual(['Final']);
  });
});

describe('a relative link', () => {
  const rootAttributes = 'xml:base="https://example.org/news/"';

  it.each([
    ['', '<link href="final"/>', 'https://example.org/news/final'],
    ['xml:base="2027/"', '<link href="final"/>', 'https://example.org/news/2027/final'],
    [
      'xml:base="2027/"',
      '<link xml:base="03/" href="final"/>',
      'https://example.org/news/2027/03/final',
    ],
    ['xml:base="https://example.com/a/b"', '<link href="../c"/>', 'https://example.com/c'],
    ['xml:base="final"', '<link href=""/>', 'https://example.org/news/final'],
    ['xml:base=""', '<link href="?a=1&amp;b=2&#38;c=3"/>', 'https://example.org/news/?a=1&b=2&c=3'],
    ['xml:base="https://["', `<link href="${url}"/>`, url],
  ])('in <entry %s>%s resolves to %s', async (attributes, link, expectedUrl) => {
    const atom = buildAtom([buildEntry({ attributes, link })], rootAttributes);

    expect(await readBody(atom)).toMatchObject([{ url: expectedUrl }]);
  });

  it("ignores a sibling entry's xml:base", async () => {
    const link = '<link href="final"/>';
    const entries = [buildEntry({ link, attributes: 'xml:base="2027/"' }), buildEntry({ link })];

    const items = await readBody(buildAtom(entries, rootAttributes));

    expect(items[1]?.url).toBe('https://example.org/news/final');
  });

  it.each(['final', '\n <![CDATA[final]]> '])(
    '%j follows the xml:base of <rss> and <channel>',
    async link => {
      const rss = `<rss version="2.0" ${rootAttributes}><channel xml:base="2027/">
      <title>Hockey</title><item>${buildItem('Final', link)}</item></channel></rss>`;

      expect(await readBody(rss)).toMatchObject([{ url: 'https://example.org/news/2027/final' }]);
    },
  );

  it('is resolved without a change to the title', async () => {
    const entry = buildEntry({ title: 'Zoë &amp; Caf&#233; <![CDATA[1 < 2]]>' });
    const atom = `<?xml version="1.0" encoding="UTF-8"?>${buildAtom([entry], rootAttributes)}`;

    expect(await readTitles(atom)).toEqual(['Zoë & Café 1 < 2']);
  });

  it('follows the URL after a redirect when there is no xml:base', async () => {
    const items = await readLoopbackFeed((request, response) =>
      request.url === '/feed'
        ? response.writeHead(301, { location: '/news/feed' }).end()
        : response.end(buildRss(buildItem('Final', 'final'))),
    );

    expect(items[0]?.url).toMatch(/:\d+\/news\/final$/);
  });
});
