import moment from 'moment-timezone';
import { expect, it } from 'vitest';

import { runCreateClubScript } from '@dev/testing/runCreateClubScript';

import { buildCsvFile } from './support/Phone';
import { setUpEndToEnd } from './support/setUpEndToEnd';
import { signIn } from './support/startSession';

const { server, openPhone } = setUpEndToEnd();

function listAnswers() {
  return server.db
    .selectFrom('attendance')
    .innerJoin('members', 'members.id', 'attendance.memberId')
    .innerJoin('activities', 'activities.id', 'attendance.activityId')
    .select(['members.name', 'activities.type', 'attendance.state'])
    .orderBy('activities.startsAt')
    .execute();
}

it('sets up a new club through the app, after which an imported parent answers for their child', async () => {
  const matchDate = moment.utc(server.clock.now()).add(3, 'days').format('DD-MM-YYYY');
  await runCreateClubScript(server.databaseUrl, [
    '--name=HC Zeewind',
    '--admin-name=Willem Smit',
    '--admin-email=willem@example.org',
  ]);
  const adminPhone = await openPhone();
  await signIn(adminPhone, server, 'willem@example.org');
  await adminPhone.openTab('More');
  await adminPhone.press('Admin');
  await adminPhone.waitForText('0 of 9 done');

  await adminPhone.press(/^Import members/);
  await adminPhone.pickFile(
    'Choose a file',
    buildCsvFile('leden.csv', [
      'Naam;Team;Rol;Naam ouder;E-mailadres ouder',
      'Mila Dekker;MO12-1;speler;Karin Dekker;karin@example.org',
      'Ruben Postma;MO12-1;trainer;;',
    ]),
  );
  await adminPhone.press('Import');
  await adminPhone.press('Done');

  await adminPhone.press(/^Import matches/);
  await adminPhone.pickFile(
    'Choose a file',
    buildCsvFile('matches.csv', [
      'Date,Time,Home team,Away team,Location,Pitch',
      `${matchDate},10:15,HC Zeewind MO12-1,Kievit MO12-2,Sportpark De Branding,Pitch 1`,
    ]),
  );
  await adminPhone.press('Import');
  await adminPhone.confirmDialog();
  await adminPhone.press('Done');

  await adminPhone.press(/^Plan trainings/);
  await adminPhone.press(/^Team:/);
  await adminPhone.press('MO12-1', 'radio');
  await adminPhone.press('Repeat every week', 'switch');
  await adminPhone.press('Save');
  await adminPhone.confirmDialog();
  await adminPhone.getControl('Training', 'heading').waitFor();
  await adminPhone.press('Back');
  await adminPhone.waitForText('5 of 9 done');

  await adminPhone.press(/^Invite members/);
  await adminPhone.press('Invite 2 members');
  await adminPhone.confirmDialog();
  await adminPhone.press('Back');
  await adminPhone.waitForText('6 of 9 done');

  const parentPhone = await openPhone();
  await signIn(parentPhone, server, 'karin@example.org');
  await parentPhone.waitForText('Kievit MO12-2');
  await parentPhone.press('Mila Dekker: Not answered');
  await parentPhone.getControl('Mila Dekker: Present').waitFor();
  await parentPhone.press('Mila Dekker: Not answered');

  await expect.poll(listAnswers).toEqual([
    { name: 'Mila Dekker', type: 'training', state: 'present' },
    { name: 'Mila Dekker', type: 'match', state: 'present' },
  ]);
  expect(await parentPhone.getText('Training').count()).toBeGreaterThan(1);
});
