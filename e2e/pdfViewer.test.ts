import type { Browser, Page } from 'playwright-core';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { samplePdf } from '@dev/testing/factories/files';
import { createAdmin } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { launchChromium } from './support/launchChromium';

const server = setUpTestServer();
const unsupportedText = 'too old to show this document';
let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

async function createPage() {
  const page = await browser.newPage();
  onTestFinished(() => page.close());
  return page;
}

async function createOutdatedPage() {
  const page = await createPage();
  await page.addInitScript('delete Promise.withResolvers');
  return page;
}

/** Opens the viewer of a private file by its signed URL. */
async function openViewer(page: Page, language = 'en') {
  const { body: file } = await server.request('uploadFile', {
    as: await createAdmin(await createClub(server)),
    query: { purpose: 'contract' },
    file: { name: 'Agreement.pdf', content: samplePdf },
  });
  await page.goto(`${server.url}${file.viewerUrl ?? ''}&language=${language}`);
}

it.each([
  ['en', unsupportedText],
  ['nl', 'te oud om dit document in de app te tonen'],
])('reports a missing Promise.withResolvers in language %s', async (language, expectedText) => {
  const page = await createOutdatedPage();

  await openViewer(page, language);

  expect(await page.getByRole('alert').innerText()).toContain(expectedText);
});

it.each([
  ['a syntax error', 'export const version = @;'],
  ['an undefined global', 'new UndefinedGlobal();'],
])('reports %s in pdf.js as an unsupported web view', async (_description, body) => {
  const page = await createPage();
  await page.route('**/pdf.min.mjs', route =>
    route.fulfill({ contentType: 'text/javascript', body }),
  );

  await openViewer(page);

  expect(await page.getByRole('alert').innerText()).toContain(unsupportedText);
});

it("reports a syntax error in the page's own script as an unsupported web view", async () => {
  const page = await createPage();
  // The response has no policy, which would block the changed script before it is parsed.
  await page.route('**/viewer?*', async route => {
    const html = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/html',
      body: html.replace('</script>', '@</script>'),
    });
  });

  const [error] = await Promise.all([page.waitForEvent('pageerror'), openViewer(page)]);

  expect(error.name).toBe('SyntaxError');
  expect(await page.getByRole('alert').innerText()).toContain(unsupportedText);
});

it('offers a link that downloads a private file without a session', async () => {
  const page = await createOutdatedPage();
  await openViewer(page);
  const link = page.getByRole('link', { name: 'Open in your browser' });

  const response = await fetch(await link.evaluate((anchor: HTMLAnchorElement) => anchor.href));

  expect(Buffer.from(await response.arrayBuffer())).toEqual(samplePdf);
});

it('renders the document on a retry after pdf.js failed to download', async () => {
  const page = await createPage();
  await page.route('**/pdf.min.mjs', route => route.abort(), { times: 1 });
  await openViewer(page);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => page.locator('[aria-busy="false"] canvas').count()).toBe(1);
});
