import { expect, it } from 'vitest';

import { createAbsencePeriod } from '@dev/testing/factories/absences';
import { createMatch, createTraining } from '@dev/testing/factories/activities';
import { createClubTeam, createTeam } from '@dev/testing/factories/clubs';
import { createKeeper, createTeamMember } from '@dev/testing/factories/members';
import { sendAnswer } from '@dev/testing/sendAnswer';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

it('marks the rest present offline, and keeps an unseen answer and absence period', async () => {
  const team = await createClubTeam(server);
  const coach = await createTeamMember(team, 'coach', { name: 'Pieter Mulder' });
  const eva = await createTeamMember(team, 'player', { name: 'Eva Kok' });
  const isa = await createTeamMember(team, 'player', { name: 'Isa Smit' });
  await createTeamMember(team, 'player', { name: 'Mei Chen' });
  const training = await createTraining(team);
  const phone = await openPhone({ as: coach });
  await phone.waitForCachedText('Mei Chen');
  await phone.setConnected(false);
  await sendAnswer(server, training, eva, { state: 'absent' });
  await createAbsencePeriod(isa, { startDate: training.localDate, endDate: training.localDate });

  await phone.press(/Training/);
  await phone.press('Mark the rest present');
  await phone.confirmDialog();
  await phone.getControl('Isa Smit: Present').waitFor();
  await phone.setConnected(true);

  await phone.waitForText(/Away until/);
  const listStates = async () => {
    const { body } = await server.request('getTraining', {
      as: coach,
      params: { id: training.id },
    });
    return body.participants?.map(({ state }) => state);
  };
  await expect.poll(listStates).toEqual(['absent', 'absent', 'present', 'unknown']);
});

it('warns of the squad that a coach has set up, until a substitute keeper is present', async () => {
  const team = await createClubTeam(server);
  const coach = await createTeamMember(team, 'coach', { name: 'Pieter Mulder' });
  await createTeamMember(team, 'player', { name: 'Roos Demir' });
  await createKeeper(await createTeam(team.club, { name: 'MO14-2' }), { name: 'Julia Kok' });
  await sendAnswer(server, await createMatch(team), await createTeamMember(team, 'player'));
  const phone = await openPhone({ as: coach });
  await phone.openTab('Teams');
  await phone.enterText(/^Search teams/, 'MO14-1');
  await phone.press(/MO14-1/);
  await phone.openTab('Players');
  await phone.press(/Players needed/);
  await phone.enterText('Players needed', '2');
  await phone.press('Save');
  await phone.press('Numbers and keepers');
  await phone.press('Roos Demir keeps goal', 'checkbox');
  await phone.press('Save');
  await phone.getControl(/Roos Demir.*Keeper/).waitFor();
  await phone.press('Back');
  await phone.openTab('Home');
  await phone.waitForText('1 of 2, no keeper');

  await phone.press(/Zwaluwen/);
  await phone.press('Find players');
  await phone.press(/Julia Kok/, 'checkbox');
  await phone.press(/^Save/);
  await phone.confirmDialog();
  await phone.press('Julia Kok: Not answered');

  await phone.waitForText('2 of 2, complete');
  await phone.press('Back');
  await expect.poll(() => phone.getText('2 of 2, complete').count()).toBe(1);
});
