import { describe, expect, it } from 'vitest';

import { createClub } from '@dev/testing/factories/clubs';
import { createGuestDevice } from '@dev/testing/factories/devices';
import { addSession, createAdmin, createMember } from '@dev/testing/factories/members';
import { readTableVersions } from '@dev/testing/guards/requestOutcomes';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

import { deleteExpiredSessions } from './sessions';

const server = setUpTestServer();
const minutesPerDay = 24 * 60;

async function createMemberWithTwoSessions() {
  const member = await createMember(await createClub(server));
  return { member, otherSession: await addSession(member, 'Google Pixel 7') };
}

async function getStatus(as: { token: string }) {
  return (await server.request('getMe', { as })).status;
}

describe('GET /me/sessions', () => {
  it("lists only the member's sessions, the current one first", async () => {
    const { member, otherSession } = await createMemberWithTwoSessions();
    await createMember(member.club);
    await createGuestDevice(member.club, { sessionId: otherSession.id, platform: 'android' });
    server.clock.setTime('2027-03-12T08:00:00Z');
    await getStatus(otherSession);

    const { body } = await server.request('listSessions', { as: member });

    expect(body.items).toMatchObject([
      { isCurrent: true, deviceName: null },
      {
        id: otherSession.id,
        isCurrent: false,
        deviceName: 'Google Pixel 7',
        platform: 'android',
        createdAt: '2027-03-11T12:00:00.000Z',
        lastSeenAt: '2027-03-12T08:00:00.000Z',
      },
    ]);
  });

  it('returns the deviceName of the sign-in', async () => {
    const email = String((await createMember(await createClub(server))).email);
    await server.request('requestCode', { body: { email } });
    const code = server.mailer.getLatestCode(email);
    const session = await server.request('verifyCode', {
      body: { email, code, deviceName: 'iPad' },
    });

    const { body } = await server.request('listSessions', { as: session.body });

    expect(body.items[0]?.deviceName).toBe('iPad');
  });
});

describe('DELETE /me/sessions/:id', () => {
  it('ends only that session', async () => {
    const { member, otherSession } = await createMemberWithTwoSessions();

    await server.request('revokeSession', { as: member, params: { id: otherSession.id } });

    expect([await getStatus(member), await getStatus(otherSession)]).toEqual([200, 401]);
  });

  it("deletes the session's device", async () => {
    const { member, otherSession } = await createMemberWithTwoSessions();
    const token = await createGuestDevice(member.club, { sessionId: otherSession.id });

    await server.request('revokeSession', { as: member, params: { id: otherSession.id } });

    const devices = server.db.selectFrom('devices').select('id').where('token', '=', token);
    expect(await devices.execute()).toEqual([]);
  });
});

describe('POST /members/:id/sign-out', () => {
  async function signOutMember() {
    const { member, otherSession } = await createMemberWithTwoSessions();
    const admin = await createAdmin(member.club);
    await server.request('signOutMember', { as: admin, params: { id: member.id } });
    return { member, otherSession, admin };
  }

  it("ends all of the member's sessions, and no others", async () => {
    const { member, otherSession, admin } = await signOutMember();

    expect(await Promise.all([member, otherSession, admin].map(getStatus))).toEqual([
      401, 401, 200,
    ]);
  });

  it('adds an audit entry', async () => {
    const { member, admin } = await signOutMember();

    const entries = server.db.selectFrom('auditEntries').where('memberId', '=', member.id);
    expect(await entries.select(['action', 'actorId']).execute()).toEqual([
      { action: 'memberSignedOut', actorId: admin.id },
    ]);
  });
});

describe('an idle session', () => {
  /** Uses the session of `member` on day 179, and leaves `otherSession` idle until day 180. */
  async function expireOtherSession() {
    const sessions = await createMemberWithTwoSessions();
    server.clock.advanceMinutes(179 * minutesPerDay);
    await getStatus(sessions.member);
    server.clock.advanceMinutes(minutesPerDay);
    return sessions;
  }

  it('ends 180 days after its latest use', async () => {
    const { member, otherSession } = await expireOtherSession();

    expect([await getStatus(member), await getStatus(otherSession)]).toEqual([200, 401]);
  });

  it('is not listed after it has expired', async () => {
    const { member } = await expireOtherSession();

    const { body } = await server.request('listSessions', { as: member });

    expect(body.items).toMatchObject([{ isCurrent: true }]);
  });

  it('is deleted by deleteExpiredSessions', async () => {
    const { member } = await expireOtherSession();

    await deleteExpiredSessions({ db: server.db, now: server.clock.now() });

    const sessions = server.db.selectFrom('sessions').where('memberId', '=', member.id);
    expect(await sessions.select('deviceName').execute()).toEqual([{ deviceName: null }]);
  });

  it('is not written within an hour of its renewal', async () => {
    const { member } = await createMemberWithTwoSessions();
    server.clock.advanceMinutes(60);
    await getStatus(member);
    server.clock.advanceMinutes(59);
    const tableVersions = await readTableVersions(server.db);

    await getStatus(member);

    expect(await readTableVersions(server.db)).toEqual(tableVersions);
  });
});
