import { screen } from '@testing-library/react-native';

import {
  buildPlayerProfile,
  buildTeamMember,
  personalTeamFixture,
} from '@dev/fakeServer/fixtures/teams';
import { openTeamPage } from '@dev/testing/openScreens';
import { enterText, press, TestApp } from '@dev/testing/TestApp';

const eva = buildTeamMember('Eva Kok', ['player']);
const noor = { ...buildTeamMember('Noor Kok', ['captain']), shirtNumber: 10 };
const roos = { ...buildTeamMember('Roos Kok', ['player']), shirtNumber: 2, isKeeper: true };

async function openPlayers({ isStaff = true } = {}) {
  const settings = { requiredPlayerCount: null, reminderScope: 'off' } as const;
  const team = { ...personalTeamFixture, settings: isStaff ? settings : undefined };
  const app = new TestApp();
  app.server.respond('getTeamSchedule', { team, items: [] });
  app.server.respond('getTeamPlayers', { team, items: [eva, noor, roos] });
  app.server.respond('updateTeamPlayers', undefined);
  app.server.respond('updateTeamSettings', undefined);
  await openTeamPage(app);
  await press('Players');
  return app;
}

describe('the Players tab', () => {
  it('lists the players by shirt number, with their roles', async () => {
    await openPlayers();

    const texts = screen.getAllByText(/^(2|10|Player|Captain|Keeper|.* Kok)$/);

    expect(texts.map(text => text.props.children)).toEqual([
      ...[2, 'Roos Kok', 'Keeper'],
      ...[10, 'Noor Kok', 'Captain'],
      ...['Eva Kok', 'Player'],
    ]);
  });

  it('opens a profile that has the shirt number', async () => {
    const { server } = await openPlayers();
    const { id, name } = personalTeamFixture;
    const teams = [{ id, name, roles: noor.roles, shirtNumber: 10 }];
    server.respond('getMember', buildPlayerProfile({ teams }));

    await press(/Noor Kok/);

    expect(screen.getByText('Number 10')).toBeVisible();
  });

  it('has no controls without settings', async () => {
    await openPlayers({ isStaff: false });

    expect(screen.queryByText(/Numbers and keepers|Players needed/)).toBeNull();
  });

  it('sends only the required number of players when that changes', async () => {
    const { server } = await openPlayers();
    await press(/Players needed/);

    await enterText('Players needed', '11');
    await press('Save');

    expect(server.getRequests('updateTeamSettings')[0].body).toEqual({ requiredPlayerCount: 11 });
  });
});

describe('the form for numbers and keepers', () => {
  it('sends only the changed fields of the changed players', async () => {
    const { server } = await openPlayers();
    await press('Numbers and keepers');

    await enterText('Shirt number of Eva Kok', '7');
    await enterText('Shirt number of Noor Kok', '');
    await press('Roos Kok keeps goal', 'checkbox');
    await press('Save');

    expect(server.getRequests('updateTeamPlayers')[0].body).toEqual({
      players: [
        { memberId: eva.id, shirtNumber: 7 },
        { memberId: noor.id, shirtNumber: null },
        { memberId: roos.id, isKeeper: false },
      ],
    });
  });

  it('names the player who has the same number', async () => {
    await openPlayers();
    await press('Numbers and keepers');

    await enterText('Shirt number of Eva Kok', '10');

    expect(screen.getByText('Same number as Noor')).toBeVisible();
  });

  it('rejects a number that is not an integer', async () => {
    const { server } = await openPlayers();
    await press('Numbers and keepers');

    await enterText('Shirt number of Eva Kok', '1.');
    await press('Save');

    expect(screen.getByText('Enter a whole number.')).toBeVisible();
    expect(server.getRequests('updateTeamPlayers')).toEqual([]);
  });
});
