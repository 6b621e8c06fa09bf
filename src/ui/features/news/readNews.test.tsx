import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import {
  buildNewsItem,
  buildNewsItems,
  buildSponsor,
  buildStoredImage,
  buildStoredPdf,
} from '@dev/fakeServer/fixtures/news';
import { advanceTimers, press, pullToRefresh, TestApp } from '@dev/testing/TestApp';
import type { NewsItem, RouteOutput } from '@stickside/contract';

const emptyPage = { items: [], sponsors: [], canCreate: false };

async function openNews(page: Partial<RouteOutput<'listNews'>>) {
  const app = new TestApp({ user: 'guest' });
  app.server.respond('listNews', { ...emptyPage, ...page });
  await app.launch();
  await press('News');
  return app;
}

async function openItem(overrides: Partial<NewsItem>) {
  const item = buildNewsItem(overrides);
  const app = await openNews({ items: [item] });
  app.server.respond('getNewsItem', item);
  await press(/New turf/);
  return app;
}

async function setConnected(app: TestApp, isConnected: boolean) {
  act(() => app.services.network.setConnected(isConnected));
  await advanceTimers(50);
}

describe('the news list', () => {
  it('shows the empty state without items', async () => {
    await openNews({});

    expect(screen.getByText('No news yet')).toBeVisible();
  });

  it('has no Write button when `canCreate` is false', async () => {
    await openNews({ canCreate: false });

    expect(screen.queryByRole('button', { name: 'Write' })).toBeNull();
  });

  it.each([
    ['2027-03-10T23:30', 'Yesterday'],
    ['2027-03-05T09:00', 'Friday'],
    ['2027-03-04T09:00', '4 March'],
  ])('formats publishedAt %s as "%s"', async (localTime, expectedText) => {
    await openNews({ items: [buildNewsItem({ publishedAt: getLocalInstant(localTime) })] });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("shows an item's attachment count", async () => {
    const item = buildNewsItem({
      publishedAt: getLocalInstant('2027-03-05T09:00'),
      attachments: [buildStoredPdf()],
    });

    await openNews({ items: [buildNewsItem(), item] });

    expect(screen.getByText('Friday · 1 attachment')).toBeVisible();
  });

  it('shows the club logo for each item without an image', async () => {
    await openNews({ items: buildNewsItems(2) });

    expect(screen.getAllByRole('img', { name: 'Logo of HC Duinrand' })).toHaveLength(2);
  });

  it('shows no club logo for an item with an image', async () => {
    await openNews({ items: [buildNewsItem({ imageUrl: '/files/turf' })] });

    expect(screen.queryByRole('img', { name: 'Logo of HC Duinrand' })).toBeNull();
  });

  it('shows the club logo for an image that fails to load', async () => {
    await openNews({ items: [buildNewsItem({ imageUrl: '/files/missing' })] });

    fireEvent(screen.UNSAFE_getByType(Image), 'error');

    expect(screen.getByRole('img', { name: 'Logo of HC Duinrand' })).toBeVisible();
  });

  it("opens a sponsor's link from the banner after five items", async () => {
    const app = await openNews({ items: buildNewsItems(5), sponsors: [buildSponsor()] });

    await press('Sponsor: Fietsen van Dijk', 'link');

    expect(app.services.linkOpener.openedUrls).toEqual(['https://www.example.org/bikes']);
  });

  it('loads the next page at the end of the list', async () => {
    const app = new TestApp();
    app.server.respond('listNews', ({ query }) =>
      query.cursor === 'page-2'
        ? { ...emptyPage, items: [buildNewsItem({ title: 'Older item' })] }
        : { ...emptyPage, items: [buildNewsItem()], nextCursor: 'page-2' },
    );
    await app.launch();
    await press('News');

    fireEvent(screen.getByText('New turf'), 'endReached');

    expect(await screen.findByText('Older item')).toBeVisible();
  });

  it('shows new items after pull-to-refresh', async () => {
    const app = await openNews({});
    app.server.respond('listNews', { ...emptyPage, items: [buildNewsItem()] });

    await pullToRefresh();

    expect(screen.getByText('New turf')).toBeVisible();
  });
});

describe('a news item', () => {
  it.each([
    ['example.org/turf', 'https://example.org/turf'],
    ['bar@example.org', 'mailto:bar@example.org'],
    ['06 12345678', 'tel:0612345678'],
  ])('opens the link "%s" as %s', async (linkText, expectedUrl) => {
    const app = await openItem({
      body: 'See example.org/turf, mail bar@example.org or call 06 12345678.',
    });

    await press(linkText, 'link');

    expect(app.services.linkOpener.openedUrls).toEqual([expectedUrl]);
  });

  it('shows the not-found message after a 404', async () => {
    const app = await openNews({ items: [buildNewsItem()] });
    app.server.fail('getNewsItem', 'notFound');

    await press(/New turf/);

    expect(screen.getByText('This no longer exists.')).toBeVisible();
  });

  it('is readable offline after a restart', async () => {
    const app = await openItem({});
    await setConnected(app, false);

    await app.restart();
    await press('News');
    await press(/New turf/);

    expect(screen.getByText('Pitch 1 is closed for two weeks.')).toBeVisible();
  });

  it('enlarges its image in the gallery', async () => {
    await openItem({ imageUrl: '/files/turf' });

    await press('Enlarge the image');

    expect(screen.getByLabelText('New turf')).toHaveProp('source', {
      uri: 'https://stickside.test/files/turf',
    });
  });
});

describe('the attachment viewer', () => {
  it.each([
    ['/files/1/viewer', 'https://stickside.test/files/1/viewer?language=en'],
    [
      '/files/1/viewer?signature=a',
      'https://stickside.test/files/1/viewer?signature=a&language=en',
    ],
  ])("opens %s in the web view, in the user's language", async (viewerUrl, expectedUrl) => {
    await openItem({ attachments: [{ ...buildStoredPdf(), viewerUrl }] });

    await press(/Schedule\.pdf/);

    expect(screen.getByText(expectedUrl)).toBeVisible();
  });

  it("opens the file's own URL when the web view renders PDFs", async () => {
    const app = await openItem({
      attachments: [{ ...buildStoredPdf(), url: '/files/1?signature=a' }],
    });
    app.services.views = { ...app.services.views, hasPdfRenderer: true };

    await press(/Schedule\.pdf/);

    expect(screen.getByText('https://stickside.test/files/1?signature=a')).toBeVisible();
  });

  it('opens a link of the PDF viewer in the browser', async () => {
    const app = await openItem({ attachments: [buildStoredPdf()] });
    await press(/Schedule\.pdf/);

    fireEvent(screen.getByLabelText('Schedule.pdf'), 'linkPress', 'https://stickside.test/files/1');

    expect(app.services.linkOpener.openedUrls).toEqual(['https://stickside.test/files/1']);
  });

  it('reports a PDF as removed when its URL returns 404', async () => {
    await openItem({ attachments: [buildStoredPdf()] });
    await press(/Schedule\.pdf/);

    fireEvent(screen.getByLabelText('Schedule.pdf'), 'error', 404);

    expect(screen.getByText('This no longer exists.')).toBeVisible();
  });

  it('reloads a PDF on Retry', async () => {
    await openItem({ attachments: [buildStoredPdf()] });
    await press(/Schedule\.pdf/);
    fireEvent(screen.getByLabelText('Schedule.pdf'), 'error');

    await press('Retry');

    expect(screen.getByLabelText('Schedule.pdf')).toBeVisible();
    expect(screen.queryByText("This didn't load")).toBeNull();
  });

  it('shows the offline state instead of a PDF', async () => {
    const app = await openItem({ attachments: [buildStoredPdf()] });
    await setConnected(app, false);

    await press(/Schedule\.pdf/);

    expect(screen.getByText('This screen needs a connection')).toBeVisible();
  });

  it('loads a PDF after reconnecting', async () => {
    const app = await openItem({ attachments: [buildStoredPdf()] });
    await setConnected(app, false);
    await press(/Schedule\.pdf/);

    await setConnected(app, true);

    expect(screen.getByLabelText('Schedule.pdf')).toBeVisible();
  });

  async function openSecondImage() {
    await openItem({
      attachments: [buildStoredPdf(), buildStoredImage('Day.png'), buildStoredImage('Night.png')],
    });
    await press(/Night\.png/);
  }

  it("shows the tapped image's position among the images only", async () => {
    await openSecondImage();

    expect(screen.getByText('2 of 2')).toBeVisible();
  });

  it("updates the title when the gallery's index changes", async () => {
    await openSecondImage();

    fireEvent(screen.getByLabelText('Night.png'), 'indexChange', 0);

    expect(screen.getByRole('heading', { name: 'Day.png' })).toBeVisible();
  });
});

describe('national news', () => {
  const article = { title: 'Zoë wins', url: 'https://www.example.org/keeper', publishedAt: null };

  async function openNationalNews(feed: Partial<RouteOutput<'listNationalNews'>>) {
    const app = await openNews({});
    app.server.respond('listNationalNews', {
      items: [],
      isConfigured: true,
      fetchedAt: null,
      ...feed,
    });
    await press('Read national news');
    return app;
  }

  it('opens an article in the browser', async () => {
    const app = await openNationalNews({ items: [article] });

    await press('Zoë wins', 'link');

    expect(app.services.linkOpener.openedUrls).toEqual([article.url]);
  });

  it('shows the articles of a slow feed without a tap', async () => {
    const { server } = await openNationalNews({ fetchedAt: null });
    const fetchedAt = '2027-03-11T09:00:00.000Z';
    server.respond('listNationalNews', { items: [article], isConfigured: true, fetchedAt });

    await advanceTimers(3_000);

    expect(await screen.findByText('Zoë wins')).toBeVisible();
  });

  it('shows a fetched feed without items as empty', async () => {
    await openNationalNews({ fetchedAt: '2027-03-11T09:00:00.000Z' });

    expect(screen.getByText('No national news right now')).toBeVisible();
  });

  it("shows an article's host name", async () => {
    await openNationalNews({ items: [article] });

    expect(screen.getByText('example.org')).toBeVisible();
  });

  it.each([
    [false, "National news isn't set up"],
    [true, "National news hasn't loaded yet"],
  ])('shows the empty state for isConfigured=%s', async (isConfigured, expectedText) => {
    await openNationalNews({ isConfigured });

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
