import { screen } from '@testing-library/react-native';

import { createFixtureId } from '@dev/fakeServer/fixtures/session';
import { buildPlayerProfile } from '@dev/fakeServer/fixtures/teams';
import { openAdmin } from '@dev/testing/openScreens';
import { press } from '@dev/testing/TestApp';
import type { AuditEntry } from '@stickside/contract';

const entry: AuditEntry = {
  id: '1',
  action: 'emailChanged',
  actorId: createFixtureId(),
  actorName: 'Henk Jansen',
  memberId: createFixtureId(),
  memberName: 'Noor Bakker',
  isImport: false,
  createdAt: '2027-03-02T12:00:00.000Z',
};

async function openLog(items: AuditEntry[]) {
  const app = await openAdmin();
  app.server.respond('listAuditEntries', { items });
  await press(/^Log/);
  return app;
}

it.each<[Partial<AuditEntry>, string, RegExp]>([
  [{}, 'Changed the e-mail address of Noor Bakker', /^By Henk Jansen\s·\s\d\d:\d\d$/],
  [
    { action: 'roleAdded', role: 'coach', teamName: 'MO14-1', isImport: true },
    'Gave Noor Bakker a role: Coach, MO14-1',
    /^By Henk Jansen, in an import/,
  ],
  [
    { action: 'parentLinked', actorName: undefined },
    'Linked a former member as parent of Noor Bakker',
    /^By a former member/,
  ],
  [
    { action: 'memberAnonymized', memberId: entry.actorId, actorName: undefined },
    'Deleted their own account',
    /^By a former member/,
  ],
  [{ action: 'matchesImported', rowCount: 48, isImport: true }, 'Imported matches', /48 rows$/],
])('shows an entry with %j as "%s"', async (overrides, expectedTitle, expectedSubtitle) => {
  await openLog([{ ...entry, ...overrides }]);

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByText(expectedSubtitle)).toBeVisible();
});

it('requests the selected category', async () => {
  const { server } = await openLog([entry]);

  await press('Parents', 'radio');

  expect(server.getRequests('listAuditEntries').at(-1)?.query).toEqual({ category: 'parents' });
});

it("opens an entry's member", async () => {
  const { server } = await openLog([entry]);
  server.respond('getMember', buildPlayerProfile());

  await press(/Noor Bakker/);

  expect(server.getRequests('getMember')).toMatchObject([{ params: { id: entry.memberId } }]);
});

it('has no button for the entry of a deleted member', async () => {
  await openLog([{ ...entry, memberName: undefined }]);

  expect(screen.queryByRole('button', { name: /a former member/ })).toBeNull();
});

it('explains an empty log', async () => {
  await openLog([]);

  expect(screen.getByText('No changes yet')).toBeVisible();
});
