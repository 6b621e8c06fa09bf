import type { CurrentMember, EmailConfirmation } from '@stickside/contract';

import { getFamilyMemberIds, type MemberCaller } from '../../access/caller';
import type { MemberContext } from '../../context';
import type { Transaction } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import { ApplicationError, requireFound } from '../../errors';
import { sendCodeMail, type MailServices } from '../auth/codeMail';
import { issueEmailCodes, redeemEmailCode } from '../auth/emailCodes';
import { enforceHourlyLimit } from '../auth/rateLimits';
import { canMoveEmail, getCurrentMember } from '../directory/currentMember';
import { getCallerLanguage } from '../directory/memberQueries';
import { saveContactChanges } from '../members/contactChanges';

const maxRequestsPerHour = 10;

/** The purpose binds a code to the member who requested it. */
function getCodePurpose({ memberId }: MemberCaller): string {
  return `email-change:${memberId}`;
}

export async function requestEmailChange(
  context: MemberContext,
  { email, network }: { email: string; network: string },
  services: MailServices,
): Promise<void> {
  const { caller } = context;
  const purpose = getCodePurpose(caller);
  await enforceHourlyLimit(context, purpose, maxRequestsPerHour);
  const issuedCodes = await issueEmailCodes(context, { email, purpose, network }, [
    caller.memberId,
  ]);
  const limits = [...issuedCodes.limits, { key: purpose, maxPerHour: maxRequestsPerHour }];
  const language = await getCallerLanguage(context);
  sendCodeMail(context, services, { ...issuedCodes, limits }, { email, language });
}

async function changeEmail(
  context: MemberContext<Transaction>,
  { email, moveChildren }: EmailConfirmation,
): Promise<void> {
  const { db, caller } = context;
  const family = await db
    .selectFrom('members')
    .select(['id', 'email', 'isAdmin'])
    .where('id', '=', matchAnyId(getFamilyMemberIds(caller)))
    .where('status', '=', 'active')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const member = requireFound(
    family.find(({ id }) => id === caller.memberId),
    `member ${caller.memberId}`,
  );
  const movedMembers = family.filter(
    familyMember => familyMember === member || (moveChildren && canMoveEmail(member, familyMember)),
  );
  await db
    .updateTable('members')
    .set({ isContactSelfEdited: true })
    .where('id', '=', matchAnyId(movedMembers.map(({ id }) => id)))
    .execute();
  const changes = movedMembers.map(({ id }) => ({ memberId: id, email }));
  await saveContactChanges(context, changes, { isVerified: true });
}

/** Succeeds without a change when the caller already has `email`, as in a retry after a lost response. */
export async function confirmEmailChange(
  context: MemberContext,
  confirmation: EmailConfirmation & { network: string },
): Promise<CurrentMember> {
  const { caller } = context;
  const { email, code, network } = confirmation;
  const purpose = getCodePurpose(caller);
  try {
    await redeemEmailCode(context, { email, purpose, network, code }, ({ db }) =>
      changeEmail({ ...context, db }, confirmation),
    );
  } catch (error) {
    if (!(error instanceof ApplicationError)) throw error;
    // Read after the attempt, which has waited for an original request that was still running.
    const member = await getCurrentMember(context, caller.memberId);
    if (member.email !== email) throw error;
  }
  return getCurrentMember(context, caller.memberId);
}
