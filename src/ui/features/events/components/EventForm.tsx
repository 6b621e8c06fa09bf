import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listPermittedTeams } from '@domain/activities/activityPlanning';
import { canPlanEvents } from '@stickside/contract';
import { TimeRangeFields } from '@ui/shared/activities/form/TimeRangeFields';
import { FormScreen, TextField, ToggleField } from '@ui/shared/forms';
import { LocationsField, TeamField } from '@ui/shared/pickers';
import { useCurrentMember } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';

import { useEventForm, type EventFormOptions } from '../hooks/useEventForm';

export function EventForm({ event, teamId, day }: EventFormOptions): ReactNode {
  const { t } = useTranslation();
  const teams = listPermittedTeams(useCurrentMember(), canPlanEvents);
  const onlyTeamId = teams.length === 1 ? teams[0]?.id : undefined;
  const submitOptions = useEventForm({ event, day, teamId: teamId ?? onlyTeamId });
  const { control } = submitOptions.form;
  const selectedTeamId = useWatch({ control, name: 'teamId' });

  return (
    <FormScreen title={t(event ? 'events.edit' : 'events.new')} {...submitOptions}>
      {event?.team ? (
        <TeamName teamId={event.team.id} name={event.team.name} variant="subheading" />
      ) : (
        <TeamField control={control} name="teamId" label={t('activityForm.team')} teams={teams} />
      )}
      <TextField
        control={control}
        name="title"
        label={t('events.title')}
        placeholder={t('events.titlePlaceholder')}
      />
      <TimeRangeFields control={control} startName="startsAt" endName="endsAt" canSpanDays />
      <LocationsField
        control={control}
        name="locationIds"
        label={t('activityForm.locations')}
        ownerTeamId={selectedTeamId}
      />
      <ToggleField
        control={control}
        name="invitesParents"
        label={t('events.inviteParents')}
        hint={t('events.inviteParentsHint')}
      />
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label={t('events.description')}
        placeholder={t('events.descriptionPlaceholder')}
      />
    </FormScreen>
  );
}
