import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, getLocalDate } from '@domain/dates';
import { getFirstName, teamRoleSchema, type TeamListItem } from '@stickside/contract';
import { Caption } from '@ui/shared/components';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useSession, useToday } from '@ui/shared/runtime';

/** "Fleur plays, you manage" */
function useRolesText(familyRoles: TeamListItem['familyRoles']): string {
  const { t } = useTranslation();
  const { member } = useSession();
  const phrases = teamRoleSchema.options
    .flatMap(role => familyRoles.filter(familyRole => familyRole.role === role))
    .map(({ memberId, name, role }) => {
      const subject = memberId === member?.id ? 'ownRoles' : 'childRoles';
      return t(`teams.${subject}.${role === 'captain' ? 'player' : role}`, {
        name: getFirstName(name),
      });
    });
  return [...new Set(phrases)].join(', ');
}

/** "match: Sat 10:15" within a week, and otherwise "match: Sat 20 March". */
function useNextMatchText(nextMatch: TeamListItem['nextMatch']): string | undefined {
  const { t } = useTranslation();
  const { formatInlineWeekday, formatDate, formatTime } = useFormatters();
  const today = useToday();
  if (!nextMatch) return undefined;
  const { startsAt, isTimeKnown } = nextMatch;
  const showsTime = isTimeKnown && getLocalDate(startsAt) < addDays(today, 7);
  const timeOrDate = showsTime ? formatTime(startsAt) : formatDate(startsAt);
  return t('teams.nextMatch', { start: `${formatInlineWeekday(startsAt)} ${timeOrDate}` });
}

/** The line under a personal or favourite team. */
export function TeamSummary({ team }: { team: TeamListItem }): ReactNode {
  const summary = joinDetails(useRolesText(team.familyRoles), useNextMatchText(team.nextMatch));
  return (
    <Caption>{summary.replace(/^./, initial => initial.toUpperCase()) || team.category}</Caption>
  );
}
