import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';

import { createFeedUrl } from '@dev/testing/factories/calendarFeeds';
import { createClub } from '@dev/testing/factories/clubs';
import {
  addSession,
  createAdmin,
  createEmailAddress,
  createMember,
  createParent,
} from '@dev/testing/factories/members';
import { MemberImporter } from '@dev/testing/MemberImporter';
import { runAsJob } from '@dev/testing/runAsJob';
import { setUpTestServer } from '@dev/testing/setUpTestServer';
import { startTestServer } from '@dev/testing/TestServer';

import { revokeSessions } from '../auth/revokeSessions';
import { deleteExpiredSessions } from '../auth/sessions';

const server = setUpTestServer();

async function createSubscriber() {
  const club = await createClub(server);
  const member = await createMember(club, { memberNumber: '1001' });
  const admin = await createAdmin(club);
  const adminRequest = { as: admin, params: { id: member.id } };
  return { member, admin, adminRequest, url: await createFeedUrl(server, member) };
}

type SubscriberAction = (
  subscriber: Awaited<ReturnType<typeof createSubscriber>>,
) => Promise<unknown>;

async function getStatus(url: string) {
  return (await fetch(url)).status;
}

describe('/me/calendar-feed', () => {
  it('has a null url before the first POST', async () => {
    const as = await createMember(await createClub(server));

    expect((await server.request('getCalendarFeed', { as })).body).toEqual({ url: null });
  });

  it('returns the same url for a repeated POST', async () => {
    const { member, url } = await createSubscriber();

    expect(await createFeedUrl(server, member)).toBe(url);
  });

  it('returns one url to concurrent POSTs from two sessions', async () => {
    const member = await createMember(await createClub(server));
    const sessions = [member, await addSession(member)];

    const urls = await Promise.all(sessions.map(session => createFeedUrl(server, session)));

    expect(await Promise.all([...new Set(urls)].map(getStatus))).toEqual([200]);
  });

  it('returns the url to another session of the member', async () => {
    const { member, url } = await createSubscriber();

    const { body } = await server.request('getCalendarFeed', { as: await addSession(member) });

    expect(body.url).toBe(url.replace(server.url, ''));
  });

  it('keeps a revoked url invalid after a new POST', async () => {
    const { member, url } = await createSubscriber();
    await server.request('revokeCalendarFeed', { as: member });

    const newUrl = await createFeedUrl(server, member);

    expect([await getStatus(url), await getStatus(newUrl)]).toEqual([404, 200]);
  });

  it('returns 401 for a POST whose session is being revoked', async () => {
    const member = await createMember(await createClub(server));
    const blockedQueries = sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    let response: Promise<{ status: number }> | undefined;

    await runAsJob(member.club, async ({ db }) => {
      await revokeSessions(db, [member.id]);
      response = server.request('createCalendarFeed', { as: member });
      await vi.waitUntil(
        async () => (await blockedQueries.execute(server.db)).rows.length > 0,
        10_000,
      );
    });

    expect((await response)?.status).toBe(401);
  });
});

describe('the feed URL', () => {
  const revokingActions: Record<string, SubscriberAction> = {
    'its revocation': ({ member }) => server.request('revokeCalendarFeed', { as: member }),
    'a sign-out from another phone': async ({ member }) =>
      server.request('revokeSession', { as: member, params: await addSession(member) }),
    'a sign-out by an admin': ({ adminRequest }) => server.request('signOutMember', adminRequest),
    'a sign-out by an admin of a member without sessions': async ({ member, adminRequest }) => {
      await server.request('signOut', { as: member });
      await server.request('signOutMember', adminRequest);
    },
    "the member's own e-mail change": async ({ member }) => {
      const email = createEmailAddress();
      await server.request('requestEmailChange', { as: member, body: { email } });
      const code = server.mailer.getLatestCode(email);
      await server.request('confirmEmailChange', { as: member, body: { email, code } });
    },
    'an e-mail change by an admin': ({ adminRequest }) =>
      server.request('updateMember', { ...adminRequest, body: { email: createEmailAddress() } }),
    'an e-mail change by an import': ({ member, admin }) =>
      new MemberImporter(server, admin).saveFile([
        'Member number,Name,E-mail',
        `1001,${member.name},${createEmailAddress()}`,
      ]),
    'the unlinking of a parent with the same e-mail address': async ({ member, admin }) => {
      const parent = await createParent(member, { email: member.email });
      const params = { parentId: parent.id, childId: member.id };
      await server.request('deleteParentLink', { as: admin, params });
    },
    'a deactivation that is undone': async ({ adminRequest }) => {
      await server.request('deactivateMember', adminRequest);
      await server.request('reactivateMember', adminRequest);
    },
    'anonymization by an admin': ({ adminRequest }) =>
      server.request('anonymizeMember', adminRequest),
    'deletion by an admin': ({ adminRequest }) => server.request('deleteMember', adminRequest),
    'deletion by the member': ({ member }) => server.request('deleteMe', { as: member }),
  };

  const otherActions: Record<string, SubscriberAction> = {
    'a sign-out on the phone itself': ({ member }) => server.request('signOut', { as: member }),
    'the expiry of a session': () =>
      deleteExpiredSessions({ db: server.db, now: new Date('2028-03-11T12:00:00Z') }),
    'the revocation of an unknown session': ({ member }) =>
      server.request('revokeSession', { as: member, params: { id: member.id } }),
    "another member's revocation": ({ admin }) =>
      server.request('revokeCalendarFeed', { as: admin }),
    'an edit that keeps the e-mail address': ({ member, adminRequest }) =>
      server.request('updateMember', {
        ...adminRequest,
        body: { name: 'Noor Smit', email: member.email },
      }),
  };

  it.each(Object.entries(revokingActions))('returns 404 after %s', async (_name, runAction) => {
    const subscriber = await createSubscriber();

    await runAction(subscriber);

    expect(await getStatus(subscriber.url)).toBe(404);
  });

  it.each(Object.entries(otherActions))('returns 200 after %s', async (_name, runAction) => {
    const subscriber = await createSubscriber();

    await runAction(subscriber);

    expect(await getStatus(subscriber.url)).toBe(200);
  });

  it("returns 404 for a feed's id with an invalid signature", async () => {
    const { url } = await createSubscriber();

    expect(await getStatus(`${url.slice(0, -10)}AAAAAAAAAA`)).toBe(404);
  });

  it('returns 404 for a malformed token', async () => {
    expect(await getStatus(`${server.url}/calendar.ics?token=x`)).toBe(404);
  });
});

describe('the log', () => {
  /** Sends one request to a second server that logs at every level. */
  async function captureLog(path: string, { method = 'GET', hasFailure = false } = {}) {
    const writeSpy = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
    try {
      const loggingServer = await startTestServer(server.databaseUrl, { logLevel: 'trace' });
      if (hasFailure)
        vi.spyOn(loggingServer.db, 'executeQuery').mockRejectedValue(new Error('Query failed'));
      const response = await fetch(loggingServer.url + path, { method });
      await response.text();
      await loggingServer.stop();
      return { status: response.status, log: writeSpy.mock.calls.join('') };
    } finally {
      writeSpy.mockRestore();
    }
  }

  it.each([
    [200, '/calendar.ics?token=', {}],
    [500, '/calendar.ics?token=', { hasFailure: true }],
    [404, '/calendar.ics?token=x', {}],
    [404, '/calendar.ics?token=', { method: 'PROPFIND' }],
    [404, '/calendar.ics/?token=', {}],
    [404, '/calendar.ics%3Ftoken%3D', {}],
    [404, '/calendar.ics&token=', {}],
  ])('omits the token for status %i of %s with %j', async (expectedStatus, prefix, options) => {
    const token = String(new URL((await createSubscriber()).url).searchParams.get('token'));

    const { status, log } = await captureLog(prefix + token, options);

    expect(status).toBe(expectedStatus);
    expect(log).toContain('/calendar.ics');
    expect(log).not.toContain(token.slice(-20));
  });
});
