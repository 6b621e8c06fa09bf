import { act, screen } from '@testing-library/react-native';

import { getLocalInstant } from '@dev/fakeServer/fixtures/activities';
import { adminOverviewFixture } from '@dev/fakeServer/fixtures/admin';
import {
  buildImportColumn,
  buildImportResult,
  importFileFixture as file,
} from '@dev/fakeServer/fixtures/imports';
import { clubFixture } from '@dev/fakeServer/fixtures/session';
import { pouleFixture } from '@dev/fakeServer/fixtures/teams';
import { openImport, previewMembers } from '@dev/testing/openImport';
import { openAdmin } from '@dev/testing/openScreens';
import { press, setSwitch } from '@dev/testing/TestApp';

const missingRoleResult = buildImportResult({
  missingRoleCount: 1,
  missingRoles: [{ memberName: 'Thijs Vos', teamName: 'Heren 2', role: 'captain' }],
});
const invalidRowResult = buildImportResult({
  errorCount: 1,
  fileErrors: [{ rowNumber: 14, column: '', code: 'malformedRow' }],
});

describe('the preview', () => {
  it('is requested with `dryRun`', async () => {
    const { server } = await previewMembers();

    expect(server.getRequests('importMembers')).toMatchObject([{ query: { dryRun: true }, file }]);
  });

  it('returns to the start when its upload is cancelled', async () => {
    const { server } = await openImport();
    server.hang('importMembers');
    await press('Choose a file');

    await press('Cancel upload');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  });

  it('names the members whose hidden phone number is erased', async () => {
    await previewMembers(buildImportResult({ erasedPhoneCount: 1, erasedPhoneNames: ['Mila'] }));

    expect(screen.getByText('A new address erases their hidden phone number')).toBeVisible();
    expect(screen.getByText('Mila')).toBeVisible();
  });

  it('shows the counts, the new teams and the ignored columns', async () => {
    await previewMembers(
      buildImportResult({
        createdCount: 150,
        createdSamples: [{ rowNumber: 2, title: 'Mila Dekker', changedFields: [] }],
        unchangedCount: 7,
        newTeamCount: 2,
        newTeamNames: ['MO12-1', 'MO12-2'],
        columns: [buildImportColumn({ header: 'Geboortedatum' })],
      }),
    );

    expect(screen.getByLabelText('Unchanged: 7')).toBeVisible();
    for (const text of [
      'first 1 of 150',
      'Mila Dekker',
      'MO12-1, MO12-2',
      /1 ignored: Geboortedatum/,
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('shows the previous and the new start of a rescheduled match in full', async () => {
    const sample = {
      rowNumber: 2,
      title: 'Duinrand H2 – Kievit H3',
      changedFields: [],
      startsAt: getLocalInstant('2027-04-03T12:45'),
      isTimeKnown: true,
      previousStartsAt: getLocalInstant('2027-03-14T00:00'),
      wasTimeKnown: false,
    };
    await openImport(
      /^Import matches/,
      buildImportResult({ updatedCount: 1, updatedSamples: [sample] }),
    );

    await press('Choose a file');

    expect(
      screen.getByText(
        'Saturday 3 April 2027 · 12:45 Was: Sunday 14 March 2027 · Time to be announced',
      ),
    ).toBeVisible();
  });

  it.each([
    {
      change: {
        field: 'location',
        oldValues: [{ text: 'Pitch 1' }],
        newValues: [{ text: 'Pitch 2' }],
      },
      expectedText: 'Location: Pitch 1 → Pitch 2',
    },
    {
      change: { field: 'roles', oldValues: [], newValues: [{ text: 'Heren 2', role: 'coach' }] },
      expectedText: 'Roles: none → Coach in Heren 2',
    },
    {
      change: {
        field: 'status',
        oldValues: [{ text: 'scheduled' }],
        newValues: [{ text: 'cancelled' }],
      },
      expectedText: 'Status: Planned → Cancelled',
    },
    {
      change: { field: 'contactDetails', newValues: [{ text: 'mila@example.org' }] },
      expectedText: 'Contact details: mila@example.org',
    },
  ])('shows the values of a change to `$change.field`', async ({ change, expectedText }) => {
    const sample = {
      rowNumber: 2,
      title: 'A row',
      changedFields: [change.field],
      changes: [change],
    };

    await previewMembers(buildImportResult({ updatedCount: 1, updatedSamples: [sample] }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it.each([
    [
      'accessGrants',
      { parentName: 'Karin', parentEmail: 'k@example.org', isNewMember: true, childName: 'Mila' },
      'Gets access to Mila New member · k@example.org',
    ],
    [
      'endedRoles',
      { memberName: 'Thijs', teamName: 'Heren 2', role: 'player' },
      'Player in Heren 2',
    ],
    [
      'retainedEdits',
      { rowNumber: 2, title: 'H2 – H3', field: 'referees' },
      'Referees: as changed in the app',
    ],
    ['addedAddresses', { locationName: 'De Schelp', address: 'Zeeweg 1' }, 'Zeeweg 1'],
    [
      'skippedRows',
      { rowNumber: 2, text: 'H9 – H3', reason: 'archivedTeam' },
      'The team is archived',
    ],
  ])('lists `%s`', async (key, entry, expectedText) => {
    await previewMembers(buildImportResult({ [key]: [entry] }));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('lists errors by row number', async () => {
    await previewMembers(invalidRowResult);

    expect(screen.getByText('Row 14')).toBeVisible();
    expect(screen.getByText(/^A quotation mark/)).toBeVisible();
  });

  it('has no Import button when `errorCount` is above 0', async () => {
    await previewMembers(invalidRowResult);

    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('is kept when the picker is cancelled', async () => {
    const { services } = await previewMembers();
    services.filePicker.pickedFile = null;

    await press('Choose another file');

    expect(screen.getByText('club.csv')).toBeVisible();
  });

  it('rejects a file above the size limit without uploading it', async () => {
    const { server, services } = await openImport();
    services.filePicker.pickedFile = { ...file, sizeBytes: 6_000_000 };

    await press('Choose a file');

    expect(screen.getByText(/The limit is 5 MB/)).toBeVisible();
    expect(server.getRequests('importMembers')).toEqual([]);
  });

  it("includes the club's name in an `unknownTeam` error", async () => {
    const error = { rowNumber: 2, column: '', code: 'unknownTeam' as const };
    await openImport(/^Import matches/, buildImportResult({ errorCount: 1, fileErrors: [error] }));

    await press('Choose a file');

    expect(screen.getByText(new RegExp(`belongs to ${clubFixture.name}`))).toBeVisible();
  });

  it('can be retried after reconnecting', async () => {
    const { services } = await openImport();
    act(() => services.network.setConnected(false));
    await press('Choose a file');
    act(() => services.network.setConnected(true));

    await press('Retry');

    expect(screen.getByText('club.csv')).toBeVisible();
  });

  it("shows the positions in a poule's new table instead of row numbers", async () => {
    const { server, services } = await openAdmin();
    services.filePicker.pickedFile = file;
    server.respond('listPoules', { items: [{ ...pouleFixture, teams: [], rowCount: 0 }] });
    server.respond('getPouleStandings', { poule: pouleFixture, teams: [], items: [] });
    server.respond(
      'importPoule',
      buildImportResult({
        createdCount: 1,
        createdSamples: [
          { rowNumber: 2, title: 'Kievit D1', changedFields: [], position: 1, points: 22 },
        ],
      }),
    );
    await press('Poules and standings');
    await press(/^1st class/);
    await press('Import');

    await press('Choose a file');

    expect(screen.getByText('Position 1 · 22 points')).toBeVisible();
    expect(screen.queryByText('Row 2')).toBeNull();
  });
});

describe('confirming an import', () => {
  it('saves the file and keeps the missing roles by default', async () => {
    const { server } = await previewMembers(missingRoleResult);

    await press('Import');

    expect(server.getRequests('importMembers')[1]?.query).toEqual({});
    expect(screen.getByText('The import is complete')).toBeVisible();
  });

  it('previews and saves with `endMissingRoles` when its switch is on', async () => {
    const { server } = await previewMembers(missingRoleResult);

    await setSwitch('End 1 role that is not in the file', true);
    await press('Import');

    expect(server.getRequests('importMembers').map(request => request.query)).toEqual([
      { dryRun: true },
      { dryRun: true, endMissingRoles: true },
      { endMissingRoles: true },
    ]);
  });

  it('resets `endsMissingRoles` when another file is picked', async () => {
    await previewMembers(missingRoleResult);
    await setSwitch(/^End 1 role/, true);

    await press('Choose another file');

    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('saves no matches when the confirmation is declined', async () => {
    const { server, services } = await openImport(/^Import matches/);
    services.dialogs.isConfirmed = false;
    await press('Choose a file');

    await press('Import');

    expect(server.getRequests('importMatches')).toMatchObject([{ query: { dryRun: true } }]);
  });

  it.each(['Import members', 'Import matches'])(
    'refetches the setup steps after "%s"',
    async stepName => {
      const { server } = await openImport(new RegExp(`^${stepName}`));
      await press('Choose a file');
      server.respond('getAdminOverview', { ...adminOverviewFixture, remainingSteps: ['news'] });

      await press('Import');
      await press('Done');

      expect(await screen.findByText('8 of 9 done')).toBeVisible();
    },
  );

  it('shows the progress', async () => {
    const { server } = await previewMembers();
    server.hang('importMembers');

    await press('Import');

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  it('returns to the preview when saving fails', async () => {
    const { server } = await previewMembers();
    server.fail('importMembers', 'internal');

    await press('Import');

    expect(screen.getByRole('alert')).toHaveTextContent(/Something went wrong/);
    expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
  });

  it('repeats `importId` after a response with an unknown outcome', async () => {
    const { server } = await previewMembers();
    server.fail('importMembers', 'unavailable');
    await press('Import');

    await press('Import');

    const [, request, retry] = server.getRequests('importMembers');
    expect(request?.fields.importId).toEqual(expect.any(String));
    expect(retry?.fields).toEqual(request?.fields);
    expect(screen.getByText(/nothing is saved twice/)).toBeVisible();
  });

  it('allows no change of the request while its outcome is unknown', async () => {
    const { server } = await previewMembers({
      ...missingRoleResult,
      columns: [buildImportColumn()],
    });
    server.fail('importMembers', 'unavailable');

    await press('Import');

    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.queryByText('Columns')).toBeNull();
  });

  it("shows the preview's counts as saved after `importAlreadySaved`", async () => {
    const { server } = await previewMembers(buildImportResult({ createdCount: 3 }));
    server.fail('importMembers', 'importAlreadySaved');

    await press('Import');

    expect(screen.getByText('The import is complete')).toBeVisible();
    expect(screen.getByLabelText('New: 3')).toBeVisible();
  });

  it('repeats the dry run after an `importHasErrors` response', async () => {
    const { server } = await previewMembers();
    server.fail('importMembers', 'importHasErrors');

    await press('Import');

    expect(server.getRequests('importMembers')[2]?.query).toEqual({ dryRun: true });
  });
});
