import { compareByName, type Language, type PotBalance } from '@stickside/contract';

import type { ChangeContext, ClubContext, MemberContext } from '../../context';
import { assertAllowed } from '../../errors';
import { assertClubMember } from '../directory/memberQueries';
import { enqueueNotifications, type NotificationText } from '../notifications/enqueueNotifications';

const textsByLanguage = {
  en: {
    title: 'Account deleted with a pot balance',
    debt: 'a former member still owes',
    credit: 'a former member has a credit of',
  },
  nl: {
    title: 'Account verwijderd met saldo in de pot',
    debt: 'een oud-lid heeft een schuld van',
    credit: 'een oud-lid heeft een tegoed van',
  },
};

async function listOpenBalances({ db }: ClubContext, memberId: string): Promise<PotBalance[]> {
  const rows = await db
    .selectFrom('potEntries')
    .innerJoin('teams', 'teams.id', 'potEntries.teamId')
    .select(({ fn }) => [
      'teams.id',
      'teams.name',
      fn.sum<number>('balanceChangeCents').as('balanceCents'),
    ])
    .where('memberId', '=', memberId)
    .groupBy('teams.id')
    .execute();
  return rows
    .filter(row => row.balanceCents !== 0)
    .sort(compareByName)
    .map(({ balanceCents, ...team }) => ({ team, balanceCents }));
}

export async function listPotBalances(
  context: MemberContext,
  memberId: string,
): Promise<PotBalance[]> {
  const { caller } = context;
  await assertClubMember(context, memberId);
  assertAllowed(
    caller.isAdmin || caller.memberId === memberId,
    `read the pot balances of member ${memberId}`,
  );
  return listOpenBalances(context, memberId);
}

function buildText(balances: PotBalance[], language: Language): NotificationText {
  const { title, debt, credit } = textsByLanguage[language];
  const euros = new Intl.NumberFormat(language, { style: 'currency', currency: 'EUR' });
  const lines = balances.map(({ team, balanceCents }) => {
    const amountText = euros.format(Math.abs(balanceCents) / 100);
    return `${team.name}: ${balanceCents < 0 ? debt : credit} ${amountText}.`;
  });
  return { title, body: lines.join('\n') };
}

/** Notifies the managers of each pot in which the deleted member `memberId` has a non-zero balance. */
export async function notifyOpenBalances(context: ChangeContext, memberId: string): Promise<void> {
  const balances = await listOpenBalances(context, memberId);
  const subjects = balances.map(balance => ({
    ...balance,
    audience: { teamIds: [balance.team.id], roles: ['manager'] as const },
  }));
  await enqueueNotifications(context, subjects, managedBalances => ({
    kind: 'duty',
    target: { type: 'pot', id: managedBalances[0].team.id },
    texts: { en: buildText(managedBalances, 'en'), nl: buildText(managedBalances, 'nl') },
  }));
}
