import { screen } from '@testing-library/react-native';

import { buildAttendanceEntry } from '@dev/fakeServer/fixtures/activities';
import { buildParticipant } from '@dev/fakeServer/fixtures/matches';
import { openMatch } from '@dev/testing/openScreens';
import { advanceTimers, press } from '@dev/testing/TestApp';

const reason = 'Knee injury from Thursday, back after the physiotherapist has seen it';

function openMatchAsAbsent() {
  return openMatch({
    attendance: [buildAttendanceEntry({ state: 'absent', reason })],
    participants: undefined,
  });
}

describe('a press on the row of an absence', () => {
  it('sends no answer', async () => {
    const { app } = await openMatchAsAbsent();

    await press(/Knee injury/);

    expect(app.server.getRequests('setAttendance')).toEqual([]);
  });

  it('removes the line limit of the reason', async () => {
    await openMatchAsAbsent();

    await press(/Knee injury/);

    expect(screen.getByText(`Absent · ${reason}`).props.numberOfLines).toBeUndefined();
  });
});

it('shows a reason that is no longer editable without a line limit', async () => {
  await openMatch({
    canAnswer: false,
    participants: [buildParticipant({ state: 'absent', reason, canAnswer: false })],
  });

  expect(screen.getByText(`You · ${reason}`).props.numberOfLines).toBeUndefined();
});

describe('a change to present', () => {
  it('is undone with its reason by the next press', async () => {
    const { app } = await openMatchAsAbsent();
    await press('Sanne Visser: Absent');

    await press('Sanne Visser: Present');

    expect(app.server.getRequests('setAttendance')[1]?.body).toMatchObject({
      state: 'absent',
      reason,
    });
  });

  it('is undone with its reason on Home, offline and after a restart', async () => {
    const { app } = await openMatchAsAbsent();
    await app.setConnected(false);
    await press('Sanne Visser: Absent');
    await app.restart();

    await press('Sanne Visser: Present');
    await app.setConnected(true);

    expect(app.server.getRequests('setAttendance')).toMatchObject([
      { body: { state: 'absent', reason } },
    ]);
  });

  it('leaves no reason on the phone after the session has ended', async () => {
    const { app } = await openMatchAsAbsent();
    await press('Sanne Visser: Absent');
    app.server.fail('getHome', 'unauthenticated');

    await app.restart();
    await advanceTimers(2_000);

    expect(JSON.stringify(app.services.keyValueStorage.items)).not.toContain(reason);
  });
});
