import { describe, expect, it } from 'vitest';

import { createAdmin, createParent, linkParent } from '@dev/testing/factories/members';
import { createInvitationScenario } from '@dev/testing/invitationScenario';
import { setUpTestServer } from '@dev/testing/setUpTestServer';

const server = setUpTestServer();
const weekMinutes = 7 * 24 * 60;

describe('an invitation', () => {
  it("is mailed in the club's name, with the store links", async () => {
    const { member, inviteMembers, deliverInvitations } = await createInvitationScenario(server);

    const result = await inviteMembers(member);

    expect(result).toEqual({ invitedCount: 1 });
    expect(await deliverInvitations()).toEqual([
      {
        to: member.email,
        senderName: 'HC Zeewind',
        subject: "HC Zeewind invites you to the club's app",
        text: expect.stringMatching(/^Hello Noor Bakker,.*app-store.*play-store/s),
      },
    ]);
  });

  it("is in the member's language", async () => {
    const { createInvitee, inviteMembers, deliverInvitations } =
      await createInvitationScenario(server);

    await inviteMembers(await createInvitee({ language: 'nl' }));

    expect(await deliverInvitations()).toMatchObject([
      { subject: 'HC Zeewind nodigt je uit voor de clubapp' },
    ]);
  });

  it('goes to the parent of a child without an address', async () => {
    const { member, createInvitee, inviteMembers, deliverInvitations } =
      await createInvitationScenario(server);
    const child = await createInvitee({ email: null });
    await linkParent(member, child);

    await inviteMembers(child);

    expect(await deliverInvitations()).toMatchObject([{ to: member.email }]);
  });

  it('is one mail for members who share an address', async () => {
    const { member, createInvitee, inviteMembers, deliverInvitations } =
      await createInvitationScenario(server);

    await inviteMembers(member, await createInvitee({ name: 'Anouk Bakker', email: member.email }));

    expect(await deliverInvitations()).toMatchObject([
      { text: expect.stringContaining('Hello Anouk Bakker and Noor Bakker,') },
    ]);
  });

  it.each([
    { hasSignedIn: true },
    { email: null },
    { status: 'deactivated' },
    { status: 'deleted' },
  ] as const)('is skipped for a member with %j', async overrides => {
    const { createInvitee, inviteMembers } = await createInvitationScenario(server);

    expect(await inviteMembers(await createInvitee(overrides))).toEqual({ invitedCount: 0 });
  });

  it('is skipped for a child whose parent has signed in', async () => {
    const { member, inviteMembers } = await createInvitationScenario(server);
    await createParent(member);

    expect(await inviteMembers(member)).toEqual({ invitedCount: 0 });
  });

  it('is deleted with its account', async () => {
    const { admin, member, inviteMembers } = await createInvitationScenario(server);
    await inviteMembers(member);

    await server.request('anonymizeMember', { as: admin, params: { id: member.id } });

    expect(await server.db.selectFrom('invitations').selectAll().execute()).toEqual([]);
  });
});

describe('inviteAllMembers', () => {
  it("invites 3,000 members, and none of another club's", async () => {
    await createInvitationScenario(server);
    const { admin } = await createInvitationScenario(server);
    const rows = Array.from({ length: 2999 }, (_, index) => ({
      clubId: admin.clubId,
      name: `Member ${index}`,
      email: `${index}@example.org`,
    }));
    await server.db.insertInto('members').values(rows).execute();

    const { body } = await server.request('inviteAllMembers', { as: admin });

    expect(body).toEqual({ invitedCount: 3000 });
  });

  it('invites a member once for two concurrent admins', async () => {
    const { admin, deliverInvitations } = await createInvitationScenario(server);
    const admins = [admin, await createAdmin(admin.club)];

    const responses = await Promise.all(
      admins.map(as => server.request('inviteAllMembers', { as })),
    );

    expect(responses.map(({ body }) => body.invitedCount).sort()).toEqual([0, 1]);
    expect(await deliverInvitations()).toHaveLength(1);
  });
});

describe('the weekly limit', () => {
  async function createMailedScenario() {
    const scenario = await createInvitationScenario(server);
    await scenario.inviteMembers(scenario.member);
    await scenario.deliverInvitations();
    return scenario;
  }

  it.each([
    [0, 1],
    [weekMinutes - 1, 1],
    [weekMinutes, 2],
  ])('gives a repeat after %i minutes a total of %i mails', async (minuteCount, expectedCount) => {
    const { member, inviteMembers, deliverInvitations } = await createMailedScenario();
    server.clock.advanceMinutes(minuteCount);

    await inviteMembers(member);

    expect(await deliverInvitations()).toHaveLength(expectedCount);
  });

  it('postpones the mail of a second member with the same address', async () => {
    const { member, createInvitee, inviteMembers, deliverInvitations } =
      await createMailedScenario();

    await inviteMembers(await createInvitee({ email: member.email }));

    expect(await deliverInvitations()).toHaveLength(1);
    server.clock.advanceMinutes(weekMinutes);
    expect(await deliverInvitations()).toHaveLength(2);
  });

  it('does not reveal that a hidden address equals an invited one', async () => {
    const { member, createInvitee, inviteMembers, getAppStatus } = await createMailedScenario();

    const hiddenMember = await createInvitee({ email: member.email, contactHidden: true });

    expect(await getAppStatus(hiddenMember)).toEqual(await getAppStatus(await createInvitee()));
    expect(await inviteMembers(hiddenMember)).toEqual({ invitedCount: 1 });
  });

  it('does not delay the invitation to a corrected address', async () => {
    const { admin, member, inviteMembers, deliverInvitations } = await createMailedScenario();
    const body = { email: 'corrected@example.org' };
    await server.request('updateMember', { as: admin, params: { id: member.id }, body });

    await inviteMembers(member);

    expect(await deliverInvitations()).toMatchObject([{ to: member.email }, { to: body.email }]);
  });
});

describe('the audit log', () => {
  it('has one entry for each request that invites anyone', async () => {
    const { admin, member, createInvitee, inviteMembers } = await createInvitationScenario(server);
    await inviteMembers(member);
    await inviteMembers(member);
    await inviteMembers(member, await createInvitee(), await createInvitee());

    const { body } = await server.request('listAuditEntries', { as: admin });

    expect(body.items).toMatchObject([
      { action: 'membersInvited', actorId: admin.id, rowCount: 2 },
      { action: 'memberInvited', actorId: admin.id, memberId: member.id },
    ]);
  });
});
