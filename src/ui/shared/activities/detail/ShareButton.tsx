import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getWallClockTime } from '@domain/dates';
import { getTaskCategory } from '@domain/matches/taskCategories';
import type { ActivityLocation, ActivitySummary, Task } from '@stickside/contract';

import { IconButton } from '../../components';
import { useShareText } from '../../feedback';
import { joinDetails, useFormatters } from '../../i18n';
import { useSession } from '../../runtime';
import { formatMeetingTime, formatTimeRange, getActivityName } from '../activityLabels';

type SharedActivity = ActivitySummary & { tasks?: Task[] };

/** "Sportpark Duinrand (Pitch 2), Duinweg 12" */
function formatLocation({ name, address, subLocations }: ActivityLocation): string {
  const subLocationNames = subLocations.map(subLocation => subLocation.name).join(', ');
  const fullName = subLocationNames ? `${name} (${subLocationNames})` : name;
  return address ? `${fullName}, ${address}` : fullName;
}

function listDriverNames(tasks: Task[] = []): string[] {
  const driverTasks = tasks.filter(task => getTaskCategory(task.title) === 'driver');
  return [...new Set(driverTasks.flatMap(task => task.assigneeName ?? []))];
}

/**
 * Returns the text for a group chat. Its times are in the club's zone, because the readers do not
 * share the device's. It omits codes and reasons, and the free text that can contain them.
 */
function useActivityMessage(activity: SharedActivity): string {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();
  const { timeZone } = useSession().club;
  const { status, meetAt, scoreHome, scoreAway } = activity;
  const startsAt = getWallClockTime(activity.startsAt, timeZone);

  function formatSchedule(): string {
    if (activity.itemType !== 'match') {
      return formatTimeRange(formatters, {
        startsAt,
        endsAt: getWallClockTime(activity.endsAt, timeZone),
      });
    }
    return joinDetails(
      formatters.formatWeekdayAndDate(startsAt),
      activity.isTimeKnown
        ? formatters.formatTime(startsAt)
        : status === 'scheduled' && t('activities.timeUnknown'),
      activity.isPractice && t('activities.practiceMatch'),
    );
  }

  function listDetailLines(): (string | undefined)[] {
    if (status === 'cancelled') return [t('activities.cancelled')];
    if (status === 'played') return [t('activities.finalScore', { scoreHome, scoreAway })];
    const meetingTime =
      meetAt && formatMeetingTime(getWallClockTime(meetAt, timeZone), startsAt, i18n.language);
    const driverNames = listDriverNames(activity.tasks);
    const names = driverNames.join(', ');
    return [
      meetingTime && t('matches.meetAt', { time: meetingTime }),
      ...activity.locations.map(formatLocation),
      names && t('activityDetail.drivers', { count: driverNames.length, names }),
    ];
  }

  return [getActivityName(t, activity), formatSchedule(), ...listDetailLines()]
    .filter(Boolean)
    .join('\n');
}

export function ShareButton({ activity }: { activity: SharedActivity }): ReactNode {
  const { t } = useTranslation();
  const shareText = useShareText();
  const message = useActivityMessage(activity);
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('activityDetail.share')}
      color="onHero"
      onPress={() => shareText(message)}
    />
  );
}
