import { teamFixture } from '@dev/fakeServer/fixtures/session';
import { pouleFixture as poule } from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openScreens';
import { enterText, press } from '@dev/testing/TestApp';

async function openPoules() {
  const app = await openAdmin();
  app.server.respond('listPoules', { items: [{ ...poule, teams: [teamFixture], rowCount: 6 }] });
  app.server.respond('updatePoule', poule);
  app.server.respond('deletePoule', undefined);
  await press(/Poules/);
  return app;
}

it('retries a create with the same id', async () => {
  const { server } = await openPoules();
  server.fail('createPoule', 'internal');
  await press('Add a poule');
  await enterText('Name', '2nd class');
  await press('Save');
  server.respond('createPoule', poule);

  await press('Save');

  const [firstRequest, secondRequest] = server.getRequests('createPoule');
  expect(firstRequest?.body).toEqual({
    id: expect.any(String),
    name: '2nd class',
    rankingRule: 'wins',
  });
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it('changes the ranking rule', async () => {
  const { server } = await openPoules();
  await press(`Actions for ${poule.name}`);
  await press('Edit');

  await press('Goal difference', 'radio');
  await press('Save');

  expect(server.getRequests('updatePoule')).toMatchObject([
    { params: { id: poule.id }, body: { rankingRule: 'goalDifference' } },
  ]);
});

it.each([
  [true, 1],
  [false, 0],
])(
  'when isConfirmed is %s, sends %d delete requests',
  async (isConfirmed, expectedRequestCount) => {
    const { server, services } = await openPoules();
    services.dialogs.isConfirmed = isConfirmed;
    await press(`Actions for ${poule.name}`);

    await press('Delete');

    expect(server.getRequests('deletePoule')).toHaveLength(expectedRequestCount);
  },
);
