import { expect, it } from 'vitest';

import { createTraining } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createParent, createTeamMember } from '@dev/testing/factories/members';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

it('opens a cancellation from the inbox when its push was not delivered', async () => {
  const team = await createClubTeam(server);
  const parent = await createParent(await createTeamMember(team, 'player'));
  await server.request('cancelTraining', {
    as: await createTeamMember(team, 'trainer'),
    params: { id: (await createTraining(team)).id },
    body: {},
  });
  const phone = await openPhone({ as: parent });

  await phone.press('Notifications, 1 unread');
  await phone.press(/^Unread · Cancelled: Training MO14-1/);
  await phone.waitForText(/^Cancelled$/);
  await phone.press('Back');
  await phone.press('Back');

  await phone.getControl('Notifications, 0 unread').waitFor();
  const { body } = await server.request('listNotifications', { as: parent });
  expect(body.items).toMatchObject([{ isRead: true }]);
});
