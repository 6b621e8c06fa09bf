import { expect, it, vi } from 'vitest';

import { assignMember, createMatch } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createMember, createParent } from '@dev/testing/factories/members';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

it('plans two referees for each of twelve matches in 50 taps from Home, without typing', async () => {
  const team = await createClubTeam(server);
  const playedMatch = await createMatch(team, { startsAt: '2027-03-06T10:00:00Z' });
  for (let index = 0; index < 12; index++) {
    await createMatch(team, { startsAt: `2027-03-13T${10 + Math.floor(index / 2)}:00:00Z` });
    await assignMember(
      playedMatch,
      await createMember(team.club, { name: `Referee ${index}` }),
      'referee',
    );
  }
  const as = await createMember(team.club, { isRefereeCoordinator: true });
  const phone = await openPhone({ as });
  const press = vi.spyOn(phone, 'press');

  await phone.openTab('More');
  await phone.press(/^Referees/);
  for (let filledCount = 1; filledCount <= 24; filledCount++) {
    await phone.press(/Add a referee$/);
    await phone.press(/turn/, 'radio');
    await phone.waitForText(`${filledCount} of 24 places filled`);
  }

  const { body } = await server.request('getRefereePlan', { as });
  const referees = body.items.flatMap(match => match.refereeMembers);
  expect(referees.filter(({ clash }) => !clash)).toHaveLength(24);
  expect(press).toHaveBeenCalledTimes(50);
}, 120_000);

it("shows the coordinator that a child's parent declined after accepting", async () => {
  const team = await createClubTeam(server);
  const child = await createMember(team.club, { name: 'Fleur Visser' });
  await assignMember(await createMatch(team), child, 'referee');
  const phone = await openPhone({ as: await createParent(child) });

  await phone.getText('Accept or decline').click();
  await phone.press('Accept: Fleur referees');
  await phone.press(/Fleur Visser.*Confirmed/);
  await phone.press('Decline');
  await phone.enterText(/^Reason/, 'Exams');
  await phone.press('Decline');
  await phone.waitForText('Needs 2 referees');
  const plannerPhone = await openPhone({
    as: await createMember(team.club, { isRefereeCoordinator: true }),
  });
  await plannerPhone.openTab('More');
  await plannerPhone.press(/^Referees/);

  await plannerPhone.waitForText('Fleur Visser declined: Exams');
  expect(await plannerPhone.getControl(/Add a referee$/).count()).toBe(2);
});
