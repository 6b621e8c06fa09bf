import { expect, it } from 'vitest';

import { createMember } from '@dev/testing/factories/members';
import { setUpMatchImport } from '@dev/testing/setUpMatchImport';

const { server, state, importLines, listMatches } = setUpMatchImport();

function importReferees(names: string) {
  return importLines(
    'Date,Time,Home team,Away team,Referees',
    `20-3-2027,10:00,MO14-1,Kievit,${names}`,
  );
}

/** Imports a match with `importedNames`. In the app Bram then declines it, and Eva accepts it. */
async function setUpResponses(importedNames: string) {
  const bram = await createMember(state.team.club, { name: 'Bram Kok' });
  const eva = await createMember(state.team.club, { name: 'Eva Smit' });
  await importReferees(importedNames);
  const id = (await listMatches())[0]?.id ?? '';
  const body = { refereeMemberIds: [bram.id, eva.id] };
  await server.request('updateMatch', { as: state.admin, params: { id }, body });
  await server.request('declineRefereeing', { as: bram, params: { id, memberId: bram.id } });
  await server.request('acceptRefereeing', { as: eva, params: { id, memberId: eva.id } });
}

it.each([
  ['Bram Kok & Eva Smit', 'Bram Kok & Eva Smit'],
  ['Bram Kok & Eva Smit', 'Eva Smit & J. Visser'],
  ['Bram Kok & J. Visser', 'J. Visser'],
  ['', 'Bram Kok & Eva Smit'],
])('keeps a decline and an acceptance when "%s" is followed by "%s"', async (first, second) => {
  await setUpResponses(first);

  await importReferees(second);

  expect(await listMatches()).toMatchObject([
    { assignments: [{ name: 'Eva Smit', state: 'accepted' }] },
  ]);
});
