import { buildTask } from '@dev/fakeServer/fixtures/matches';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openEventDetail, openMatch } from '@dev/testing/openScreens';
import { press } from '@dev/testing/TestApp';
import type { MatchDetail } from '@stickside/contract';

const location = {
  id: createFixtureId(),
  name: 'Sportpark Noord',
  address: 'Dijkweg 4, Haarlem',
  lat: null,
  lng: null,
  subLocations: [{ id: createFixtureId(), name: 'Pitch 2' }],
};
const schedule = {
  startsAt: '2027-03-13T10:00:00Z',
  endsAt: '2027-03-13T11:30:00Z',
  locations: [location],
};

async function shareMatch(overrides: Partial<MatchDetail>, timeZone = 'Europe/Amsterdam') {
  const { app } = await openMatch({ ...schedule, ...overrides }, { club: { timeZone } });
  await press('Share');
  return app.services.shareSheet.sharedTexts.flatMap(text => text.split('\n'));
}

describe('Share', () => {
  it('includes the teams, date, meeting time, address and drivers of a match', async () => {
    const lines = await shareMatch({
      meetAt: '2027-03-13T09:15:00Z',
      tasks: [
        buildTask({ state: 'accepted', assigneeName: 'Anouk Bakker' }),
        buildTask({ title: 'Rijden', state: 'assigned', assigneeName: 'Emre Öztürk' }),
        buildTask({ title: 'Fruit', state: 'accepted', assigneeName: 'Rob Smit' }),
        buildTask(),
      ],
    });

    expect(lines).toEqual([
      'Duinrand D2 – Zwaluwen D3',
      'Sat 13 March · 11:00',
      'Meet at 10:15',
      'Sportpark Noord (Pitch 2), Dijkweg 4, Haarlem',
      'Drivers: Anouk Bakker, Emre Öztürk',
    ]);
  });

  it('omits the codes and the note', async () => {
    const lines = await shareMatch({
      codes: ['5936YG'],
      refereeCodes: ['902318'],
      note: 'Gate 7731',
    });

    expect(lines.join()).not.toMatch(/5936YG|902318|7731/);
  });

  it('includes a cancellation without its reason or the travel details', async () => {
    const lines = await shareMatch({ status: 'cancelled', cancelReason: 'Funeral' });

    expect(lines.slice(2)).toEqual(['Cancelled']);
  });

  it('includes the score of a played match', async () => {
    const lines = await shareMatch({ status: 'played', scoreHome: 3, scoreAway: 1 });

    expect(lines.slice(2)).toEqual(['Final score 3–1']);
  });

  it('omits the time while it is unknown', async () => {
    const lines = await shareMatch({ isTimeKnown: false });

    expect(lines[1]).toBe('Sat 13 March · Time to be announced');
  });

  it("uses the club's time zone", async () => {
    const lines = await shareMatch({}, 'Pacific/Kiritimati');

    expect(lines[1]).toBe('Sun 14 March · 00:00');
  });

  it('includes the title, times and address of an event', async () => {
    const app = await openEventDetail(schedule);

    await press('Share');

    expect(app.services.shareSheet.sharedTexts).toEqual([
      'Pancake dinner · Dames 2\nSat 13 March · 11:00–12:30\nSportpark Noord (Pitch 2), Dijkweg 4, Haarlem',
    ]);
  });
});
