import { screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { openEventDetail, pressMenuAction } from '@dev/testing/openScreens';
import { pickDateTime, press, setSwitch } from '@dev/testing/TestApp';

const startsAt = getLocalInstant('2027-05-07T12:00');

it('shows the deadline on the detail', async () => {
  await openEventDetail({ startsAt, answerDeadline: '2027-04-30' });

  expect(screen.getByText('Answer by Fri 30 April')).toBeVisible();
});

it('sends an answer after the deadline', async () => {
  const { server } = await openEventDetail({
    answerDeadline: '2027-03-10',
    participants: undefined,
  });

  await press('Sanne Visser: Not answered');

  expect(screen.getByText(/You can still answer/)).toBeVisible();
  expect(server.getRequests('setAttendance')).toHaveLength(1);
});

it.each([
  [true, undefined, '2027-05-04'],
  [false, '2027-04-30', null],
])(
  'with the switch set to %s, changes %s to %s',
  async (isOn, answerDeadline, expectedDeadline) => {
    const { server } = await openEventDetail({ startsAt, answerDeadline });
    await pressMenuAction('Edit event');

    await setSwitch('Set an answer-by date', isOn);
    await press('Save');

    expect(server.getRequests('updateEvent')[0]?.body).toEqual({
      answerDeadline: expectedDeadline,
    });
  },
);

it('shows a field error when the start moves before the deadline', async () => {
  const { server } = await openEventDetail({ startsAt, answerDeadline: '2027-04-30' });
  await pressMenuAction('Edit event');

  await pickDateTime(/^Start, date/, '2027-04-16');
  await press('Save');

  expect(screen.getByText('Choose the day of the event or an earlier day.')).toBeVisible();
  expect(server.getRequests('updateEvent')).toEqual([]);
});
