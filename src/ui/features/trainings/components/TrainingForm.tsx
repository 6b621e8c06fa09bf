import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findOnlyTeamId, listPermittedTeams } from '@domain/activities/activityPlanning';
import { canPlanTrainings } from '@stickside/contract';
import { TimeRangeFields } from '@ui/shared/activities/form/TimeRangeFields';
import { ChoiceField, FormScreen } from '@ui/shared/forms';
import { LocationsField, TeamField } from '@ui/shared/pickers';
import { useCurrentMember } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';

import { useTrainingForm, type TrainingFormOptions } from '../hooks/useTrainingForm';
import { RepeatFields } from './RepeatFields';
import { TrainersField } from './TrainersField';

export function TrainingForm({ training, teamId, day }: TrainingFormOptions): ReactNode {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const teams = member.isAdmin ? undefined : listPermittedTeams(member, canPlanTrainings);
  const submitOptions = useTrainingForm({ training, day, teamId: teamId ?? findOnlyTeamId(teams) });
  const { control } = submitOptions.form;

  return (
    <FormScreen title={t(training ? 'trainings.edit' : 'trainings.new')} {...submitOptions}>
      {training?.team ? (
        <TeamName teamId={training.team.id} name={training.team.name} variant="subheading" />
      ) : (
        <TeamField control={control} name="teamId" label={t('activityForm.team')} teams={teams} />
      )}
      {training && training.followingCount > 0 && training.canEditFollowing !== false && (
        <ChoiceField
          control={control}
          name="scope"
          label={t('trainings.scopeLabel')}
          hint={t('trainings.followingCount', { count: training.followingCount })}
          choices={[
            { value: 'single', label: t('trainings.scopes.single') },
            { value: 'following', label: t('trainings.scopes.following') },
          ]}
        />
      )}
      <TimeRangeFields control={control} startName="startsAt" endName="endsAt" />
      {!training && <RepeatFields control={control} />}
      <LocationsField control={control} name="locationIds" label={t('activityForm.locations')} />
      <TrainersField form={submitOptions.form} savedTrainers={training?.trainers} />
    </FormScreen>
  );
}
