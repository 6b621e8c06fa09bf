import { screen } from '@testing-library/react-native';

import { buildAttendanceEntry } from '@dev/fakeServer/fixtures/activities';
import { buildParticipant } from '@dev/fakeServer/fixtures/matches';
import { buildEventDetail } from '@dev/fakeServer/fixtures/planning';
import { openAdmin, openEventDetail } from '@dev/testing/openScreens';
import { enterText, press } from '@dev/testing/TestApp';

const clubEvent = buildEventDetail({
  title: 'Club party',
  team: null,
  teamId: null,
  attendance: [buildAttendanceEntry({ teamId: null })],
  attendanceCounts: { present: 120, absent: 30, unknown: 850 },
  participants: undefined,
});

it("adds a member's offline answer to the count", async () => {
  const app = await openEventDetail(clubEvent);
  await app.setConnected(false);

  await press('Sanne Visser: Not answered');

  expect(screen.getByText('121 present')).toBeVisible();
});

it('does not refetch Home for the counts that only the detail has', async () => {
  const agenda = [{ ...clubEvent, attendanceCounts: undefined }];
  const { server } = await openEventDetail(clubEvent, { agenda });

  await press('Back');

  expect(server.getRequests('getHome')).toHaveLength(1);
});

it('offers no names to a member', async () => {
  await openEventDetail(clubEvent);

  expect(screen.queryByText('See who is coming')).toBeNull();
});

it('lists the names with the selected answer for an admin', async () => {
  const { server } = await openEventDetail(clubEvent, { member: { isAdmin: true } });
  server.respond('getAttendance', ({ query: { state } }) => ({
    items: state === 'absent' ? [buildParticipant({ name: 'Isa Smit', state })] : [],
    attendanceCounts: clubEvent.attendanceCounts,
  }));
  await press(/See who is coming/);

  await press('30 absent', 'radio');

  expect(screen.getByText('Isa Smit')).toBeVisible();
});

it('creates an event without a team or a question from Admin', async () => {
  const { server } = await openAdmin();
  server.respond('listLocations', { items: [], canCreate: true });
  server.respond('createEvent', clubEvent);
  server.respond('getEvent', clubEvent);
  await press('Add a club event');
  const questionField = screen.queryByLabelText('Question (optional)');

  await enterText('Title', 'Club party');
  await press('Save');

  expect(questionField).toBeNull();
  expect(server.getRequests('createEvent')).toMatchObject([{ body: { teamId: null } }]);
});
