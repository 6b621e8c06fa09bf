import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createFile } from '@dev/testing/factories/files';
import { createMember, type TestMember } from '@dev/testing/factories/members';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { requireFound } from '../../errors';
import { findSessionCaller } from '../auth/sessions';
import { assertUsableFile } from './assertUsableFile';

const server = setUpTestServer();

async function attachPhoto(member: TestMember, uploader: TestMember) {
  const photo = await createFile(uploader.club, 'memberPhoto', { uploaderId: uploader.id });
  const caller = requireFound(await findSessionCaller(server.db, member.token), 'session');
  return assertUsableFile({ db: server.db, caller }, photo.id, 'memberPhoto');
}

describe('assertUsableFile', () => {
  it("accepts the caller's own upload", async () => {
    const member = await createMember(await createClub(server));

    await expect(attachPhoto(member, member)).resolves.toBeUndefined();
  });

  it("refuses another member's upload", async () => {
    const member = await createMember(await createClub(server));
    const uploader = await createMember(member.club);

    await expect(attachPhoto(member, uploader)).rejects.toMatchObject({ code: 'forbidden' });
  });
});
