import { act, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import {
  childFixture,
  clubFixture,
  createFixtureId,
  memberFixture,
} from '@dev/fakeServer/fixtures/session';
import { buildPlayerProfile } from '@dev/fakeServer/fixtures/teams';
import { advanceTimers, enterText, press, setSwitch, TestApp } from '@dev/testing/TestApp';

async function openProfile(member = {}) {
  const app = new TestApp({ member: { children: [childFixture], ...member } });
  await app.launch();
  // With `getHome` pending, only a mutation's response can update the session.
  app.server.hang('getHome');
  app.server.respond('updateMember', ({ params, body }) =>
    buildPlayerProfile({ ...params, ...body }),
  );
  app.server.respond('updateMe', ({ body }) => ({ ...memberFixture, ...body }));
  await press(/^More/);
  await press(/Sanne Visser/);
  return app;
}

describe('hiding contact details', () => {
  it('shows "Contact details hidden"', async () => {
    await openProfile({ children: [] });

    await setSwitch('Hide contact details', true);

    expect(screen.getByText('Contact details hidden')).toBeVisible();
  });

  it('updates only the switch while the request is pending', async () => {
    const { server } = await openProfile({ children: [] });
    server.hang('updateMember');

    await setSwitch('Hide contact details', true);

    expect(screen.getByRole('switch')).toBeChecked();
    expect(screen.queryByText('Contact details hidden')).toBeNull();
  });

  it('reverts with a message when offline', async () => {
    const { services } = await openProfile({ children: [] });
    act(() => services.network.setConnected(false));

    await setSwitch('Hide contact details', true);

    expect(screen.getByRole('alert')).toHaveTextContent(/offline/i);
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it("changes a child's switch without the parent's", async () => {
    await openProfile({ contactHidden: true });

    await setSwitch("Hide Fleur's details", false);
    await press('Show these details');

    expect(screen.getByRole('switch', { name: "Hide Fleur's details" })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: 'Hide contact details' })).toBeChecked();
  });
});

describe('the phone number', () => {
  it.each([
    ['06 8765 4321', '06 8765 4321'],
    ['', 'Not set'],
    ['call me', 'Enter a phone number like 06 12345678.'],
  ])('saving "%s" shows "%s"', async (phone, expectedText) => {
    await openProfile();
    await press(/Phone number/);

    await enterText('Phone number', phone);
    await press('Save');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('a new e-mail address', () => {
  async function enterEmail(email = 'new@example.org', member = {}) {
    const app = await openProfile(member);
    app.server.respond('requestEmailChange', undefined);
    app.server.respond('confirmEmailChange', ({ body }) => ({
      ...memberFixture,
      email: body.email,
    }));
    await press(/E-mail address/);
    await enterText('New e-mail address', email);
    return app;
  }

  async function submitEmail(email?: string) {
    const app = await enterEmail(email);
    await press('Send code');
    return app;
  }

  it('must differ from the current one', async () => {
    await submitEmail(String(memberFixture.email).toUpperCase());

    expect(screen.getByRole('alert')).toHaveTextContent(/already your address/);
  });

  it.each([true, false])(
    'sends the switch for the children as moveChildren=%s',
    async moveChildren => {
      const { server } = await enterEmail('new@example.org', {
        children: [{ ...childFixture, canMoveEmail: true }],
      });

      await setSwitch('Also change it for Fleur', moveChildren);
      await press('Send code');
      await enterText('Six-digit code', '123456');

      expect(server.getRequests('confirmEmailChange')).toMatchObject([{ body: { moveChildren } }]);
    },
  );

  it('has no switch for a child with another address', async () => {
    await enterEmail();

    expect(screen.queryByText(/Also change it/)).toBeNull();
  });

  it('is reported as changed after a lost response', async () => {
    const { server } = await submitEmail();
    const member = { ...memberFixture, email: 'new@example.org' };
    server.hang('confirmEmailChange');
    server.respond('getHome', { member, club: clubFixture, items: [], unknownTeamIds: [] });

    await enterText('Six-digit code', '123456');
    await advanceTimers(19_000);

    expect(screen.getByText('Your e-mail address has been changed')).toBeVisible();
    expect(screen.queryByLabelText('Six-digit code')).toBeNull();
  });

  it('must be well-formed', async () => {
    await submitEmail('new@');

    expect(screen.getByRole('alert')).toHaveTextContent(/like name@example.org/);
  });

  it('is saved after the code is verified', async () => {
    await submitEmail();

    await enterText('Six-digit code', '123456');

    expect(screen.getByText('new@example.org')).toBeVisible();
    expect(screen.queryByLabelText('Six-digit code')).toBeNull();
  });

  it('shows the error for `codeIncorrect`', async () => {
    const { server } = await submitEmail();
    server.fail('confirmEmailChange', 'codeIncorrect');

    await enterText('Six-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code isn't right/);
  });

  it('can be corrected after the code was sent', async () => {
    await submitEmail('typo@example.org');

    await press('Use another address');

    expect(screen.getByLabelText('New e-mail address')).toHaveDisplayValue('typo@example.org');
  });
});

describe('the signed-in phones', () => {
  const currentSession = {
    id: createFixtureId(),
    isCurrent: true,
    deviceName: 'iPhone',
    createdAt: '2027-03-01T12:00:00Z',
    lastSeenAt: '2027-03-11T12:00:00Z',
  };
  const otherSession = {
    ...currentSession,
    id: createFixtureId(),
    isCurrent: false,
    deviceName: null,
    platform: 'android',
    lastSeenAt: getLocalInstant('2027-03-10T12:00'),
  } as const;

  async function openSessions() {
    const app = await openProfile();
    app.server.respond('listSessions', { items: [currentSession, otherSession] });
    await press(/Signed-in phones/);
    return app;
  }

  it('no longer include a phone that was signed out', async () => {
    const { server } = await openSessions();
    server.respond('revokeSession', undefined);
    server.respond('listSessions', { items: [currentSession] });

    await press('Sign out: Android phone, Last used yesterday');

    expect(server.getRequests('revokeSession')).toMatchObject([
      { params: { id: otherSession.id } },
    ]);
    expect(screen.queryByText('Android phone')).toBeNull();
  });

  it('return to Welcome when the current phone is signed out', async () => {
    await openSessions();

    await press('Sign out: iPhone, This phone');

    expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeVisible();
  });
});

describe("a child's details", () => {
  it('are sent without the unchanged fields', async () => {
    const { server } = await openProfile();
    await press(/Fleur's contact details/);

    await enterText('Phone number', '06 1111 2222');
    await press('Save');

    const [request] = server.getRequests('updateMember');
    expect([request?.params.id, request?.body]).toEqual([
      childFixture.id,
      { phone: '06 1111 2222' },
    ]);
  });

  it.each([
    ['06 1111 2222', '06 1111 2222'],
    ['', null],
  ])('are replaced by the phone number "%s" when they are shown', async (text, expectedPhone) => {
    const { server } = await openProfile();
    await setSwitch("Hide Fleur's details", false);

    await enterText('Phone number', text);
    await press('Show these details');

    expect(server.getRequests('updateMember').map(({ body }) => body)).toEqual([
      { phone: expectedPhone, contactHidden: false },
    ]);
  });

  it('get a new address after a warning about the hidden phone number', async () => {
    const { services } = await openProfile();
    await press(/Fleur's contact details/);

    await enterText('E-mail address', 'fleur@example.org');
    await press('Save');

    expect(services.dialogs.confirmations[0]?.message).toContain('hidden phone number is erased');
  });

  it('are fetched when `contactHidden` becomes false', async () => {
    const { server } = await openProfile();
    server.respond('getMember', buildPlayerProfile({ email: 'fleur@example.org', phone: null }));

    await setSwitch("Hide Fleur's details", false);
    await press('Show these details');

    expect(await screen.findByText('fleur@example.org')).toBeVisible();
  });
});

describe('a photo', () => {
  it.each([
    ['Change the photo of Sanne Visser', memberFixture.id],
    ['Change the photo of Fleur Visser', childFixture.id],
  ])('is uploaded and saved by "%s"', async (label, expectedMemberId) => {
    const { server, services } = await openProfile();
    const file = { id: createFixtureId(), name: 'photo.jpg', mediaType: 'image/jpeg' };
    services.filePicker.pickedFile = {
      name: file.name,
      mimeType: 'image/jpeg',
      uri: 'file:///photo.jpg',
      sizeBytes: 1000,
    };
    server.respond('uploadFile', { ...file, url: '/files/photo' });

    await press(label);

    expect(server.getRequests('updateMember')).toMatchObject([
      { params: { id: expectedMemberId }, body: { photoFileId: file.id } },
    ]);
  });

  it('can be removed', async () => {
    const { server } = await openProfile({ photoUrl: '/files/photo' });

    await press('Change the photo of Sanne Visser');
    await press('Remove');

    expect(server.getRequests('updateMember')).toMatchObject([{ body: { photoFileId: null } }]);
  });
});

describe('deleting the account', () => {
  it('ends the session', async () => {
    const { server, services } = await openProfile();
    server.respond('deleteMe', undefined);

    await press('Delete account');

    expect(await screen.findByRole('button', { name: 'Continue as guest' })).toBeVisible();
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('names a pot debt in the confirmation', async () => {
    const { server, services } = await openProfile();
    server.respond('listPotBalances', {
      items: [{ team: { id: 'team', name: 'Dames 2' }, balanceCents: -450 }],
    });

    await press('Delete account');

    expect(services.dialogs.confirmations[0]?.message).toMatch(/4.50 is still owed .* Dames 2/);
  });

  it('shows a toast on Welcome', async () => {
    const { server } = await openProfile();
    server.respond('deleteMe', undefined);

    await press('Delete account');

    expect(await screen.findByRole('alert')).toHaveTextContent('Your account has been deleted');
  });

  it('sends no request when the confirmation is declined', async () => {
    const { server, services } = await openProfile();
    services.dialogs.isConfirmed = false;

    await press('Delete account');

    expect(server.getRequests('deleteMe')).toEqual([]);
  });

  it('shows the error for `lastAdmin`', async () => {
    const { server } = await openProfile({ isAdmin: true });
    server.fail('deleteMe', 'lastAdmin');

    await press('Delete account');

    expect(screen.getByRole('alert')).toHaveTextContent(/admin/);
  });
});
