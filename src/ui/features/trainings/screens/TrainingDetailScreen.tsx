import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActivityDetailScreen,
  AttendanceSection,
  HeroTeamLink,
  HeroTimeRange,
  LocationRow,
  SpectatorSection,
} from '@ui/shared/activities/detail';
import { RowGroup } from '@ui/shared/components';
import { joinDetails } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation';

import { TrainersSection } from '../components/TrainersSection';
import { useTrainingQuery } from '../hooks/trainingQueries';

export function TrainingDetailScreen({ route }: ScreenProps<'TrainingDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useTrainingQuery(route.params.id);
  const summary = query.data ?? route.params.summary;
  const title = t('activities.types.training');
  return (
    <ActivityDetailScreen
      title={title}
      scrolledTitle={joinDetails(title, summary?.team?.name)}
      hero={
        summary && (
          <>
            {summary.team && <HeroTeamLink team={summary.team} variant="title" />}
            <HeroTimeRange range={summary} />
          </>
        )
      }
      query={query}
    >
      {training => (
        <>
          <RowGroup>
            {training.locations.map(location => (
              <LocationRow key={location.id} location={location} />
            ))}
          </RowGroup>
          <TrainersSection trainers={training.trainers} />
          <AttendanceSection activity={training} />
          {!training.participants && training.team && (
            <SpectatorSection
              teams={[training.team]}
              guestMessage={t('trainings.privateForGuest')}
              memberMessage={t('trainings.privateForMember')}
            />
          )}
        </>
      )}
    </ActivityDetailScreen>
  );
}
