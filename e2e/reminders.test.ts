import { expect, it } from 'vitest';

import { createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createParent, createTeamMember } from '@dev/testing/factories/members';
import { runAsJob } from '@dev/testing/runAsJob';
import { sendClubReminders } from '@server/modules/reminders/sendAutomaticReminders';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

it('opens a training from its reminder after the coach includes trainings', async () => {
  const team = await createClubTeam(server);
  const parent = await createParent(await createTeamMember(team, 'player'));
  await createTraining(team);
  const coachPhone = await openPhone({ as: await createTeamMember(team, 'coach') });

  await coachPhone.openTab('Teams');
  await coachPhone.press(/MO14-1.*You coach/);
  await coachPhone.press('More actions');
  await coachPhone.press('Team settings');
  await coachPhone.press('Matches, events and trainings', 'radio');
  await coachPhone.press('Save');
  await coachPhone.getControl('Close').waitFor({ state: 'hidden' });
  await runAsJob(team.club, sendClubReminders);
  const parentPhone = await openPhone({ as: parent });
  await parentPhone.press('Notifications, 1 unread');
  await parentPhone.press(/^Unread · Is Noor coming\?/);

  await expect.poll(() => parentPhone.getControl('Attendance', 'heading').isVisible()).toBe(true);
});
