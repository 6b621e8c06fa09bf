import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { buildTeam } from '@dev/fakeServer/fixtures/teams';
import { advanceTimers, enterText, press, TestApp } from '@dev/testing/TestApp';

const member = { id: createFixtureId(), name: 'Daan de Wit', photoUrl: null, teams: [] };

async function openTeams(app = new TestApp()) {
  app.server.respond('listTeams', { items: [buildTeam({ name: 'Dames 1' })] });
  app.server.respond('listMembers', { items: [member] });
  await app.launch();
  await press('Teams');
  return app;
}

async function enterSearch(text: string) {
  await enterText(/^Search teams/, text);
  await advanceTimers(250);
  await advanceTimers(50);
}

describe('the search on Teams', () => {
  it('lists members after teams', async () => {
    await openTeams();

    await enterSearch('da');

    const headings = screen.getAllByRole('heading').map(heading => heading.props.children);
    expect(headings).toEqual(['Teams', 'Seniors', 'Members']);
  });

  it("opens a member's profile", async () => {
    const { server } = await openTeams();
    await enterSearch('daan');

    await press(/Daan de Wit/);

    expect(server.getRequests('getMember')).toMatchObject([{ params: { id: member.id } }]);
  });

  it('sends one request when the typing stops', async () => {
    const { server } = await openTeams();

    await enterSearch('d');
    await enterText(/^Search teams/, 'da');
    await enterSearch('daan ');

    expect(server.getRequests('listMembers')).toMatchObject([{ query: { search: 'daan' } }]);
  });

  it('requests no members for a guest', async () => {
    const { server } = await openTeams(new TestApp({ user: 'guest' }));

    await enterSearch('daan');

    expect(server.getRequests('listMembers')).toEqual([]);
  });

  it('appends the next page of members', async () => {
    const { server } = await openTeams();
    server.respond('listMembers', ({ query }) =>
      query.cursor
        ? { items: [{ ...member, id: createFixtureId(), name: 'Daan Visser' }] }
        : { items: [member], nextCursor: 'next' },
    );
    await enterSearch('daan');

    for (const list of screen.UNSAFE_getAllByType(FlashList)) fireEvent(list, 'endReached');

    expect(await screen.findByText('Daan Visser')).toBeVisible();
  });

  it('shows neither the previous result nor an empty state while it loads', async () => {
    const { server } = await openTeams();
    await enterSearch('daan');
    server.hang('listMembers');

    await enterSearch('noor');

    expect(screen.getByLabelText('Loading')).toBeVisible();
    expect(screen.queryByText(/Daan de Wit|found$/)).toBeNull();
  });

  it('shows an empty state when nothing matches', async () => {
    const { server } = await openTeams();
    server.respond('listMembers', { items: [] });

    await enterSearch('noor');

    expect(screen.getByText('No teams or members found')).toBeVisible();
  });

  it('finds teams offline, and says that members need a connection', async () => {
    const app = await openTeams();
    await app.setConnected(false);

    await enterSearch('da');

    expect(screen.getByText('Dames 1')).toBeVisible();
    expect(screen.getByText('Finding members needs a connection')).toBeVisible();
  });

  it('retries a failed search', async () => {
    const { server } = await openTeams();
    server.fail('listMembers', 'notFound');
    await enterSearch('daan');
    server.respond('listMembers', { items: [member] });

    await press('Retry');

    expect(await screen.findByText('Daan de Wit')).toBeVisible();
  });
});
