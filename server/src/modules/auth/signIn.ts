import type {
  Language,
  RouteOutput,
  SignInCodeRequest,
  SignInCredentials,
} from '@stickside/contract';

import type { PublicContext } from '../../context';
import type { Database, QueryRow, Transaction } from '../../db/database';
import { ApplicationError, assertAllowed } from '../../errors';
import { getClub } from '../directory/clubQueries';
import { getCurrentMember } from '../directory/currentMember';
import { sendCodeMail, type MailServices } from './codeMail';
import { issueEmailCodes, redeemEmailCode } from './emailCodes';
import { createSession } from './sessions';

const purpose = 'sign-in';

const parentLabels: Record<Language, string> = { en: 'parent', nl: 'ouder' };

function selectCandidates(db: Database, email: string) {
  return db
    .selectFrom('members')
    .innerJoin('clubs', 'clubs.id', 'members.clubId')
    .select(['members.id', 'members.name', 'clubId', 'language', 'clubs.name as clubName'])
    .select(eb =>
      eb
        .exists(
          eb.selectFrom('parentLinks').select('childId').whereRef('parentId', '=', 'members.id'),
        )
        .as('isParent'),
    )
    .where('email', '=', email)
    .where('status', '=', 'active')
    .orderBy('members.name');
}

type Candidate = QueryRow<typeof selectCandidates>;

/** Returns the name of `member`, with the details that distinguish it from the other `candidates`. */
function buildCodeLabel(member: Candidate, candidates: Candidate[], language: Language): string {
  const clubMembers = candidates.filter(({ clubId }) => clubId === member.clubId);
  const hasDuplicateName = clubMembers.some(
    ({ id, name }) => id !== member.id && name === member.name,
  );
  const details = [
    ...(clubMembers.length < candidates.length ? [member.clubName] : []),
    ...(hasDuplicateName && member.isParent ? [parentLabels[language]] : []),
  ];
  return details.length > 0 ? `${member.name} (${details.join(', ')})` : member.name;
}

/** Sends `email` one mail, with a code for each active member who has that address. */
export async function requestSignInCode(
  context: PublicContext,
  { email, network, ...request }: SignInCodeRequest & { network: string },
  services: MailServices,
): Promise<void> {
  const candidates = await selectCandidates(context.db, email).execute();
  const memberIds = candidates.map(({ id }) => id);
  const issuedCodes = await issueEmailCodes(context, { email, purpose, network }, memberIds);
  const [firstCandidate] = candidates;
  if (!firstCandidate) {
    sendCodeMail(context, services, issuedCodes, undefined);
    return;
  }
  const language = request.language ?? firstCandidate.language;
  const labels = candidates.map(member => buildCodeLabel(member, candidates, language));
  sendCodeMail(context, services, issuedCodes, { email, language, labels });
}

async function signInMember(
  context: PublicContext<Transaction>,
  codeMemberId: string | null,
  { email, memberId, language, deviceName }: SignInCredentials,
): Promise<RouteOutput<'verifyCode'>> {
  const { db, now } = context;
  // The lock makes a concurrent change of the address wait, so that it revokes the new session.
  const member = await db
    .selectFrom('members')
    .select(['id', 'clubId'])
    .where('id', '=', codeMemberId)
    .where(eb => eb.and({ email, status: 'active' }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!member) {
    throw new ApplicationError('codeExpired', 'code belongs to no active member with this email');
  }
  const { id, clubId } = member;
  if (memberId) assertAllowed(memberId === id, `use code for memberId=${memberId}`);
  await db
    .updateTable('members')
    .set({ language, hasSignedIn: true })
    .where('id', '=', id)
    .execute();
  return {
    token: await createSession(db, id, now, deviceName),
    member: await getCurrentMember(context, id),
    club: await getClub(db, clubId),
  };
}

/** Exchanges `credentials.code` for a new session of the member that it was issued for. */
export function verifySignInCode(
  context: PublicContext,
  credentials: SignInCredentials & { network: string },
): Promise<RouteOutput<'verifyCode'>> {
  const { email, code, network } = credentials;
  return redeemEmailCode(context, { email, purpose, network, code }, (transaction, memberId) =>
    signInMember(transaction, memberId, credentials),
  );
}
