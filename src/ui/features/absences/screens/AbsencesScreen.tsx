import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupAbsencePeriods, type AbsenceGroup } from '@domain/absences/absenceGroups';
import { useAbsencePeriodsQuery } from '@ui/shared/absences/absenceQueries';
import { AbsenceSheet } from '@ui/shared/absences/AbsenceSheet';
import { AddButton, EmptyState } from '@ui/shared/components';
import { QueryList, Screen, TitleHeader } from '@ui/shared/layout';
import { useSession } from '@ui/shared/runtime';

import { AbsenceRow } from '../components/AbsenceRow';

export function AbsencesScreen(): ReactNode {
  const { t } = useTranslation();
  const { member } = useSession();
  const query = useAbsencePeriodsQuery();
  const [sheet, setSheet] = useState<{ group?: AbsenceGroup }>();
  if (!member) return null;
  return (
    <Screen
      header={
        <TitleHeader
          title={t('absences.title')}
          action={<AddButton label={t('absences.addPeriod')} onPress={() => setSheet({})} />}
        />
      }
    >
      <QueryList
        query={query}
        sections={[{ key: 'periods', items: groupAbsencePeriods(query.data?.items ?? []) }]}
        renderItem={group => (
          <AbsenceRow member={member} group={group} onPress={() => setSheet({ group })} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="bag-suitcase-outline"
            title={t('absences.empty')}
            message={t('absences.emptyHint')}
          />
        }
      />
      {sheet && (
        <AbsenceSheet member={member} group={sheet.group} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}
