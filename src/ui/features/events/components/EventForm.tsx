import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findOnlyTeamId, listPermittedTeams } from '@domain/activities/activityPlanning';
import { canPlanEvents } from '@stickside/contract';
import { TimeRangeFields } from '@ui/shared/activities/form/TimeRangeFields';
import { Card, ListRow, ToggleRow } from '@ui/shared/components';
import { FormScreen, TextField, ToggleField } from '@ui/shared/forms';
import { LocationsField, TeamField } from '@ui/shared/pickers';
import { useCurrentMember } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';

import { useEventForm, type EventFormOptions } from '../hooks/useEventForm';
import { DeadlineFields } from './DeadlineFields';

export function EventForm({ event, teamId, day }: EventFormOptions): ReactNode {
  const { t } = useTranslation();
  const teams = listPermittedTeams(useCurrentMember(), canPlanEvents);
  const isForClub = teamId === null;
  const [keepsReplies, setKeepsReplies] = useState(true);
  const submitOptions = useEventForm(
    { event, day, teamId: isForClub ? null : (teamId ?? findOnlyTeamId(teams)) },
    { keepsReplies },
  );
  const { control } = submitOptions.form;
  const [selectedTeamId, typedQuestion] = useWatch({ control, name: ['teamId', 'question'] });
  const question = typedQuestion?.trim() ?? '';
  const replyCount = event?.participants?.filter(({ reply }) => reply).length ?? 0;
  const affectsReplies = replyCount > 0 && question !== event?.question;
  const newTitle = t(isForClub ? 'events.club.new' : 'events.new');

  function renderAudience(): ReactNode {
    if (isForClub) {
      return (
        <Card>
          <ListRow
            icon="account-group-outline"
            title={t('events.club.audience')}
            subtitle={t('events.club.audienceHint')}
          />
        </Card>
      );
    }
    return event?.team ? (
      <TeamName teamId={event.team.id} name={event.team.name} variant="subheading" />
    ) : (
      <TeamField control={control} name="teamId" label={t('activityForm.team')} teams={teams} />
    );
  }

  return (
    <FormScreen title={event ? t('events.edit') : newTitle} {...submitOptions}>
      {renderAudience()}
      <TextField
        control={control}
        name="title"
        label={t('events.title')}
        placeholder={t(isForClub ? 'events.club.titlePlaceholder' : 'events.titlePlaceholder')}
      />
      <TimeRangeFields control={control} startName="startsAt" endName="endsAt" canSpanDays />
      <LocationsField
        control={control}
        name="locationIds"
        label={t('activityForm.locations')}
        ownerTeamId={selectedTeamId}
      />
      {!isForClub && (
        <ToggleField
          control={control}
          name="invitesParents"
          label={t('events.inviteParents')}
          hint={t('events.inviteParentsHint')}
        />
      )}
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label={t('events.description')}
        placeholder={t('events.descriptionPlaceholder')}
      />
      <DeadlineFields control={control} />
      {!isForClub && (
        <TextField
          control={control}
          name="question"
          label={t('events.question')}
          placeholder={t('events.questionPlaceholder')}
          hint={
            affectsReplies && question === ''
              ? t('events.deletesReplies', { count: replyCount })
              : t('events.questionHint')
          }
        />
      )}
      {affectsReplies && question !== '' && (
        <Card>
          <ToggleRow
            label={t('events.keepReplies', { count: replyCount })}
            subtitle={t('events.keepRepliesHint')}
            isOn={keepsReplies}
            onChange={setKeepsReplies}
          />
        </Card>
      )}
    </FormScreen>
  );
}
