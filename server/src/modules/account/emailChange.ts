import type { CurrentMember, EmailConfirmation } from '@stickside/contract';

import type { MemberCaller } from '../../access/caller';
import type { MemberContext } from '../../context';
import { sendCodeMail, type MailServices } from '../auth/codeMail';
import { issueEmailCode, redeemEmailCode } from '../auth/emailCodes';
import { enforceHourlyLimit } from '../auth/rateLimits';
import { getCurrentMember } from '../directory/currentMember';
import { getCallerLanguage } from '../directory/memberQueries';

const maxRequestsPerHour = 10;

/** The purpose binds a code to the member who requested it. */
function getCodePurpose({ memberId }: MemberCaller): string {
  return `email-change:${memberId}`;
}

export async function requestEmailChange(
  context: MemberContext,
  email: string,
  services: MailServices,
): Promise<void> {
  const purpose = getCodePurpose(context.caller);
  await enforceHourlyLimit(context, purpose, maxRequestsPerHour);
  const issuedCode = await issueEmailCode(context, { email, purpose });
  const limits = [...issuedCode.limits, { key: purpose, maxPerHour: maxRequestsPerHour }];
  const language = await getCallerLanguage(context);
  sendCodeMail(context, services, { ...issuedCode, limits }, { email, language });
}

export async function confirmEmailChange(
  context: MemberContext,
  { email, code }: EmailConfirmation,
): Promise<CurrentMember> {
  const { caller } = context;
  await redeemEmailCode(context, { email, code, purpose: getCodePurpose(caller) }, ({ db }) =>
    db
      .updateTable('members')
      .set({ email, isContactSelfEdited: true })
      .where(eb => eb.and({ id: caller.memberId, status: 'active' }))
      .execute(),
  );
  return getCurrentMember(context, caller.memberId);
}
