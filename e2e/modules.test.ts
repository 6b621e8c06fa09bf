import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { samplePdf } from '@dev/testing/factories/files';
import { createHourEntry, createHoursClub } from '@dev/testing/factories/hours';
import { addSession, createAdmin, createMember } from '@dev/testing/factories/members';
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

describe('hours', () => {
  async function addContractWithDocument() {
    const club = await createClub(server, { hasHoursModule: true });
    const member = await createMember(club, { name: 'Pieter Mulder' });
    const admin = await createAdmin(club);
    const adminPhone = await openFromMore(admin, 'Admin', 'Contracts', 'Add a contract');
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
    return member;
  }

  it('saves the contract that an admin adds', async () => {
    const member = await addContractWithDocument();

    const contracts = await server.db
      .selectFrom('contracts')
      .select(['title', 'hoursPerWeek'])
      .where('memberId', '=', member.id)
      .execute();
    expect(contracts).toEqual([{ title: 'Trainer', hoursPerWeek: 6 }]);
  });

  it("renders a contract's uploaded document for its member", async () => {
    const member = await addContractWithDocument();
    const phone = await openFromMore(member, 'Hours registration', /^Trainer/);

    await phone.press(/^Agreement.pdf/);

    const renderedPages = phone.page.frameLocator('iframe').locator('canvas');
    await renderedPages.first().waitFor();
    expect(await renderedPages.count()).toBe(1);
  });

  it('saves hours that are entered with a decimal comma', async () => {
    const { member, contract } = await createHoursClub(server);
    const phone = await openFromMore(member, 'Hours registration', /^Trainer/, 'Add hours');

    await phone.enterText('Hours', '1,5');
    await phone.press('Save');

    await phone.waitForText('1.5 of 6 h');
    const { body } = await server.request('getContract', {
      as: member,
      params: { id: contract.id },
    });
    expect(body.currentWeekHours).toBe(1.5);
  });

  it("exports a month's hours for an admin", async () => {
    const { admin, contract } = await createHoursClub(server);
    await createHourEntry(contract, { hours: 1.5 });
    const phone = await openFromMore(admin, 'Admin', 'Contracts', /^Export a month/);
    const linkResponse = phone.page.waitForResponse('**/hours-export/links');

    await phone.press('Download');

    const { url } = await (await linkResponse).json();
    const exportResponse = await fetch(new URL(url, phone.page.url()));
    expect(await exportResponse.text()).toMatch(/Pieter Mulder.*1\.5/);
  });
});

describe('messages', () => {
  const messageBody = 'That referee was useless';

  function openConversation(member: { token: string }) {
    return openFromMore(member, /^Messages/, /MO14-1/);
  }

  async function sendFirstMessage(phone: Phone, text: string) {
    await phone.enterText('Message your team', text);
    await phone.press('Send');
    await phone.press('Accept and send');
  }

  async function openLongConversation() {
    const { team, author, reader } = await createChatTeam(server);
    for (let index = 1; index <= 90; index += 1) {
      const createdAt = new Date(server.clock.now().getTime() - (100 - index) * 60_000);
      await createMessage(team, author, { body: `Message ${index}`, createdAt });
    }
    const phone = await openConversation(reader);
    await phone.waitForText('Message 90');
    return phone;
  }

  async function scrollToFirstMessage(phone: Phone) {
    await phone.page.mouse.move(200, 400);
    while ((await phone.getText('Message 1').count()) === 0) await phone.page.mouse.wheel(0, -600);
  }

  it("shows a new message in a teammate's open conversation", async () => {
    const { author, reader } = await createChatTeam(server);
    const readerPhone = await openConversation(reader);

    await sendFirstMessage(await openConversation(author), messageBody);

    await readerPhone.getControl(/Message from Noor Bakker/, 'group').waitFor();
    expect(await readerPhone.getText(messageBody).count()).toBe(1);
  });

  it("does not ask for the rules again on the member's second phone", async () => {
    const { author } = await createChatTeam(server);
    const firstPhone = await openConversation(author);
    await sendFirstMessage(firstPhone, 'On my way');
    const secondPhone = await openConversation(await addSession(author));
    await secondPhone.waitForText('On my way');

    await secondPhone.enterText('Message your team', 'Running late');
    await secondPhone.press('Send');

    await firstPhone.waitForText('Running late');
    expect(await secondPhone.getControl('Accept and send').count()).toBe(0);
  });

  it('lists a reported message for an admin', async () => {
    const { team, author, reader } = await createChatTeam(server);
    await createMessage(team, author, { body: messageBody });
    const readerPhone = await openConversation(reader);

    await readerPhone.longPress(/Message from Noor Bakker/, 'group');
    await readerPhone.press('Report to the admins');
    await readerPhone.press('Report');
    await readerPhone.waitForText('Reported to the club admins');

    const adminPhone = await openFromMore(
      await createAdmin(team.club),
      'Admin',
      /^Reported messages/,
    );
    await adminPhone.getControl('Delete message').waitFor();
    expect(await adminPhone.getText(messageBody).count()).toBe(1);
  });

  it('removes a reported message from an open conversation when an admin deletes it', async () => {
    const { team, author, reader } = await createChatTeam(server);
    const { id } = await createMessage(team, author, { body: messageBody });
    await server.request('reportMessage', { as: reader, params: { id }, body: {} });
    const readerPhone = await openConversation(reader);
    await readerPhone.waitForText(messageBody);
    const adminPhone = await openFromMore(
      await createAdmin(team.club),
      'Admin',
      /^Reported messages/,
    );

    await adminPhone.press('Delete message');
    await adminPhone.confirmDialog();

    await adminPhone.waitForText('Nothing to review');
    await readerPhone.waitForText('Message deleted');
    expect(await readerPhone.getText(messageBody).count()).toBe(0);
  });

  it('opens a long conversation at its last message', async () => {
    const phone = await openLongConversation();

    await expect.poll(() => isAboveComposer(phone, 'Message 90')).toBe(true);
  });

  it('loads earlier pages up to the first message on scroll', async () => {
    const phone = await openLongConversation();

    await scrollToFirstMessage(phone);

    expect(await phone.getText('Message 1').count()).toBe(1);
  });

  it('scrolls to the last message after a send', async () => {
    const phone = await openLongConversation();
    await scrollToFirstMessage(phone);

    await sendFirstMessage(phone, 'Back again');

    await phone.getControl(/Your message/, 'group').waitFor();
    await expect.poll(() => isAboveComposer(phone, 'Back again')).toBe(true);
  });
});

describe('food ordering', () => {
  it.each([
    ['Ordering page', 'https://example.org/order'],
    ['Video from your club', 'https://youtu.be/DuinrandBar'],
  ])('loads "%s" from %s, without the session token', async (regionName, expectedUrl) => {
    const club = await createClub(server, {
      hasFoodModule: true,
      foodOrderingUrl: 'https://example.org/order',
      foodVideoId: 'DuinrandBar',
    });

    const phone = await openFromMore(await createMember(club), 'Food ordering');

    expect(await phone.getControl(regionName, 'region').innerText()).toBe(expectedUrl);
  });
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
