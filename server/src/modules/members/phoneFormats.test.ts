import { expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { buildCsvFile } from '@dev/testing/factories/importFiles';
import { createAdmin } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();

it.each(['06 - 1234 5678', '06\u00a01234\u00a05678', '\u202a06 12345678\u202c'])(
  'accepts the phone %j in a form and in an import',
  async phone => {
    const as = await createAdmin(await createClub(server));
    const file = buildCsvFile('Name,Email,Phone', `Fleur Smit,fleur@example.org,${phone}`);

    await server.request('createMember', { as, body: { name: 'Daan de Wit', phone } });
    await server.request('importMembers', { as, file });

    const members = await server.db
      .selectFrom('members')
      .select('phone')
      .where(eb => eb.and({ clubId: as.clubId, isAdmin: false }))
      .execute();
    const nationalNumbers = members.map(member => member.phone?.replace(/\D/g, '').slice(-9));
    expect(nationalNumbers).toEqual(['612345678', '612345678']);
  },
);
