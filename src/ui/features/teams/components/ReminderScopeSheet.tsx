import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  reminderScopeBodySchema,
  reminderScopeSchema,
  type ReminderScope,
} from '@stickside/contract';
import { Caption, OptionRow, RowGroup, Typography } from '@ui/shared/components';
import { FormSheet, useZodForm } from '@ui/shared/forms';

import { useReminderScopeMutation } from '../hooks/teamQueries';

interface ReminderScopeSheetProps {
  teamId: string;
  reminderScope: ReminderScope;
  onClose: () => void;
}

export function ReminderScopeSheet({
  teamId,
  reminderScope,
  onClose,
}: ReminderScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(reminderScopeBodySchema, { reminderScope });
  const { field } = useController({ control: form.control, name: 'reminderScope' });
  const mutation = useReminderScopeMutation();
  return (
    <FormSheet
      title={t('teams.reminders')}
      form={form}
      onSubmit={body => mutation.mutateAsync({ params: { id: teamId }, body })}
      onClose={onClose}
    >
      <Typography color="textMuted">{t('teams.remindersHint')}</Typography>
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
      <Caption>{t('teams.dutyRemindersHint')}</Caption>
    </FormSheet>
  );
}
