import { fireEvent, screen } from '@testing-library/react-native';

import { buildMatchDetail, buildParticipant } from '@dev/fakeServer/fixtures/matches';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openEventDetail, openMatch } from '@dev/testing/openScreens';
import { advanceTimers, press, pullToRefresh, type TestApp } from '@dev/testing/TestApp';
import type { Participant } from '@stickside/contract';

function buildPlayer(name: string, overrides?: Partial<Participant>) {
  return buildParticipant({ memberId: createFixtureId(), name, ...overrides });
}

const eva = buildPlayer('Eva Smit', { state: 'present' });
const isa = buildPlayer('Isa Smit', { state: 'absent' });
const zoe = buildPlayer('Zoë Smit');
const coach = buildPlayer('Bram Smit', { group: 'staff', roles: ['coach'] });
const absentEva: Participant = { ...eva, state: 'absent' };

/** The group headings and the names, from top to bottom. */
function listRows() {
  const texts = screen.getAllByText(/ Smit$| · \d+$|^(Staff|Just added)$/);
  return texts.map(text => text.props.children);
}

/** Opens a match with `eva` and `zoe`, whose next response has `participants`. */
async function openChangingMatch(participants: Participant[]) {
  const { app, match } = await openMatch({ participants: [eva, zoe] });
  app.server.respond('getMatch', { ...match, participants });
  return app;
}

async function refetchInBackground(app: TestApp) {
  await app.setConnected(false);
  await advanceTimers(5 * 60_000);
  await app.setConnected(true);
}

describe('the groups of the attendance list', () => {
  it('are not answered, absent, present and staff, with players before parents', async () => {
    const parent = buildPlayer('Anouk Smit', { group: 'parent' });

    await openEventDetail({ participants: [parent, coach, eva, isa, zoe] });

    expect(listRows()).toEqual([
      ...['Not answered · 2', zoe.name, parent.name],
      ...['Absent · 1', isa.name],
      ...['Present · 1', eva.name],
      ...['Staff', coach.name],
    ]);
  });

  it('keep a tapped row, and update their counts', async () => {
    await openMatch({ participants: [eva, zoe] });

    await press('Zoë Smit: Not answered');

    expect(listRows()).toEqual(['Not answered · 0', zoe.name, 'Present · 2', eva.name]);
  });

  it('keep every row when a background refetch changes, removes and adds one', async () => {
    const app = await openChangingMatch([absentEva, isa]);

    await refetchInBackground(app);

    expect(listRows()).toEqual([
      ...['Not answered · 0', zoe.name],
      ...['Present · 0', eva.name],
      ...['Just added', isa.name],
    ]);
    expect(screen.getByRole('button', { name: 'Eva Smit: Absent' })).toBeVisible();
    expect(screen.getByText('No longer on the list')).toBeVisible();
  });

  it('follow the response to a pull to refresh', async () => {
    await openChangingMatch([absentEva]);

    await pullToRefresh();

    expect(listRows()).toEqual(['Absent · 1', eva.name]);
  });

  it('stay when the user touches the screen before that response', async () => {
    const app = await openChangingMatch([absentEva, zoe]);
    await app.setConnected(false);
    await pullToRefresh();

    fireEvent(screen.getByText(eva.name), 'touchStart');
    await app.setConnected(true);

    expect(listRows()).toEqual(['Not answered · 1', zoe.name, 'Present · 0', eva.name]);
  });

  it('follow pending answers on a pull to refresh while offline', async () => {
    const { app } = await openMatch({ participants: [eva, zoe] });
    await app.setConnected(false);
    await press('Zoë Smit: Not answered');

    await pullToRefresh();

    expect(listRows()).toEqual(['Present · 2', eva.name, zoe.name]);
  });

  it('follow the response that replaces a stale cached list at opening', async () => {
    await openChangingMatch([absentEva]);
    await press('Back');
    await advanceTimers(5 * 60_000);

    await press(new RegExp(buildMatchDetail().fixture.away.name));

    expect(listRows()).toEqual(['Absent · 1', eva.name]);
  });
});

describe('Mark the rest present', () => {
  const staffMatch = { canAnswerForAll: true, participants: [coach, eva, isa, zoe] };

  it('sends a default answer for each unanswered player, and none for staff', async () => {
    const { app } = await openMatch(staffMatch);

    await press('Mark the rest present');

    expect(app.services.dialogs.confirmations).toMatchObject([{ title: 'Mark 1 person present?' }]);
    expect(app.server.getRequests('setAttendance')).toMatchObject([
      { body: { memberId: zoe.memberId, state: 'present', isDefault: true } },
    ]);
    expect(screen.getByRole('button', { name: 'Mark the rest present' })).toBeDisabled();
  });

  it('sends an offline correction without isDefault', async () => {
    const { app } = await openMatch(staffMatch);
    await app.setConnected(false);
    await press('Mark the rest present');
    await press('Zoë Smit: Present');

    await app.setConnected(true);

    const [request, ...otherRequests] = app.server.getRequests('setAttendance');
    expect(request.body).toMatchObject({ state: 'absent' });
    expect(request.body).not.toHaveProperty('isDefault');
    expect(otherRequests).toEqual([]);
  });

  it('shows a refetched answer instead of the pending default', async () => {
    const { app, match } = await openMatch(staffMatch);
    app.server.hang('setAttendance');
    await press('Mark the rest present');
    app.server.respond('getMatch', { ...match, participants: [{ ...zoe, state: 'absent' }] });

    await pullToRefresh();

    expect(screen.getByRole('button', { name: 'Zoë Smit: Absent' })).toBeVisible();
  });

  it('is not offered without canAnswerForAll', async () => {
    await openMatch({ participants: [zoe] });

    expect(screen.queryByText('Mark the rest present')).toBeNull();
  });
});
