import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayStart, getLocalDate } from '@domain/dates';
import { getLocationLabel } from '@domain/locations/locationTrees';
import { groupBy, type ActivitySummary } from '@stickside/contract';
import { activityTiles } from '@ui/shared/activities/list/ActivityCard';
import { ActivityTitle } from '@ui/shared/activities/list/ActivityTitle';
import { useOpenActivity } from '@ui/shared/activities/list/useOpenActivity';
import { IconTile, ListRow, OptionRow } from '@ui/shared/components';
import { DateTimeButton } from '@ui/shared/forms/DateTimeButton';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import type { ListSection } from '@ui/shared/layout';

import { AdminList } from '../components/AdminList';
import { CancelActivitiesButton } from '../components/CancelActivitiesButton';
import { useDaySelection } from '../hooks/useDaySelection';

const selectableGroups = ['trainings', 'homeMatches', 'otherMatches'] as const;
type SelectableGroup = (typeof selectableGroups)[number];

/** An activity, or the checkbox of a whole group. */
type Row = ActivitySummary | { id: SelectableGroup; activities: ActivitySummary[] };

function getGroup({ status, fixture }: ActivitySummary): SelectableGroup | 'cancelled' | 'played' {
  if (status !== 'scheduled') return status;
  if (!fixture) return 'trainings';
  return fixture.home.teamId ? 'homeMatches' : 'otherMatches';
}

export function CancelActivitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const openActivity = useOpenActivity();
  const { day, setDay, query, ...selection } = useDaySelection();
  const activitiesByGroup = groupBy(query.data?.items ?? [], getGroup);

  function buildSection(group: SelectableGroup): ListSection<Row> {
    const activities = activitiesByGroup.get(group) ?? [];
    return {
      key: group,
      title: t(`admin.cancellation.groups.${group}`),
      items: activities.length > 1 ? [{ id: group, activities }, ...activities] : activities,
    };
  }

  function renderRow(row: Row): ReactNode {
    const activities = 'activities' in row ? row.activities : [row];
    const checkboxProps = {
      role: 'checkbox' as const,
      isSelected: selection.areSelected(activities),
      onPress: () => selection.toggleActivities(activities),
    };
    if ('activities' in row) {
      return (
        <OptionRow
          {...checkboxProps}
          title={t(`admin.cancellation.all.${row.id}`, { count: activities.length })}
        />
      );
    }
    const rowProps = {
      leading: <IconTile {...activityTiles[row.itemType]} />,
      title: <ActivityTitle activity={row} />,
      subtitle: joinDetails(
        row.isTimeKnown ? formatTime(row.startsAt) : t('activities.timeUnknown'),
        row.cancelReason ?? getLocationLabel(row),
      ),
    };
    return row.status === 'cancelled' ? (
      <ListRow {...rowProps} onPress={() => openActivity(row)} />
    ) : (
      <OptionRow {...rowProps} {...checkboxProps} />
    );
  }

  const dayButton = (
    <DateTimeButton
      mode="date"
      label={t('admin.cancellation.day')}
      value={new Date(getDayStart(day))}
      onChange={date => setDay(getLocalDate(date))}
    />
  );

  return (
    <AdminList
      title={t('admin.cancellation.title')}
      filter={{ value: day, control: dayButton }}
      query={query}
      sections={[
        ...selectableGroups.map(buildSection),
        {
          key: 'cancelled',
          title: t('activities.cancelled'),
          items: activitiesByGroup.get('cancelled') ?? [],
        },
      ]}
      renderItem={renderRow}
      emptyState={{
        icon: 'calendar-blank-outline',
        title: t('admin.cancellation.empty'),
        message: t('admin.cancellation.emptyHint'),
      }}
      footer={
        <CancelActivitiesButton
          activities={selection.selectedActivities}
          onCancelled={selection.clearSelection}
        />
      }
    />
  );
}
