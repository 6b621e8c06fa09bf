import { useTranslation } from 'react-i18next';

import {
  groupTasksByActivity,
  groupTasksByFamily,
  type FamilyDuties,
} from '@domain/duties/seasonDuties';
import { splitFixtureName } from '@domain/matches/fixtureNames';
import { isAwayMatch } from '@domain/matches/matchVenue';
import {
  getTaskTitleKey,
  groupBy,
  isUpcoming,
  type ActivitySummary,
  type Task,
  type TeamTasks,
} from '@stickside/contract';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { useNow, useSession } from '@ui/shared/runtime';

export const dutyGroupings = ['match', 'family'] as const;
export type DutyGrouping = (typeof dutyGroupings)[number];

interface DutyLabels {
  /** "Away at Kievit", or an event's title. */
  getActivityLabel: (activity: ActivitySummary) => string;
  /** One line for each task: "Driver: 20 Mar, 8 May". */
  listFamilyLines: (family: FamilyDuties) => string[];
  /** The upcoming duties as a message for the team's group chat, or undefined without any. */
  formatSchedule: (teamTasks: TeamTasks, grouping: DutyGrouping) => string | undefined;
}

function listTitleLines<Item extends { title: string }>(
  items: Item[],
  formatItem: (item: Item) => string,
): string[] {
  return [...groupBy(items, ({ title }) => getTaskTitleKey(title)).values()].map(
    group => `${group[0].title}: ${group.map(formatItem).join(', ')}`,
  );
}

export function useDutyLabels(): DutyLabels {
  const { t } = useTranslation();
  const { club } = useSession();
  const now = useNow();
  const { formatPattern, formatWeekdayAndDate } = useFormatters();

  function getActivityLabel(activity: ActivitySummary): string {
    const { fixture, team, title = '' } = activity;
    if (!fixture) return title;
    const side = fixture.home.teamId === team?.id ? fixture.away : fixture.home;
    const { clubName, teamName } = splitFixtureName(side, club);
    return t(isAwayMatch(activity) ? 'duties.awayAt' : 'duties.homeAgainst', {
      opponent: side.teamId ? teamName : clubName,
    });
  }

  function listFamilyLines({ duties }: FamilyDuties): string[] {
    // A no-break space keeps each date on one line.
    return listTitleLines(duties, ({ startsAt }) => formatPattern(startsAt, 'D\u00a0MMM'));
  }

  function getAssigneeLabel({ assigneeName, isOpenToVolunteers }: Task): string {
    return assigneeName ?? t(isOpenToVolunteers ? 'tasks.volunteerWanted' : 'tasks.nobody');
  }

  function formatSchedule(teamTasks: TeamTasks, grouping: DutyGrouping): string | undefined {
    const activities = teamTasks.activities.filter(activity => isUpcoming(activity, now));
    const paragraphs =
      grouping === 'match'
        ? groupTasksByActivity({ ...teamTasks, activities })
            .filter(({ tasks }) => tasks.length > 0)
            .map(activity => [
              joinDetails(formatWeekdayAndDate(activity.startsAt), getActivityLabel(activity)),
              ...listTitleLines(activity.tasks, getAssigneeLabel),
            ])
        : groupTasksByFamily({ ...teamTasks, activities })
            .filter(({ duties }) => duties.length > 0)
            .map(family => [family.name, ...listFamilyLines(family)]);
    if (paragraphs.length === 0) return undefined;
    const heading = joinDetails(t('duties.title'), teamTasks.team.name);
    return [heading, ...paragraphs.map(lines => lines.join('\n'))].join('\n\n');
  }

  return { getActivityLabel, listFamilyLines, formatSchedule };
}
