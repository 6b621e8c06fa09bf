import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { messageReportBodySchema, type Message } from '@stickside/contract';
import { Card, Typography } from '@ui/shared/components';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';

import { useReportMessageMutation } from '../hooks/moderationQueries';

export function ReportSheet({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(messageReportBodySchema, { reason: '' });
  const reportMutation = useReportMessageMutation();
  return (
    <FormSheet
      title={t('messages.report')}
      form={form}
      submitLabel={t('messages.sendReport')}
      onSubmit={body => reportMutation.mutateAsync({ params: { id: message.id }, body })}
      onClose={onClose}
    >
      <Card isPadded>
        <Typography variant="caption" weight="semiBold" color="primary">
          {message.author.name}
        </Typography>
        <Typography numberOfLines={3}>{message.body}</Typography>
      </Card>
      <TextField
        control={form.control}
        name="reason"
        label={t('messages.reportReason')}
        hint={t('messages.reportHint')}
      />
    </FormSheet>
  );
}
