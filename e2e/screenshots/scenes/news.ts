import { demoLogins } from '@dev/demoLogins';
import { samplePdf } from '@dev/testing/factories/files';

import type { Scene, SceneContext } from '../Scene';

const admin = demoLogins.admin.name;
const member = demoLogins.parent.name;
const newestTitle = /Pitch 1 gets its new turf/;

async function openNews({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.News'));
}

async function openNewestItem(context: SceneContext): Promise<void> {
  await openNews(context);
  await context.phone.press(newestTitle);
  await context.phone.waitForText(context.t('news.attachments'));
}

async function openNationalNews({ phone, t }: SceneContext): Promise<void> {
  await phone.openTab(t('common.tabs.More'));
  await phone.press(t('more.nationalNews'));
}

export const scenes: Scene[] = [
  {
    name: 'news-list',
    user: admin,
    async open(context) {
      await openNews(context);
      await context.phone.waitForText(newestTitle);
    },
  },
  {
    name: 'news-empty',
    user: 'guest',
    async open(context) {
      const json = { items: [], sponsors: [], canCreate: false };
      await context.phone.page.route('**/news?*', route => route.fulfill({ json }));
      await openNews(context);
      await context.phone.waitForText(context.t('news.empty'));
    },
  },
  { name: 'news-detail', user: member, open: openNewestItem },
  {
    name: 'news-detail-logo',
    user: 'guest',
    async open(context) {
      await openNews(context);
      await context.phone.press(/Bar volunteers/);
      await context.phone
        .getControl(/example\.org|\d{4}/, 'link')
        .first()
        .waitFor();
    },
  },
  {
    name: 'news-viewer-pdf',
    user: member,
    async open(context) {
      await openNewestItem(context);
      await context.phone.press(/schedule\.pdf/);
      await context.phone.page
        .frameLocator('iframe')
        .locator('[aria-busy="false"]')
        .nth(1)
        .waitFor();
    },
  },
  {
    name: 'news-viewer-pdf-unsupported',
    user: member,
    async open(context) {
      await openNewestItem(context);
      await context.phone.page.addInitScript('delete Promise.withResolvers');
      await context.phone.press(/schedule\.pdf/);
      await context.phone.page.frameLocator('iframe').getByRole('link').waitFor();
    },
  },
  {
    name: 'news-viewer-image',
    user: member,
    async open(context) {
      await openNewestItem(context);
      await context.phone.press(/by night/);
      await context.phone.waitForText(context.t('files.imagePosition', { position: 2, total: 2 }));
    },
  },
  {
    name: 'news-form-edit',
    user: admin,
    async open(context) {
      const { phone, t } = context;
      await openNewestItem(context);
      await phone.press(t('common.moreActions'));
      await phone.press(t('common.edit'));
      await phone.waitForText(t('files.replaceImage'));
    },
  },
  {
    name: 'news-form-upload',
    user: admin,
    async open(context) {
      const { phone, t } = context;
      const file = { name: 'Schedule.pdf', mimeType: 'application/pdf', buffer: samplePdf };
      await phone.page.route('**/files?*', () => undefined);
      await openNews(context);
      await phone.press(t('news.write'));
      await phone.pickFile(t('files.addDocument'), file);
      await phone.waitForText(file.name);
    },
  },
  {
    name: 'news-national',
    user: member,
    async open(context) {
      await openNationalNews(context);
      await context.phone.waitForText(/Three debutants/);
    },
  },
  {
    name: 'news-national-empty',
    user: member,
    async open(context) {
      const json = { items: [], isConfigured: true, fetchedAt: '2027-03-11T09:00:00.000Z' };
      await context.phone.page.route('**/national-news', route => route.fulfill({ json }));
      await openNationalNews(context);
      await context.phone.waitForText(context.t('news.nationalEmpty'));
    },
  },
  {
    name: 'news-national-unavailable',
    user: member,
    async open(context) {
      const json = { items: [], isConfigured: true, fetchedAt: null };
      await context.phone.page.route('**/national-news', route => route.fulfill({ json }));
      await openNationalNews(context);
      await context.phone.waitForText(context.t('news.nationalUnavailable'));
    },
  },
  {
    name: 'news-national-unconfigured',
    user: member,
    async open(context) {
      const json = { items: [], isConfigured: false, fetchedAt: null };
      await context.phone.page.route('**/national-news', route => route.fulfill({ json }));
      await openNationalNews(context);
      await context.phone.waitForText(context.t('news.nationalUnconfigured'));
    },
  },
];
