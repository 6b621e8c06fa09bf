import { screen } from '@testing-library/react-native';

import {
  buildAdminMemberPage,
  buildClubLocation,
  changePreviewFixture,
} from '@dev/fakeServer/fixtures/admin';
import { childFixture } from '@dev/fakeServer/fixtures/session';
import { buildPlayerProfile, buildTeam, buildTeamMember } from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openScreens';
import { press } from '@dev/testing/TestApp';

const recipientsText = 'Anouk Bakker, Noor Bakker and 2 more get a notification.';
const previewText = [
  'These 3 upcoming duties end:',
  '• Noor Bakker: Driver, Sat 13 March (Duinrand D2 – Zeewind D3)',
  '• and 2 more',
  '',
  recipientsText,
].join('\n');
const emptyImpact = { canDelete: true, dependents: [], blockers: [] };

async function openAdminWithPreview() {
  const app = await openAdmin();
  app.server.respond('previewChange', changePreviewFixture);
  return app;
}

describe('a member', () => {
  async function openMember() {
    const member = buildPlayerProfile({ status: 'active', parents: [], children: [childFixture] });
    const app = await openAdminWithPreview();
    app.server.respond('listAdminMembers', buildAdminMemberPage([member]));
    app.server.respond('getMember', member);
    await press(/^Members/);
    await press(new RegExp(member.name));
    return app;
  }

  it.each([/^Unlink Fleur/, /^Deactivate/, /^Anonymise/])(
    'has the preview in the confirmation of %s',
    async label => {
      const { services } = await openMember();

      await press(label);

      expect(services.dialogs.confirmations[0]?.message).toContain(previewText);
    },
  );

  it.each([/^Unlink Fleur/, /^Deactivate/, /^Anonymise/])(
    'has the child who loses their address in the confirmation of %s',
    async label => {
      const { server, services } = await openMember();
      server.respond('previewChange', { ...changePreviewFixture, removedEmailNames: ['Fleur'] });

      await press(label);

      expect(services.dialogs.confirmations[0]?.message).toContain(
        'Fleur is signed out and loses their e-mail address',
      );
    },
  );

  it.each([
    [['Anouk'], 'Anouk gets a notification.'],
    [['Anouk', 'Noor', 'Sanne'], 'Anouk, Noor and Sanne get a notification.'],
  ])('has the recipients %j as "%s"', async (notifiedNames, expectedText) => {
    const { server, services } = await openMember();
    const notifiedCount = notifiedNames.length;
    server.respond('previewChange', { ...changePreviewFixture, notifiedNames, notifiedCount });

    await press(/^Unlink Fleur/);

    expect(services.dialogs.confirmations[0]?.message).toContain(`\n${expectedText}`);
  });

  it('is not unlinked when previewChange fails', async () => {
    const { server } = await openMember();
    server.fail('previewChange', 'internal');

    await press(/^Unlink Fleur/);

    expect(screen.getByRole('alert')).toBeVisible();
    expect(server.getRequests('deleteParentLink')).toEqual([]);
  });

  it('has separate rows for tasks and refereeing duties before deletion', async () => {
    const { server } = await openMember();
    server.respond('getMemberDeletionImpact', {
      ...emptyImpact,
      dependents: [{ kind: 'duties', count: 2 }],
      duties: [
        { kind: 'task', count: 1 },
        { kind: 'referee', count: 1 },
      ],
    });

    await press('Delete member');

    expect(screen.getByLabelText('Delete Noor Bakker?')).toHaveTextContent(
      /it:Tasks1Refereeing duties1/,
    );
  });
});

describe('a team', () => {
  async function openTeam() {
    const team = buildTeam();
    const app = await openAdminWithPreview();
    app.server.respond('listTeams', { items: [team] });
    app.server.respond('getTeamPlayers', {
      team,
      items: [buildTeamMember('Thijs Vos', ['player'])],
    });
    app.server.respond('getTeamDeletionImpact', emptyImpact);
    await press(/^Teams/);
    await press(team.name);
    return app;
  }

  it('has the preview in the confirmation of Archive', async () => {
    const { services } = await openTeam();

    await press(/^Archive/);

    expect(services.dialogs.confirmations[0]?.message).toContain('lose their referees');
    expect(services.dialogs.confirmations[0]?.message).toContain(previewText);
  });

  it('confirms a role change that ends duties', async () => {
    const { server, services } = await openTeam();
    await press(/Thijs Vos/);

    await press('Player', 'checkbox');
    await press('Coach', 'checkbox');
    await press('Save');

    expect(server.getRequests('previewChange')).toMatchObject([
      { body: { change: { addedRoles: ['coach'], removedRoles: ['player'] } } },
    ]);
    expect(services.dialogs.confirmations).toMatchObject([{ message: previewText }]);
  });

  it('shows the notified members before deletion', async () => {
    await openTeam();

    await press('Delete team');

    expect(await screen.findByText(recipientsText)).toBeVisible();
  });
});

describe('a sub-location', () => {
  async function openPitch() {
    const ground = buildClubLocation({ name: 'Duinrand' });
    const pitch = buildClubLocation({ name: 'Pitch 1', parentId: ground.id });
    const items = [buildClubLocation({ name: 'De Branding' }), ground, pitch];
    const app = await openAdminWithPreview();
    app.server.respond('listLocations', { items, canCreate: true });
    await press(/^Locations/);
    await press(/^Pitch 1/);
    return app;
  }

  it('names the parent that its activities keep after its deletion', async () => {
    const { server } = await openPitch();
    server.respond('getLocationDeletionImpact', {
      ...emptyImpact,
      dependents: [{ kind: 'activityLinks', count: 4 }],
    });

    await press('Delete location');

    expect(
      screen.getByText('4 activities lose this sub-location, and stay at Duinrand.'),
    ).toBeVisible();
  });

  it('confirms a new parent that notifies members', async () => {
    const { services } = await openPitch();

    await press(/: Duinrand$/);
    await press('De Branding', 'radio');
    await press('Save');

    expect(services.dialogs.confirmations[0]?.message).toContain(recipientsText);
  });
});
