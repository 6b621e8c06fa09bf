import { act, screen } from '@testing-library/react-native';

import { managerPermissions } from '@dev/fakeServer/fixtures/matches';
import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { openMatch, pressMenuAction } from '@dev/testing/openScreens';
import { advanceTimers, press } from '@dev/testing/TestApp';

async function showCopyToast() {
  await openMatch({ ...managerPermissions, codes: ['5936YG'] });
  await press('Copy 5936YG');
  await screen.findByRole('alert');
}

describe('a toast', () => {
  it('keeps its timeout when another screen shows it', async () => {
    await showCopyToast();
    await advanceTimers(2_000);

    await press('Back');
    await advanceTimers(1_100);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('is dismissed when a sheet opens', async () => {
    await showCopyToast();

    await press('More actions');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('about being offline is dismissed when the connection returns', async () => {
    const { app } = await openMatch(managerPermissions);
    await pressMenuAction('Enter the score');
    act(() => app.services.network.setConnected(false));
    await press('Save');
    await screen.findByText(/^You're offline/);

    act(() => app.services.network.setConnected(true));
    await advanceTimers(50);

    expect(screen.queryByText(/^You're offline/)).toBeNull();
  });

  it('with an action is dismissed when the member signs out', async () => {
    const { app, match } = await openMatch(managerPermissions);
    app.server.respond('updateMatch', { ...match, editablePouleId: createFixtureId() });
    await pressMenuAction('Enter the score');
    await press('Save');
    await press('Back');
    await press('More');
    await screen.findByText('Update standings');

    await press('Sign out');

    expect(screen.queryByText('Update standings')).toBeNull();
  });
});
