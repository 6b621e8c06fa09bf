import { expect, it } from 'vitest';

import { createMatch } from '@dev/testing/factories/activities';
import { createClub, createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createAdmin, createTeamMember } from '@dev/testing/factories/members';
import { createPoule } from '@dev/testing/factories/poules';
import { createI18n } from '@ui/shared/i18n/resources';

import { buildCsvFile, type Phone } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';
import { continueAsGuest } from './support/startSession';

const { server, openPhone } = setUpEndToEnd();

async function openPlayerProfile(phone: Phone) {
  await phone.openTab('Teams');
  await phone.press(/MO14-1/);
  await phone.openTab('Players');
  await phone.press(/^Noor Bakker/);
  await phone.getControl('Teams', 'heading').waitFor();
}

it("acceptance check 1, guest favourites: Home lists the team's matches without attendance", async () => {
  const club = await createClub(server, { name: 'HV Westerduin' });
  await createMatch(await createTeam(club, { name: 'Dames 1' }), { opponent: 'Kievit D1' });
  await createMatch(await createTeam(club, { name: 'Heren 1' }), { opponent: 'Kievit H1' });
  const phone = await openPhone();

  await continueAsGuest(phone, createI18n('en').t, club.name);
  await phone.press('Dames 1', 'checkbox');
  await phone.press('Continue');

  await phone.getControl(/Favourite .*Dames 1/).waitFor();
  expect(await phone.getText(/^Kievit/).allTextContents()).toEqual(['Kievit D1']);
  expect(await phone.getControl(/Not answered|Present|Absent/).count()).toBe(0);
});

it('sends a guest the result of a starred team, and opens its match', async () => {
  const team = await createClubTeam(server);
  const { id } = await createMatch(team, { startsAt: '2027-03-11T08:00:00Z' });
  const phone = await openPhone({ asGuestOf: team.club });
  await phone.openTab('Teams');
  const registration = phone.page.waitForResponse(
    response =>
      response.url().includes('/devices') &&
      Boolean(response.request().postData()?.includes(team.id)),
  );
  await phone.press('Follow MO14-1', 'checkbox');
  await registration;

  const body = { scoreHome: 3, scoreAway: 1 };
  await server.request('updateMatch', { as: await createAdmin(team.club), params: { id }, body });

  const data = { type: 'match', id } as const;
  expect(await server.deliverNotifications()).toMatchObject([
    { title: 'Won 3–1: Duinrand MO14-1 – Zwaluwen MO14-2', data },
  ]);
  await phone.openNotification(data);
  await phone.waitForText(/Zwaluwen/);
});

it('acceptance check 8, hidden contact: no contact buttons for others, and a label on the own profile', async () => {
  const team = await createClubTeam(server);
  const player = await createTeamMember(team, 'player', { phone: '06 12345678' });
  const teammate = await createTeamMember(team, 'player', { name: 'Isa Smit' });
  const phoneBeforeHiding = await openPhone({ as: teammate });
  await openPlayerProfile(phoneBeforeHiding);
  expect(await phoneBeforeHiding.getControl(/^(Call|E-mail)/).count()).toBe(2);

  const ownPhone = await openPhone({ as: player });
  await ownPhone.openTab('More');
  await ownPhone.press(/Noor Bakker/);
  await ownPhone.press('Hide contact details', 'switch');
  await ownPhone.waitForText('Contact details hidden');

  const phoneAfterHiding = await openPhone({ as: teammate });
  await openPlayerProfile(phoneAfterHiding);
  expect(await phoneAfterHiding.getControl(/^(Call|E-mail)/).count()).toBe(0);
});

it('wraps a long team name at 320 pt without shrinking its marker', async () => {
  const name = 'Veterinnen Trimhockey Dinsdagochtend Gevorderden B';
  const team = await createTeam(await createClub(server), { name });
  const phone = await openPhone({
    as: await createTeamMember(team, 'player'),
    viewport: { width: 320, height: 693 },
  });

  await phone.openTab('Teams');

  const text = phone.getText(name).first();
  expect(await text.evaluate(element => element.getBoundingClientRect().right)).toBeLessThan(320);
  expect(await phone.getControl('Your team', 'img').first().boundingBox()).toMatchObject({
    width: 16,
  });
});

it('keeps a row in position when its star adds it to the favourites above', async () => {
  const club = await createClub(server);
  for (let index = 1; index <= 200; index += 1) await createTeam(club, { name: `Heren ${index}` });
  const phone = await openPhone({ asGuestOf: club });
  await phone.openTab('Teams');
  await phone.getText('Heren 5').hover();
  await phone.page.mouse.wheel(0, 5000);
  const star = phone.getControl('Follow Heren 100', 'checkbox');
  await star.hover();
  const expectedBox = await star.boundingBox();

  await star.click();

  await phone.getControl('Favourite Heren 100').waitFor();
  await expect.poll(() => star.boundingBox()).toEqual(expectedBox);
});

it("shows the standings calculated from a poule's imported results", async () => {
  const team = await createClubTeam(server);
  await createPoule(team);
  const phone = await openPhone({ as: await createTeamMember(team, 'manager') });
  await phone.openTab('Teams');
  await phone.press(/MO14-1/);
  await phone.openTab('Standings');
  await phone.press('Update standings');
  await phone.press('Import');

  await phone.pickFile(
    'Choose a file',
    buildCsvFile('uitslagen.csv', [
      'Thuisteam;Uitteam;Uitslag',
      'Kievit MO14-3;MO14-1;1-3',
      'Kievit MO14-3;Zeewind MO14-2;2-2',
      'MO14-1;Zeewind MO14-2;',
    ]),
  );
  await phone.waitForText('Position 1 · 3 points');
  await phone.press('Import');
  await phone.press('Done');
  await phone.waitForText('1 won · 0 drawn · 0 lost');
  await phone.press('Back');

  await phone.waitForText('On equal points, most wins ranks first.');
  expect(await phone.getText(/^(Kievit|Zeewind)/).allTextContents()).toEqual([
    'Zeewind MO14-2',
    'Kievit MO14-3',
  ]);
});
