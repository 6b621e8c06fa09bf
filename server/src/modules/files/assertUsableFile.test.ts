import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import { createMember, type TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { authenticateMember } from '../../http/authorizeRequest';
import { assertUsableFile } from './assertUsableFile';

const server = setUpTestServer();

async function attachPhoto(member: TestMember, uploader: TestMember) {
  const photo = await createFile(uploader.club, 'memberPhoto', { uploaderId: uploader.id });
  const headers = { authorization: `Bearer ${member.token}` };
  const context = { db: server.db, now: server.clock.now(), secret: 'secret' };
  const identity = await authenticateMember(context, { headers });
  return assertUsableFile({ ...context, ...identity }, photo.id, 'memberPhoto');
}

describe('assertUsableFile', () => {
  it("accepts the caller's own upload", async () => {
    const member = await createMember(await createClub(server));

    await expect(attachPhoto(member, member)).resolves.toBeUndefined();
  });

  it("rejects another member's upload", async () => {
    const member = await createMember(await createClub(server));
    const uploader = await createMember(member.club);

    await expect(attachPhoto(member, uploader)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
