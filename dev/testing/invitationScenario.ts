import type { Mail } from '@server/dependencies';
import type { AppStatus, InvitationResult } from '@stickside/contract';

import { createClub } from './factories/clubs';
import { createAdmin, createMember, type TestMember } from './factories/members';
import type { TestServer } from './TestServer';

interface InvitationScenario {
  admin: TestMember;
  /** Has an address, and has never signed in. */
  member: TestMember;
  createInvitee: (overrides?: Parameters<typeof createMember>[1]) => Promise<TestMember>;
  inviteMembers: (...members: TestMember[]) => Promise<InvitationResult>;
  getAppStatus: (member: TestMember) => Promise<AppStatus | undefined>;
  /** Runs the pending jobs, and returns the invitations sent since the test began. */
  deliverInvitations: () => Promise<Mail[]>;
}

/** Also empties the invitation queue and its limits, which all clubs share. */
export async function createInvitationScenario(server: TestServer): Promise<InvitationScenario> {
  await server.db.deleteFrom('invitations').execute();
  await server.db.deleteFrom('rateLimits').execute();
  const club = await createClub(server, { name: 'HC Zeewind' });
  const admin = await createAdmin(club);
  const createInvitee: InvitationScenario['createInvitee'] = overrides =>
    createMember(club, { hasSignedIn: false, ...overrides });
  return {
    admin,
    member: await createInvitee(),
    createInvitee,
    async inviteMembers(...members) {
      const body = { memberIds: members.map(({ id }) => id) };
      return (await server.request('inviteMembers', { as: admin, body })).body;
    },
    async getAppStatus({ id }) {
      return (await server.request('getMember', { as: admin, params: { id } })).body.appStatus;
    },
    async deliverInvitations() {
      await server.deliverNotifications();
      return server.mailer.sentMail.filter(mail => mail.senderName !== undefined);
    },
  };
}
