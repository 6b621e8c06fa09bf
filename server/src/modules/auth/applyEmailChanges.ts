import { groupBy, type Language } from '@stickside/contract';

import type { ChangeContext } from '../../context';
import { matchAnyId } from '../../db/expressions';
import type { Mail } from '../../dependencies';
import { addMailJobs } from './mailJobs';
import { revokeSessions } from './revokeSessions';

interface EmailChange {
  memberId: string;
  previousEmail: string | null;
}

/** The mail omits the new address, which can be hidden from the reader of the previous one. */
const templates: Record<Language, (names: string, clubName: string) => Omit<Mail, 'to'>> = {
  en: (names, clubName) => ({
    subject: 'An e-mail address in Stickside has changed',
    text: `This is no longer the e-mail address of ${names} at ${clubName}. Sign-in codes for them no longer come here, and their other phones are signed out. If they had a calendar address, it has stopped working.

Didn't expect this? Then contact your club straight away.`,
  }),
  nl: (names, clubName) => ({
    subject: 'Een e-mailadres in Stickside is gewijzigd',
    text: `Dit is niet meer het e-mailadres van ${names} bij ${clubName}. Inlogcodes daarvoor komen hier niet meer aan, en andere telefoons zijn uitgelogd. Een eventueel agenda-adres werkt niet meer.

Had je dit niet verwacht? Neem dan meteen contact op met je club.`,
  }),
};

/**
 * Ends the sessions, except the caller's, of each member whose stored address differs from
 * `previousEmail`, and queues one mail for each previous address. Every path that replaces or
 * removes an address calls it once, after its own writes.
 */
export async function applyEmailChanges(
  { db, club, caller }: ChangeContext,
  changes: EmailChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const previousEmails = new Map(changes.map(change => [change.memberId, change.previousEmail]));
  const members = await db
    .selectFrom('members')
    .select(['id', 'name', 'email', 'language'])
    .where('id', '=', matchAnyId([...previousEmails.keys()]))
    .orderBy('name')
    .execute();
  const changedMembers = members.filter(({ id, email }) => email !== previousEmails.get(id));
  const memberIds = changedMembers.map(({ id }) => id);
  await revokeSessions(db, memberIds, { keptSessionId: caller?.sessionId });
  const groups = groupBy(changedMembers, ({ id }) => previousEmails.get(id));
  const mails = [...groups].flatMap(([to, group]) => {
    if (!to) return [];
    const { language } = group[0];
    const names = new Intl.ListFormat(language).format(group.map(({ name }) => name));
    return { to, ...templates[language](names, club.name) };
  });
  await addMailJobs(db, mails);
}
