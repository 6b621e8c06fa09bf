import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createInvitationScenario } from '@dev/testing/invitationScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer({ logLevel: 'silent', invitations: { mailsPerMinute: 2 } });

function spyOnSendMail() {
  const spy = vi.spyOn(server.mailer, 'sendMail');
  onTestFinished(() => spy.mockRestore());
  return spy;
}

describe('a backlog of five invitations', () => {
  async function createBacklog() {
    const scenario = await createInvitationScenario(server);
    await Promise.all([1, 2, 3, 4].map(() => scenario.createInvitee()));
    await server.request('inviteAllMembers', { as: scenario.admin });
    return scenario;
  }

  it('is sent at mailsPerMinute', async () => {
    const { deliverInvitations } = await createBacklog();

    const sentCounts = [];
    for (const minuteCount of [0, 0, 1, 1]) {
      server.clock.advanceMinutes(minuteCount);
      sentCounts.push((await deliverInvitations()).length);
    }

    expect(sentCounts).toEqual([2, 2, 4, 5]);
  });

  it('does not delay a later single invitation', async () => {
    const { createInvitee, inviteMembers, deliverInvitations } = await createBacklog();
    await deliverInvitations();
    server.clock.advanceMinutes(1);
    const laterMember = await createInvitee();

    await inviteMembers(laterMember);

    expect((await deliverInvitations())[2]?.to).toBe(laterMember.email);
  });

  it('does not delay a sign-in code while its first mail is pending', async () => {
    const { admin, deliverInvitations } = await createBacklog();
    spyOnSendMail().mockImplementationOnce(async () => {
      await server.request('requestCode', { body: { email: String(admin.email) } });
    });

    await deliverInvitations();

    expect(server.mailer.sentMail[0]?.to).toBe(admin.email);
  });
});

describe('a queued invitation', () => {
  async function createQueuedScenario() {
    const scenario = await createInvitationScenario(server);
    await scenario.inviteMembers(scenario.member);
    return { ...scenario, request: { as: scenario.admin, params: { id: scenario.member.id } } };
  }

  it.each(['deactivateMember', 'anonymizeMember', 'deleteMember'] as const)(
    'is not sent after %s',
    async routeName => {
      const { request, deliverInvitations } = await createQueuedScenario();

      await server.request(routeName, request);

      expect(await deliverInvitations()).toEqual([]);
    },
  );

  it('is sent to neither address after a change of address', async () => {
    const { request, deliverInvitations } = await createQueuedScenario();

    await server.request('updateMember', { ...request, body: { email: 'new@example.org' } });

    expect(await deliverInvitations()).toEqual([]);
  });

  it('is not sent after its member has signed in', async () => {
    const { member, deliverInvitations } = await createQueuedScenario();
    const email = String(member.email);
    await server.request('requestCode', { body: { email } });

    await server.request('verifyCode', {
      body: { email, code: server.mailer.getLatestCode(email) },
    });

    expect(await deliverInvitations()).toEqual([]);
  });

  it('is retried 10 minutes after a temporary failure', async () => {
    const { deliverInvitations } = await createQueuedScenario();
    spyOnSendMail().mockRejectedValueOnce({ command: 'RCPT TO', responseCode: 451 });
    expect(await deliverInvitations()).toEqual([]);

    server.clock.advanceMinutes(10);

    expect(await deliverInvitations()).toHaveLength(1);
  });

  it.each([
    { responseCode: 550, minuteCount: 0 },
    { responseCode: 451, minuteCount: 24 * 60 },
  ])(
    'is discarded on reply $responseCode after $minuteCount minutes',
    async ({ responseCode, minuteCount }) => {
      const { member, getAppStatus, deliverInvitations } = await createQueuedScenario();
      spyOnSendMail().mockRejectedValue({ command: 'RCPT TO', responseCode });
      server.clock.advanceMinutes(minuteCount);

      await deliverInvitations();

      expect(await getAppStatus(member)).toEqual({
        isOnApp: false,
        hasEmail: true,
        canInvite: true,
      });
    },
  );
});
