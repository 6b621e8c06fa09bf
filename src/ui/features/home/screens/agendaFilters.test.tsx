import { screen } from '@testing-library/react-native';

import {
  buildAttendanceEntry,
  buildMatchItem,
  buildTrainingItem,
  getLocalInstant,
} from '@dev/fakeServer/fixtures/activities';
import { childFixture, createFixtureId } from '@dev/fakeServer/fixtures/session';
import { press, TestApp } from '@dev/testing/TestApp';
import { ActivityCard } from '@ui/shared/activities/list/ActivityCard';

const favouriteTeamId = createFixtureId();

async function launchFamilyAgenda() {
  const childEntry = buildAttendanceEntry({ memberId: childFixture.id, name: childFixture.name });
  const agenda = [
    buildTrainingItem({ attendance: [childEntry] }),
    buildMatchItem({ attendance: [buildAttendanceEntry({ state: 'present' })] }),
    buildMatchItem({
      isPersonal: false,
      attendance: [],
      fixture: {
        home: { teamId: favouriteTeamId, name: 'Duinrand H1' },
        away: { teamId: null, name: 'Kievit H1' },
      },
    }),
  ];
  await new TestApp({
    agenda,
    member: { children: [childFixture] },
    favouriteTeamIds: [favouriteTeamId],
  }).launch();
}

function listVisibleTitles() {
  return ['Training', 'Zwaluwen D3', 'Kievit H1'].filter(title => screen.queryByText(title));
}

describe('agenda filters', () => {
  it.each([
    ['All', ['Training', 'Zwaluwen D3', 'Kievit H1']],
    ['To answer 1', ['Training']],
    ['Me', ['Zwaluwen D3']],
    ['Fleur', ['Training']],
    ['Without favourites', ['Training', 'Zwaluwen D3']],
  ])('"%s" lists %j', async (filterLabel, expectedTitles) => {
    await launchFamilyAgenda();

    await press(filterLabel, 'radio');

    expect(listVisibleTitles()).toEqual(expectedTitles);
  });

  it('keeps an answered row under "To answer" for a second tap', async () => {
    await launchFamilyAgenda();
    await press('To answer 1', 'radio');

    await press('Fleur Visser: Not answered');

    expect(screen.getByRole('button', { name: 'Fleur Visser: Present' })).toBeVisible();
  });

  it('shows an empty state when everything is answered', async () => {
    await launchFamilyAgenda();
    await press('Fleur Visser: Not answered');

    await press('To answer', 'radio');

    expect(screen.getByText('Everything is answered')).toBeVisible();
  });

  it('shows an empty state to a guest without favourites', async () => {
    await new TestApp({ user: 'guest' }).launch();

    expect(screen.getByText('No teams followed — pick favourites')).toBeVisible();
  });
});

describe('overlapping activities', () => {
  it('flags both', async () => {
    await new TestApp({ agenda: [buildTrainingItem(), buildMatchItem()] }).launch();

    expect(screen.getAllByText('Overlaps')).toHaveLength(2);
  });

  it('clears the flags when one is declined', async () => {
    const match = buildMatchItem({ attendance: [buildAttendanceEntry({ state: 'present' })] });
    await new TestApp({ agenda: [buildTrainingItem(), match] }).launch();

    await press('Sanne Visser: Present');

    expect(screen.queryByText('Overlaps')).toBeNull();
  });
});

describe('an agenda of 600 items', () => {
  async function launchLongAgenda() {
    const firstStartMs = Date.parse(getLocalInstant('2027-03-12T08:00'));
    const agenda = Array.from({ length: 600 }, (_value, index) =>
      buildTrainingItem({
        startsAt: new Date(firstStartMs + index * 7_200_000).toISOString(),
        attendance: [buildAttendanceEntry({ state: index === 1 ? 'unknown' : 'absent' })],
      }),
    );
    await new TestApp({ agenda }).launch();
  }

  /** A card gets a new props object each time its row renders. */
  function listCardProps() {
    return screen.UNSAFE_getAllByType(ActivityCard).map(card => card.props);
  }

  it('mounts only the rows around the viewport', async () => {
    await launchLongAgenda();

    expect(listCardProps().length).toBeLessThan(30);
  });

  it('re-renders one row after a tap', async () => {
    await launchLongAgenda();
    const propsBeforeTap = listCardProps();

    await press('Sanne Visser: Not answered');

    expect(listCardProps().filter(props => !propsBeforeTap.includes(props))).toHaveLength(1);
  });
});
