import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupTasksByActivity, groupTasksByFamily, mergeTasks } from '@domain/duties/seasonDuties';
import { findFamily, type RotaTask, type TeamTasks } from '@stickside/contract';
import { EmptyState, ListRow, RowGroup, Section } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';

import { FamilyRow } from './FamilyRow';

/** How a rota divides `tasks` among the families, and which of them nobody can take. */
export function RotaPreview({
  teamTasks,
  tasks,
}: {
  teamTasks: TeamTasks;
  tasks: RotaTask[];
}): ReactNode {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormatters();
  if (tasks.length === 0)
    return <EmptyState icon="check-all" message={t('duties.rota.nothingToFill')} />;

  const openTasks = tasks.filter(({ assigneeId }) => assigneeId === null);
  const openLines = groupTasksByActivity({ ...teamTasks, items: openTasks })
    .filter(match => match.tasks.length > 0)
    .map(
      match =>
        `${formatWeekdayAndDate(match.startsAt)}: ${match.tasks.map(({ title }) => title).join(', ')}`,
    );
  const families = groupTasksByFamily({ ...teamTasks, items: tasks });
  const counts = groupTasksByFamily(mergeTasks(teamTasks, tasks))
    .filter(({ id }) => findFamily(teamTasks.families, id))
    .map(({ duties }) => duties.length);
  const range = { minCount: Math.min(...counts), maxCount: Math.max(...counts) };
  const rangeKey = range.minCount === range.maxCount ? 'equalShares' : 'unequalShares';
  return (
    <Section
      title={t('duties.count', { count: tasks.length })}
      detail={range.maxCount > 0 ? t(`duties.rota.${rangeKey}`, range) : undefined}
    >
      <RowGroup>
        {openTasks.length > 0 && (
          <ListRow
            icon="alert-circle-outline"
            isDestructive
            title={t('duties.rota.openCount', { count: openTasks.length })}
            subtitle={openLines.join('\n')}
          />
        )}
        {families.map(
          family =>
            family.duties.length > 0 && <FamilyRow key={family.id} family={family} isPreview />,
        )}
      </RowGroup>
    </Section>
  );
}
