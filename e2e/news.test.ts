import { expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile, samplePdf } from '@dev/testing/factories/files';
import { createAdmin, createMember } from '@dev/testing/factories/members';

import type { Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

async function waitForRegistration({ pushToken }: Phone) {
  const deviceQuery = server.db.selectFrom('devices').select('id').where('token', '=', pushToken);
  await expect.poll(() => deviceQuery.execute(), { timeout: 10_000 }).toHaveLength(1);
}

async function startDraft(phone: Phone) {
  await phone.openTab('News');
  await phone.press('Write');
  await phone.enterText('Title', 'New turf');
  await phone.enterText('Text', 'Pitch 1 is closed.');
}

async function publishDraft(phone: Phone) {
  await phone.press('Publish');
  await phone.confirmDialog();
  await phone.waitForText('Published');
}

it('acceptance check 9, news push: each device opens the item, which shows the club logo', async () => {
  const club = await createClub(server);
  const logo = await createFile(club, 'logo');
  await server.db
    .updateTable('clubs')
    .set({ logoFileId: logo.id })
    .where('id', '=', club.id)
    .execute();
  const readerPhones = [
    await openPhone({ as: await createMember(club) }),
    await openPhone({ asGuestOf: club }),
  ];
  await Promise.all(readerPhones.map(waitForRegistration));
  const adminPhone = await openPhone({ as: await createAdmin(club) });

  await startDraft(adminPhone);
  await publishDraft(adminPhone);
  const messages = await server.deliverNotifications();

  for (const phone of readerPhones) {
    const ownMessages = messages.filter(({ token }) => token === phone.pushToken);
    expect(ownMessages).toMatchObject([{ title: 'New turf' }]);
    for (const { data } of ownMessages) await phone.openNotification(data);
    await phone.waitForText('Pitch 1 is closed.');
    const logoImage = phone.getControl('Logo of HC Duinrand', 'img').locator('img');
    expect(await logoImage.getAttribute('src')).toContain(logo.id);
  }
});

it('renders an uploaded PDF in the attachment viewer', async () => {
  const phone = await openPhone({ as: await createAdmin(await createClub(server)) });
  await startDraft(phone);
  await phone.pickFile('Add a document', {
    name: 'Schedule.pdf',
    mimeType: 'application/pdf',
    buffer: samplePdf,
  });
  await phone.waitForText('PDF document');
  await publishDraft(phone);

  await phone.press(/^Schedule\.pdf/);

  const renderedPage = phone.page.frameLocator('iframe').locator('[aria-busy="false"] canvas');
  const hasDarkPixels = await renderedPage.evaluate((canvas: HTMLCanvasElement) => {
    const pixels = canvas.getContext('2d')?.getImageData(0, 0, canvas.width, canvas.height).data;
    return pixels?.some((red, index) => index % 4 === 0 && red < 128 && pixels[index + 3] === 255);
  });
  expect(hasDarkPixels).toBe(true);
});

it.each([
  ['no structure', Buffer.from('%PDF-1.4\ngarbage')],
  [
    'a corrupt page',
    Buffer.from(samplePdf.toString('latin1').replace('3 0 obj\n<<', '3 0 obj\n42'), 'latin1'),
  ],
])('reports a stored PDF with %s as corrupt', async (_description, content) => {
  const as = await createAdmin(await createClub(server));
  const { id } = await createFile(as.club, 'newsAttachment');
  await server.db.updateTable('files').set({ content }).where('id', '=', id).execute();
  const body = { title: 'New turf', body: 'Pitch 1 is closed.', attachmentFileIds: [id] };
  await server.request('createNewsItem', { as, body });
  const phone = await openPhone({ as });
  await phone.openTab('News');
  await phone.press(/New turf/);

  await phone.press(/^document\.pdf/);

  const alert = phone.page.frameLocator('iframe').getByRole('alert');
  expect(await alert.innerText()).toBe('This document is damaged. Ask the club for a new copy.');
});
