import { expect, it } from 'vitest';

import { createAnswer } from '@dev/testing/factories/answers';
import { createParent, createTeamMember } from '@dev/testing/factories/members';
import { createSeasonScenario } from '@dev/testing/seasonScenario';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

async function openTeam(team, as) {
  const phone = await openPhone({ as });
  await phone.openTab('Teams');
  await phone.getText(team.name).first().click();
  return phone;
}

it('updates the season after a coach corrects the list of a past training', async () => {
  const { team, coach } = await createSeasonScenario(server);
  const phone = await openTeam(team, coach);
  await phone.press('Attendance');
  await phone.press('Noor Bakker, 0%, 0 of 1');
  await phone.press('Tue 9 March: Not answered');

  await phone.press('Noor Bakker: Not answered');
  await phone.press('Back');

  await phone.waitForText('present at 1 of 1 training');
  expect(await phone.getControl('Tue 9 March: Present').count()).toBe(1);
});

it("shows a parent their child's figures, and of a teammate only the parents", async () => {
  const { team, player, training } = await createSeasonScenario(server);
  await createAnswer(training, player);
  const teammate = await createTeamMember(team, 'player', { name: 'Isa Smit' });
  await createParent(teammate, { name: 'Marieke Smit' });
  const phone = await openTeam(team, await createParent(player));

  await phone.press('Attendance');
  await phone.waitForText('present at 1 of 1 training');
  await phone.press('Back');
  await phone.openTab('Players');
  await phone.press(/Isa Smit/);
  await phone.waitForText('Marieke Smit');

  expect(await phone.getText('This season').count()).toBe(0);
});
