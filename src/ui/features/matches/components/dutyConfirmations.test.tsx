import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildCandidate, buildTask, managerPermissions } from '@dev/fakeServer/fixtures/matches';
import { memberFixture } from '@dev/fakeServer/fixtures/session';
import { openMatch, pressMenuAction } from '@dev/testing/openScreens';
import { press } from '@dev/testing/TestApp';
import type { MatchDetail } from '@stickside/contract';

const candidate = buildCandidate({ name: 'Daan de Wit' });
const assignee = buildCandidate({ name: 'Marieke Smit' });
const currentMember = buildCandidate({ id: memberFixture.id, name: 'Sanne Visser' });
const acceptedTask = buildTask({
  canEdit: true,
  state: 'accepted',
  assigneeId: assignee.id,
  assigneeName: assignee.name,
});
const playedFields = { status: 'played', scoreHome: 2, scoreAway: 1 } as const;
const endedFields = {
  startsAt: getLocalInstant('2027-03-11T09:00'),
  endsAt: getLocalInstant('2027-03-11T10:30'),
};
const releaseMessage = 'Marieke is no longer needed and gets a notification.';

async function openAsManager(overrides: Partial<MatchDetail> = {}) {
  const { app } = await openMatch({ ...managerPermissions, tasks: [acceptedTask], ...overrides });
  const items = [candidate, assignee, currentMember];
  app.server.respond('listMatchCandidates', { items, hasMore: false });
  app.server.respond('listTaskCandidates', { items });
  app.server.respond('updateTask', acceptedTask);
  app.server.respond('deleteTask', undefined);
  const getMessages = () => app.services.dialogs.confirmations.map(({ message }) => message);
  return { server: app.server, getMessages };
}

async function editTask(choiceName: string | RegExp) {
  await press(/Marieke/);
  await press('Edit or reassign');
  await press(choiceName, 'radio');
}

describe('on an upcoming match', () => {
  it.each([
    ['reassigning', /Daan/, `Daan gets a notification.\n${releaseMessage}`],
    ['self-assigning', /Sanne/, releaseMessage],
    ['unassigning', 'Nobody yet', releaseMessage],
    ['renaming', 'Laundry', 'Marieke gets a notification and is asked again.'],
  ])(
    '%s a task names its recipients in the sheet',
    async (_description, choiceName, expectedMessage) => {
      await openAsManager();

      await editTask(choiceName);

      expect(screen.getByText(expectedMessage)).toBeVisible();
    },
  );

  it('assigns a task without a dialog', async () => {
    const { server, getMessages } = await openAsManager();
    await editTask(/Daan/);

    await press('Assign to Daan');

    expect(getMessages()).toEqual([]);
    expect(server.getRequests('updateTask')).toHaveLength(1);
  });

  it.each([
    ['accepted', releaseMessage],
    ['done', undefined],
  ] as const)(
    'removing a task in state %s shows the message %s',
    async (state, expectedMessage) => {
      const { getMessages } = await openAsManager({ tasks: [{ ...acceptedTask, state }] });

      await press(/Marieke/);
      await press('Remove task');

      expect(getMessages()).toEqual([expectedMessage]);
    },
  );
});

describe.each([
  ['played', playedFields],
  ['ended', endedFields],
])('on a match that is %s', (_description, fields) => {
  it('mentions no notification when a task is assigned', async () => {
    await openAsManager(fields);

    await editTask(/Daan/);

    expect(screen.queryByText(/gets a notification/)).toBeNull();
  });

  it('assigns a referee without a confirmation', async () => {
    const { server, getMessages } = await openAsManager(fields);

    await pressMenuAction('Assign referees');
    await press(/Daan/, 'checkbox');
    await press(/^Save/);

    expect(getMessages()).toEqual([]);
    expect(server.getRequests('updateAssignments')).toHaveLength(1);
  });

  it('mentions no notification when a task is removed', async () => {
    const { getMessages } = await openAsManager(fields);

    await press(/Marieke/);
    await press('Remove task');

    expect(getMessages()).toEqual([undefined]);
  });
});
