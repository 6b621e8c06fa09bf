import { expect, it } from 'vitest';

import { createClubEvent, createEvent } from '@dev/testing/factories/activities';
import { createClubTeam } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import {
  createAdmin,
  createMember,
  createParent,
  createTeamMember,
} from '@dev/testing/factories/members';

import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd();

/** A manager creates an event at a new location, and invites the parents. */
async function createEventInApp() {
  const team = await createClubTeam(server);
  const manager = await createTeamMember(team, 'manager', { name: 'Sanne Visser' });
  const parent = await createParent(await createTeamMember(team, 'player'));
  const pushToken = await createDevice(parent);
  const managerPhone = await openPhone({ as: manager });

  await managerPhone.press('Add to your agenda');
  await managerPhone.press('Add a team event');
  await managerPhone.enterText('Title', 'Pizza night');
  await managerPhone.press(/^Locations: /);
  await managerPhone.press('Add a new location');
  await managerPhone.enterText('Name', 'Da Mario');
  await managerPhone.enterText('Address', 'Dorpsstraat 1, Duinrand');
  await managerPhone.press('Add');
  await managerPhone.press('Invite parents', 'switch');
  await managerPhone.press('Save');
  await managerPhone.confirmDialog();
  await managerPhone.getControl('Navigate to Da Mario').waitFor();
  return { manager, managerPhone, parent, pushToken };
}

it("notifies an invited parent of a manager's new event", async () => {
  const { pushToken } = await createEventInApp();

  expect(await server.deliverNotifications()).toMatchObject([{ token: pushToken }]);
});

it('lets an invited parent answer for the family on Home', async () => {
  const { manager, parent } = await createEventInApp();
  const parentPhone = await openPhone({ as: parent });
  await parentPhone.getControl(/Pizza night.*Da Mario/).waitFor();

  await parentPhone.press('Noor Bakker: Not answered');
  await parentPhone.press('Anouk Bakker: Not answered');

  await expect
    .poll(() => server.request('getHome', { as: manager }))
    .toMatchObject({ body: { items: [{ attendanceCounts: { present: 2, unknown: 0 } }] } });
});

it("hides the event's new location from guests", async () => {
  const { manager } = await createEventInApp();

  const { body } = await server.request('getClubInfo', { asGuestOf: manager.club });

  expect(body.locations).toEqual([]);
});

it("lets the manager delete the event's location", async () => {
  const { manager, managerPhone } = await createEventInApp();
  await managerPhone.press('More actions');
  await managerPhone.press('Edit event');
  await managerPhone.press('Locations: Da Mario');

  await managerPhone.press('Edit Da Mario');
  await managerPhone.press('Delete location');
  await managerPhone.confirmDialog();

  await managerPhone.waitForText('Choose locations');
  expect((await server.request('listLocations', { as: manager })).body.items).toEqual([]);
});

it("shows the manager a parent's reply, which a later tap keeps", async () => {
  const team = await createClubTeam(server);
  await createEvent(team, { question: 'Any allergies?' });
  const phone = await openPhone({ as: await createParent(await createTeamMember(team, 'player')) });
  await phone.press(/Pancake dinner/);
  await phone.press(/Reply for Noor/);
  await phone.enterText(/^Any allergies\?$/, 'No nuts');
  await phone.press('Save');
  await phone.press('Back');
  await phone.press('Noor Bakker: Not answered');

  const managerPhone = await openPhone({ as: await createTeamMember(team, 'manager') });
  await managerPhone.press(/Pancake dinner/);

  await expect.poll(() => managerPhone.getText('No nuts').count()).toBe(1);
});

it("shows an admin the child whose parent answered the admin's new club event", async () => {
  const { club } = await createClubTeam(server);
  const parent = await createParent(await createMember(club));
  const adminPhone = await openPhone({ as: await createAdmin(club) });
  await adminPhone.press('Add to your agenda');
  await adminPhone.press('Add a club event');
  await adminPhone.enterText('Title', 'General meeting');
  await adminPhone.press('Save');
  await adminPhone.confirmDialog();
  await adminPhone.waitForText('3 not answered');

  const parentPhone = await openPhone({ as: parent });
  await parentPhone.press('Noor Bakker: Not answered');
  await expect
    .poll(() => server.request('getHome', { as: parent }))
    .toMatchObject({ body: { items: [{ attendance: [{}, { state: 'present' }] }] } });

  await adminPhone.press(/See who is coming/);
  await adminPhone.waitForText('Noor Bakker');
});

it('lets a guest open a club event from the club agenda', async () => {
  const { club } = await createClubTeam(server);
  await createClubEvent(club, { description: 'Everyone is welcome' });
  const phone = await openPhone({ asGuestOf: club });

  await phone.openTab('Club');
  await phone.press(/Club party/);

  await expect.poll(() => phone.getText('Everyone is welcome').count()).toBe(1);
});
