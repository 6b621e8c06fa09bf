import { expect, it } from 'vitest';

import { deliverTitles } from '@dev/testing/deliverTitles';
import { createClub } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { buildCsvFile } from '@dev/testing/factories/importFiles';
import { createAdmin, createMember, reloadMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const phone = '+31612345678';
const addressFile = buildCsvFile('Member number,Name,Email', '7,Noor Bakker,new@example.org');

async function createActors(contactHidden: boolean) {
  const club = await createClub(server);
  const member = await createMember(club, { memberNumber: '7', phone, contactHidden });
  return { member, as: await createAdmin(club) };
}

it.each([
  [true, ['Noor Bakker']],
  [false, []],
])(
  'previews a new address with contactHidden=%s as erasedPhoneNames=%j',
  async (contactHidden, expectedNames) => {
    const { as } = await createActors(contactHidden);

    const { body } = await server.request('importMembers', {
      as,
      file: addressFile,
      query: { dryRun: 'true' },
    });

    expect(body.erasedPhoneNames).toEqual(expectedNames);
  },
);

it.each([
  [true, null],
  [false, phone],
])(
  'saves a new address with contactHidden=%s and leaves phone=%s',
  async (contactHidden, expectedPhone) => {
    const { as, member } = await createActors(contactHidden);

    await server.request('importMembers', { as, file: addressFile });

    expect(await reloadMember(member)).toMatchObject({
      email: 'new@example.org',
      phone: expectedPhone,
    });
  },
);

it('notifies a member once of two imported parents', async () => {
  const { as, member } = await createActors(false);
  const token = await createDevice(member);
  const file = buildCsvFile(
    'Member number,Name,Parent name,Parent email,Parent 2 name,Parent 2 email',
    '7,Noor Bakker,Anouk Bakker,anouk@example.org,Joost Bakker,joost@example.org',
  );

  await server.request('importMembers', { as, file });

  expect(await deliverTitles(server, [token])).toEqual([['Parents linked']]);
});
