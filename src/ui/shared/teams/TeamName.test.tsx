import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildMatchItem } from '@dev/fakeServer/fixtures/activities';
import { teamFixture } from '@dev/fakeServer/fixtures/session';
import { TestApp } from '@dev/testing/TestApp';

async function showMatch(opponentName: string, ownName = 'Duinrand D2') {
  const home = { teamId: teamFixture.id, name: ownName };
  const away = { teamId: null, name: opponentName };
  await new TestApp({ agenda: [buildMatchItem({ fixture: { home, away } })] }).launch();
}

describe('a long team name', () => {
  // React Native's Jest preset has a `fontScale` of 2, at which every name wraps.
  beforeAll(() => Dimensions.set({ window: { width: 320, height: 690, scale: 2, fontScale: 1 } }));

  it.each([
    ['MHC De Reigers', 'MO14-1'],
    ['Oranje-Rood Eindhoven', 'H12'],
    ['Hampstead & Westminster', 'Ladies 3'],
  ])('can truncate "%s" and not "%s"', async (clubName, teamName) => {
    await showMatch(`${clubName} ${teamName}`);

    expect(await screen.findByText(clubName)).toHaveProp('numberOfLines', 1);
    expect(screen.getByText(teamName).props.numberOfLines).toBeUndefined();
    expect(screen.getByText(teamName)).toHaveStyle({ flexShrink: 0 });
  });

  it("keeps all that follows the club's name for one of its own teams", async () => {
    await showMatch('Kievit D1', 'Duinrand Trimhockey dinsdag');

    expect(await screen.findByText('Trimhockey dinsdag')).toHaveStyle({ flexShrink: 0 });
  });

  it('wraps when it has no recognisable team designation', async () => {
    const name = 'Oranje-Rood Eindhoven ouders';

    await showMatch(name);

    expect((await screen.findByText(name)).props.numberOfLines).toBeUndefined();
  });
});
