import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listPermittedTeams } from '@domain/activities/activityPlanning';
import { canPlanTrainings, type TrainingSummary } from '@stickside/contract';
import { ActivityCard } from '@ui/shared/activities/list/ActivityCard';
import { LocalTimeNote } from '@ui/shared/activities/LocalTimeNote';
import { AddButton, EmptyState, SectionHeader } from '@ui/shared/components';
import { useFormatters } from '@ui/shared/i18n';
import { QueryList } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession, useToday } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';
import { spacing } from '@ui/shared/theme';

import { useDayTrainingsQuery } from '../hooks/clubQueries';
import { WeekPicker } from './WeekPicker';

function renderTraining(training: TrainingSummary): ReactNode {
  const { team, trainers } = training;
  return (
    <ActivityCard
      activity={training}
      title={team && <TeamName teamId={team.id} name={team.name} />}
      note={trainers?.map(trainer => trainer.name).join(', ')}
    />
  );
}

/** The trainings of all teams on one local day. */
export function TrainingSchedule(): ReactNode {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const { member } = useSession();
  const navigation = useRootNavigation();
  const today = useToday();
  // `day` defaults to `today`, which changes at midnight.
  const [day = today, setDay] = useState<string>();
  const { query, trainings } = useDayTrainingsQuery(day);
  const canAdd =
    member && (member.isAdmin || listPermittedTeams(member, canPlanTrainings).length > 0);

  const header = (
    <View style={styles.header}>
      <LocalTimeNote />
      <SectionHeader
        title={formatPattern(day, 'dddd')}
        detail={trainings.length > 0 ? t('club.trainingCount', { count: trainings.length }) : ''}
        action={
          canAdd && (
            <AddButton
              label={t('trainings.add')}
              onPress={() => navigation.navigate('TrainingForm', { day })}
            />
          )
        }
      />
    </View>
  );

  return (
    <>
      <WeekPicker selectedDay={day} onChange={setDay} />
      <QueryList
        key={day}
        layout="cards"
        query={query}
        sections={[{ key: day, items: trainings }]}
        renderItem={renderTraining}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="traffic-cone"
            title={t('club.noTrainings')}
            message={t('club.noTrainingsHint')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
