import { normalizeIP } from '@fastify/rate-limit';

import type { authRoutes, Language, MemberChoice } from '@stickside/contract';

import type { Database } from '../../db/database';
import { ApplicationError } from '../../errors';
import type {
  PublicContext,
  RouteContext,
  RouteHandlers,
  RouteResult,
} from '../../http/legacyContext';
import { getClub } from '../directory/clubQueries';
import { getCurrentMember } from '../directory/currentMember';
import { sendCodeMail } from './codeMail';
import { issueEmailCode, redeemEmailCode } from './emailCodes';
import { enforceHourlyLimit } from './rateLimits';
import { createSession, deleteSession } from './sessions';

const purpose = 'sign-in';

interface Candidate extends MemberChoice {
  clubId: string;
  language: Language;
}

function enforceIpLimit(context: PublicContext): Promise<void> {
  const { ipAddress, config } = context;
  // An IPv6 client has a whole network of addresses, which count as one.
  const key = `sign-in:${normalizeIP(ipAddress)}`;
  return enforceHourlyLimit(context, key, config.signInRequestsPerHourPerIp);
}

function listCandidates(db: Database, email: string): Promise<Candidate[]> {
  return db
    .selectFrom('members')
    .innerJoin('clubs', 'clubs.id', 'members.clubId')
    .select(['members.id', 'members.name', 'clubId', 'language', 'clubs.name as clubName'])
    .where('email', '=', email)
    .where('status', '=', 'active')
    .orderBy('members.name')
    .execute();
}

function selectCandidate(candidates: Candidate[], memberId: string | undefined): Candidate {
  const [candidate, ...others] = candidates.filter(({ id }) => id === (memberId ?? id));
  if (!candidate) throw new ApplicationError('forbidden', 'No such active member has this address');
  if (others.length > 0) {
    throw new ApplicationError('memberChoiceRequired', 'The address is shared; send memberId', {
      members: candidates.map(({ id, name, clubName }) => ({ id, name, clubName })),
    });
  }
  return candidate;
}

async function signIn(context: RouteContext<'verifyCode'>): Promise<RouteResult<'verifyCode'>> {
  const { db, now, body } = context;
  const { id, clubId } = selectCandidate(await listCandidates(db, body.email), body.memberId);
  if (body.language) {
    await db.updateTable('members').set({ language: body.language }).where('id', '=', id).execute();
  }
  return {
    token: await createSession(db, id, now),
    member: await getCurrentMember(context, id),
    club: await getClub(db, clubId),
  };
}

export const authHandlers: RouteHandlers<typeof authRoutes> = {
  async requestCode(context) {
    const { email, language } = context.body;
    await enforceIpLimit(context);
    // An unknown address also gets a code, unsent, so that /auth/verify treats both alike.
    const code = await issueEmailCode(context, { email, purpose });
    const [member] = await listCandidates(context.db, email);
    if (member) sendCodeMail(context, { email, code, language: language ?? member.language });
  },

  async verifyCode(context) {
    const { email, code } = context.body;
    await enforceIpLimit(context);
    return redeemEmailCode(context, { email, purpose, code }, signIn);
  },

  signOut: ({ db, caller }) => deleteSession(db, caller.sessionId),
};
