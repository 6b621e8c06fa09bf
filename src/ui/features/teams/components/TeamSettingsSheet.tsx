import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { teamSettingsFormSchema } from '@domain/teams/squadForms';
import { reminderScopeSchema, type TeamSettings } from '@stickside/contract';
import { OptionRow, RowGroup } from '@ui/shared/components';
import { FieldFrame, FormSheet, TextField, useZodForm } from '@ui/shared/forms';

import { useTeamSettingsMutation } from '../hooks/teamQueries';

interface TeamSettingsSheetProps {
  teamId: string;
  settings: TeamSettings;
  onClose: () => void;
}

export function TeamSettingsSheet({
  teamId,
  settings,
  onClose,
}: TeamSettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(teamSettingsFormSchema, {
    ...settings,
    requiredPlayerCount: String(settings.requiredPlayerCount ?? ''),
  });
  const { field } = useController({ control: form.control, name: 'reminderScope' });
  const mutation = useTeamSettingsMutation();
  return (
    <FormSheet
      title={t('teams.settings')}
      form={form}
      onSubmit={(_values, body) => mutation.mutateAsync({ params: { id: teamId }, body })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="requiredPlayerCount"
        kind="integer"
        label={t('squad.requiredPlayerCount')}
        hint={t('squad.requiredPlayerCountHint')}
      />
      <FieldFrame
        label={t('teams.reminders')}
        hint={`${t('teams.remindersHint')} ${t('teams.dutyRemindersHint')}`}
      >
        <RowGroup>
          {reminderScopeSchema.options.map(scope => (
            <OptionRow
              key={scope}
              role="radio"
              title={t(`teams.reminderScopes.${scope}`)}
              isSelected={field.value === scope}
              onPress={() => field.onChange(scope)}
            />
          ))}
        </RowGroup>
      </FieldFrame>
    </FormSheet>
  );
}
