import type { CurrentMember } from '@stickside/contract';

import type { MemberCaller } from '../../access/caller';
import type { RouteContext } from '../../http/legacyContext';
import { sendCodeMail } from '../auth/codeMail';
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
  context: RouteContext<'requestEmailChange'>,
): Promise<void> {
  const { email } = context.body;
  const purpose = getCodePurpose(context.caller);
  await enforceHourlyLimit(context, purpose, maxRequestsPerHour);
  const code = await issueEmailCode(context, { email, purpose });
  const language = await getCallerLanguage(context);
  sendCodeMail(context, { email, code, language });
}

export async function confirmEmailChange(
  context: RouteContext<'confirmEmailChange'>,
): Promise<CurrentMember> {
  const { caller, body } = context;
  await redeemEmailCode(context, { ...body, purpose: getCodePurpose(caller) }, ({ db }) =>
    db
      .updateTable('members')
      .set({ email: body.email, isContactSelfEdited: true })
      .where(eb => eb.and({ id: caller.memberId, status: 'active' }))
      .execute(),
  );
  return getCurrentMember(context, caller.memberId);
}
