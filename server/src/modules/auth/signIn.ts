import type { RouteOutput, SignInCodeRequest, SignInCredentials } from '@stickside/contract';

import type { PublicContext } from '../../context';
import type { Database, Transaction } from '../../db/database';
import { ApplicationError } from '../../errors';
import { getClub } from '../directory/clubQueries';
import { getCurrentMember } from '../directory/currentMember';
import { sendCodeMail, type MailServices } from './codeMail';
import { issueEmailCode, redeemEmailCode } from './emailCodes';
import { createSession } from './sessions';

const purpose = 'sign-in';

function selectCandidates(db: Database, email: string) {
  return db
    .selectFrom('members')
    .innerJoin('clubs', 'clubs.id', 'members.clubId')
    .select(['members.id', 'members.name', 'clubId', 'language', 'clubs.name as clubName'])
    .where('email', '=', email)
    .where('status', '=', 'active')
    .orderBy('members.name');
}

/** Returns the active member with `email`. `memberId` is required when several members share it. */
async function resolveCandidate(db: Database, { email, memberId }: SignInCredentials) {
  const candidates = await selectCandidates(db, email).execute();
  const [candidate, ...otherCandidates] = candidates.filter(
    ({ id }) => !memberId || id === memberId,
  );
  if (!candidate) {
    throw new ApplicationError(
      'forbidden',
      `No active member matches email and memberId=${String(memberId)}`,
    );
  }
  if (otherCandidates.length > 0) {
    const message = `memberId is required, because ${candidates.length} members share email`;
    throw new ApplicationError('memberChoiceRequired', message, {
      members: candidates.map(({ id, name, clubName }) => ({ id, name, clubName })),
    });
  }
  return candidate;
}

export async function requestSignInCode(
  context: PublicContext,
  { email, language }: SignInCodeRequest,
  services: MailServices,
): Promise<void> {
  // An unknown `email` also gets a code, unsent, so that verification does not reveal it as unknown.
  const issuedCode = await issueEmailCode(context, { email, purpose });
  const member = await selectCandidates(context.db, email).executeTakeFirst();
  const recipient = member && { email, language: language ?? member.language };
  sendCodeMail(context, services, issuedCode, recipient);
}

async function signInMember(
  context: PublicContext<Transaction>,
  credentials: SignInCredentials,
): Promise<RouteOutput<'verifyCode'>> {
  const { db, now } = context;
  const { language } = credentials;
  const { id, clubId } = await resolveCandidate(db, credentials);
  if (language) await db.updateTable('members').set({ language }).where('id', '=', id).execute();
  return {
    token: await createSession(db, id, now),
    member: await getCurrentMember(context, id),
    club: await getClub(db, clubId),
  };
}

/** Exchanges `credentials.code` for a new session. */
export function verifySignInCode(
  context: PublicContext,
  credentials: SignInCredentials,
): Promise<RouteOutput<'verifyCode'>> {
  const { email, code } = credentials;
  return redeemEmailCode(context, { email, purpose, code }, transaction =>
    signInMember(transaction, credentials),
  );
}
