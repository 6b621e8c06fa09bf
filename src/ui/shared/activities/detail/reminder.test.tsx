import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { buildParticipant } from '@dev/fakeServer/fixtures/matches';
import { createFixtureId, teamFixture } from '@dev/fakeServer/fixtures/session';
import { openMatch } from '@dev/testing/openScreens';
import { advanceTimers, press } from '@dev/testing/TestApp';

/** The user, two players and a coach, none of whom has answered. */
async function openUnansweredMatch() {
  const { app, match } = await openMatch({
    canRemind: true,
    attendanceCounts: { present: 0, absent: 0, unknown: 2 },
    participants: [
      buildParticipant({ group: 'staff' }),
      buildParticipant({ memberId: createFixtureId(), name: 'Isa Smit' }),
      buildParticipant({ memberId: createFixtureId(), name: 'Noor Bakker' }),
      buildParticipant({ memberId: createFixtureId(), name: 'Pieter Mulder', group: 'staff' }),
    ],
  });
  app.server.respond('sendReminder', { remindedCount: 3 });
  return { app, match };
}

it('reminds the players and the other staff after a confirmation', async () => {
  const { app, match } = await openUnansweredMatch();

  await press('Remind');

  expect(app.services.dialogs.confirmations).toMatchObject([{ title: 'Remind 3 people?' }]);
  expect(app.server.getRequests('sendReminder')).toMatchObject([
    { body: { itemId: match.id, teamId: teamFixture.id } },
  ]);
  expect(screen.getByText('Reminder sent to 3 people')).toBeOnTheScreen();
});

it('shows a count on the button when it equals the count of the summary', async () => {
  await openMatch({
    canRemind: true,
    attendanceCounts: { present: 0, absent: 0, unknown: 1 },
    participants: [buildParticipant({ memberId: createFixtureId(), name: 'Isa Smit' })],
  });

  expect(screen.getByRole('button', { name: 'Remind 1' })).toBeVisible();
});

it('sends the reminder only after a pending answer is saved', async () => {
  const { app } = await openUnansweredMatch();
  app.server.respond('setAttendance', async ({ body }) => {
    await new Promise<void>(resolve => setTimeout(resolve, 2_000));
    return {
      ...body,
      id: body.itemId,
      reason: undefined,
      updatedAt: '2027-03-11T12:00:00Z',
      isSuperseded: false,
    };
  });
  await press('Isa Smit: Not answered');

  await press(/^Remind/);
  const earlyRequests = app.server.getRequests('sendReminder');
  await advanceTimers(2_000);

  expect(earlyRequests).toEqual([]);
  expect(app.server.getRequests('sendReminder')).toHaveLength(1);
});

it.each(['internal', 'activityMoved'] as const)(
  'sends no reminder when a pending answer fails with %s',
  async errorCode => {
    const { app } = await openUnansweredMatch();
    app.server.fail('setAttendance', 'internal');
    await press('Isa Smit: Not answered');
    app.server.fail('setAttendance', errorCode);

    await press(/^Remind/);

    expect(app.server.getRequests('sendReminder')).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/No reminder was sent/);
  },
);

function openRemindedMatch(remindedAt: string) {
  const participant = { memberId: createFixtureId(), name: 'Isa Smit' };
  return openMatch({
    participants: [buildParticipant({ ...participant, remindedAt: getLocalInstant(remindedAt) })],
  });
}

it.each([
  ['2027-03-10T18:00', 'Reminded yesterday'],
  ['2027-03-08T18:00', 'Reminded on 8 March'],
])('shows a reminder of %s as "%s"', async (remindedAt, expectedText) => {
  await openRemindedMatch(remindedAt);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it("hides a person's reminder when they get an answer", async () => {
  const { app } = await openRemindedMatch('2027-03-10T18:00');
  app.server.hang('setAttendance');

  await press('Isa Smit: Not answered');

  expect(screen.queryByText('Reminded yesterday')).toBeNull();
});

it('shows "Not on the app yet" instead of a reminder that the person cannot have read', async () => {
  const remindedAt = getLocalInstant('2027-03-10T18:00');

  await openMatch({
    participants: [buildParticipant({ memberId: createFixtureId(), remindedAt, isNotOnApp: true })],
  });

  expect(screen.getByText('Not on the app yet')).toBeVisible();
});
