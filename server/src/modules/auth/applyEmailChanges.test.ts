import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createDevice } from '@dev/testing/factories/devices';
import { createEmailAddress, createMember, type TestMember } from '@dev/testing/factories/members';
import { runAsJob } from '@dev/testing/runAsJob';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import type { ChangeContext } from '../../context';
import { applyEmailChanges } from './applyEmailChanges';

const server = setUpTestServer({ logLevel: 'silent' });

async function setEmail(context: ChangeContext, members: TestMember[], email: string | null) {
  const memberIds = members.map(({ id }) => id);
  await context.db.updateTable('members').set({ email }).where('id', 'in', memberIds).execute();
  const changes = members.map(member => ({ memberId: member.id, previousEmail: member.email }));
  await applyEmailChanges(context, changes);
}

describe('applyEmailChanges', () => {
  it('ends the sessions and deletes their devices', async () => {
    const member = await createMember(await createClub(server));
    const token = await createDevice(member);

    await runAsJob(member.club, context => setEmail(context, [member], null));
    await server.deliverNotifications();

    expect((await server.request('getMe', { as: member })).status).toBe(401);
    const devices = server.db.selectFrom('devices').select('id').where('token', '=', token);
    expect(await devices.execute()).toEqual([]);
  });

  it('sends a shared previous address one mail, without the new address', async () => {
    const parent = await createMember(await createClub(server), { name: 'Anouk' });
    const child = await createMember(parent.club, { name: 'Tijn', email: parent.email });
    const email = createEmailAddress();

    await runAsJob(parent.club, context => setEmail(context, [parent, child], email));
    await server.deliverNotifications();

    expect(server.mailer.sentMail).toMatchObject([{ to: parent.email }]);
    expect(server.mailer.sentMail[0]?.text).toContain('Anouk and Tijn');
    expect(server.mailer.sentMail[0]?.text).not.toContain(email);
  });

  it('ignores an unchanged address', async () => {
    const member = await createMember(await createClub(server));

    await runAsJob(member.club, context => setEmail(context, [member], member.email));
    await server.deliverNotifications();

    expect((await server.request('getMe', { as: member })).status).toBe(200);
    expect(server.mailer.sentMail).toEqual([]);
  });

  it('sends no mail after a rollback', async () => {
    const member = await createMember(await createClub(server));

    const job = runAsJob(member.club, async context => {
      await setEmail(context, [member], null);
      throw new Error('Rollback');
    });

    await expect(job).rejects.toThrow('Rollback');
    await server.deliverNotifications();
    expect(server.mailer.sentMail).toEqual([]);
  });

  it('retries a failed mail', async () => {
    const member = await createMember(await createClub(server));
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    await runAsJob(member.club, context => setEmail(context, [member], null));
    await server.deliverNotifications();

    await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
      server.db,
    );
    await server.deliverNotifications();

    expect(server.mailer.sentMail).toMatchObject([{ to: member.email }]);
  });
});
