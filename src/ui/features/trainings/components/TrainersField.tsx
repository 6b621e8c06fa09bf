import { useEffect, useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TrainingFormValues } from '@domain/activities/trainingFormSchema';
import { trainerRoles, type MemberReference } from '@stickside/contract';
import type { ZodForm } from '@ui/shared/forms';
import { MembersField } from '@ui/shared/pickers';
import { useRosterQuery } from '@ui/shared/teams/rosterQueries';

interface TrainersFieldProps {
  form: ZodForm<TrainingFormValues, TrainingFormValues>;
  /** The trainers of the training that is being edited. */
  savedTrainers?: readonly MemberReference[];
}

/** For a new training it selects the team's trainers and coaches, until the user changes it. */
export function TrainersField({ form, savedTrainers }: TrainersFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, getFieldState, resetField } = form;
  const teamId = useWatch({ control, name: 'teamId' });
  const followsTeam = !savedTrainers && Boolean(teamId);
  const { data: roster } = useRosterQuery(teamId, { enabled: followsTeam });
  const teamTrainers = useMemo(
    () =>
      roster?.items.filter(({ roles }) => roles.some(role => trainerRoles.includes(role))) ?? [],
    [roster],
  );

  useEffect(() => {
    if (followsTeam && !getFieldState('trainerIds').isDirty)
      resetField('trainerIds', { defaultValue: teamTrainers.map(trainer => trainer.id) });
  }, [followsTeam, teamTrainers, getFieldState, resetField]);

  return (
    <MembersField
      control={control}
      name="trainerIds"
      label={t('trainings.trainers')}
      placeholder={t('trainings.chooseTrainers')}
      knownMembers={savedTrainers ?? teamTrainers}
    />
  );
}
