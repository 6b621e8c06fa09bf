import { expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { samplePdf } from '@dev/testing/factories/files';
import { createAdmin, createMember } from '@dev/testing/factories/members';
import { createChatTeam, createMessage } from '@dev/testing/factories/messages';

import type { Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

async function openFromMore(member: { token: string }, ...rowNames: (string | RegExp)[]) {
  const phone = await openPhone({ as: member });
  await phone.openTab('More');
  for (const name of rowNames) await phone.press(name);
  return phone;
}

async function isAboveComposer(phone: Phone, text: string) {
  const textBox = await phone.getText(text).boundingBox();
  const composerBox = await phone.getControl('Send').boundingBox();
  return textBox !== null && composerBox !== null && textBox.y > 0 && textBox.y < composerBox.y;
}

it('takes a contract from an admin, hours from its member, and exports them', async () => {
  const club = await createClub(server, { hasHoursModule: true });
  const member = await createMember(club, { name: 'Pieter Mulder' });
  const adminPhone = await openFromMore(
    await createAdmin(club),
    'Admin',
    'Contracts',
    'Add a contract',
  );
  await adminPhone.press(/^Member:/);
  await adminPhone.press(/Pieter Mulder/, 'radio');
  await adminPhone.enterText('Position', 'Trainer');
  await adminPhone.enterText('Hours a week', '6');
  await adminPhone.pickFile('Add a document', {
    name: 'Agreement.pdf',
    mimeType: 'application/pdf',
    buffer: samplePdf,
  });
  await adminPhone.waitForText('Agreement.pdf');
  await adminPhone.press('Save');
  await adminPhone.waitForText('0 of 6 h');

  const phone = await openFromMore(member, 'Hours registration', /^Trainer/, 'Add hours');
  await phone.enterText('Hours', '1,5');
  await phone.press('Save');
  await phone.waitForText('1.5 of 6 h');
  await phone.press(/^Agreement.pdf/);
  await phone.page.frameLocator('iframe').locator('canvas').first().waitFor();
  await adminPhone.press(/^Export a month/);
  const linkResponse = adminPhone.page.waitForResponse('**/hours-export/links');
  await adminPhone.press('Download');

  const { url } = await (await linkResponse).json();
  const exportResponse = await fetch(new URL(url, adminPhone.page.url()));
  expect(await exportResponse.text()).toMatch(/Pieter Mulder.*1\.5/);
});

it("shows a message in a teammate's open conversation, and lets an admin delete it after a report", async () => {
  const { team, author, reader } = await createChatTeam(server);
  const readerPhone = await openFromMore(reader, /^Messages/, /MO14-1/);
  const authorPhone = await openFromMore(author, /^Messages/, /MO14-1/);

  await authorPhone.enterText('Message your team', 'That referee was useless');
  await authorPhone.press('Send');
  await readerPhone.press(/Message from Noor Bakker/);
  await readerPhone.press('Report to the admins');
  await readerPhone.press('Report');
  await readerPhone.waitForText('Reported to the club admins');
  const adminPhone = await openFromMore(
    await createAdmin(team.club),
    'Admin',
    /^Reported messages/,
    'Delete message',
  );
  await adminPhone.confirmDialog();

  await adminPhone.waitForText('Nothing to review');
  await readerPhone.waitForText('Message deleted');
  expect(await readerPhone.getText('That referee was useless').count()).toBe(0);
});

it('opens a long conversation at its end, pages to its start, and returns there after a send', async () => {
  const { team, author, reader } = await createChatTeam(server);
  for (let index = 1; index <= 90; index += 1) {
    const createdAt = new Date(server.clock.now().getTime() - (100 - index) * 60_000);
    await createMessage(team, author, { body: `Message ${index}`, createdAt });
  }
  const phone = await openFromMore(reader, /^Messages/, /MO14-1/);
  await expect.poll(() => isAboveComposer(phone, 'Message 90')).toBe(true);

  await phone.page.mouse.move(200, 400);
  while ((await phone.getText('Message 1').count()) === 0) await phone.page.mouse.wheel(0, -600);
  await phone.enterText('Message your team', 'Back again');
  await phone.press('Send');

  await phone.getControl(/Your message/).waitFor();
  await expect.poll(() => isAboveComposer(phone, 'Back again')).toBe(true);
});

it("shows the club's video and ordering page without the session token", async () => {
  const club = await createClub(server, {
    hasFoodModule: true,
    foodOrderingUrl: 'https://example.org/order',
    foodVideoId: 'DuinrandBar',
  });

  const phone = await openFromMore(await createMember(club), 'Food ordering');

  expect(await phone.getControl('Ordering page', 'region').innerText()).toBe(
    'https://example.org/order',
  );
  expect(await phone.getControl('Video from your club', 'region').innerText()).toBe(
    'https://youtu.be/DuinrandBar',
  );
});

it.each([
  ['hasChatModule', ['Hours registration', 'Food ordering']],
  ['hasHoursModule', ['Messages', 'Food ordering']],
  ['hasFoodModule', ['Messages', 'Hours registration']],
])('lists only the other modules on More when %s is off', async (flag, expectedTitles) => {
  const club = await createClub(server, {
    hasChatModule: true,
    hasHoursModule: true,
    hasFoodModule: true,
    [flag]: false,
  });

  const phone = await openFromMore(await createMember(club));

  await phone.waitForText('National news');
  expect(
    await phone.getText(/^(Messages|Hours registration|Food ordering)$/).allInnerTexts(),
  ).toEqual(expectedTitles);
});
