import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReportedMessage } from '@stickside/contract';
import {
  Button,
  Caption,
  IconTile,
  Inline,
  ListRow,
  RowGroup,
  Stack,
  Tag,
  Typography,
} from '@ui/shared/components';
import { useConfirm, useToast } from '@ui/shared/feedback';
import { joinDetails, useFormatters } from '@ui/shared/i18n';
import { TeamName } from '@ui/shared/teams/TeamName';
import { spacing } from '@ui/shared/theme';

import { useDismissReportsMutation } from '../hooks/moderationQueries';
import { useConfirmDeleteMessage } from '../hooks/useMessageActions';

export function ReportCard({ message }: { message: ReportedMessage }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { formatDate, formatTime } = useFormatters();
  const { id, team, author, body, createdAt, isDeleted, reports } = message;
  const confirmDelete = useConfirmDeleteMessage(() =>
    showToast({ message: t('messages.deleted') }),
  );
  const dismissMutation = useDismissReportsMutation();

  function confirmDismiss(): void {
    confirm({
      title: t('messages.reports.closeTitle'),
      message: t('messages.reports.closeMessage'),
      confirmLabel: t('messages.reports.close'),
      onConfirm: () => dismissMutation.mutate({ params: { id } }),
    });
  }

  return (
    <RowGroup>
      <Stack style={styles.message}>
        <Inline wraps>
          <TeamName teamId={team.id} name={team.name} variant="caption" />
          <Caption>
            {joinDetails(
              author?.name ?? t('messages.reports.formerMember'),
              formatDate(createdAt),
              formatTime(createdAt),
            )}
          </Caption>
          {isDeleted && <Tag label={t('messages.deleted')} />}
        </Inline>
        {author ? (
          <Typography selectable weight="medium">
            {body}
          </Typography>
        ) : (
          <Typography color="textMuted">{t('messages.reports.erasedText')}</Typography>
        )}
      </Stack>
      {reports.map(({ id: reportId, reporter, reason }) => (
        <ListRow
          key={reportId}
          leading={<IconTile icon="flag" tone="danger" />}
          title={
            reporter
              ? t('messages.reports.reportedBy', { name: reporter.name })
              : t('messages.reports.reportedByFormerMember')
          }
          subtitle={reason}
        />
      ))}
      <Inline wraps style={styles.actions}>
        <Button
          label={t(isDeleted ? 'messages.reports.close' : 'messages.reports.keep')}
          variant="soft"
          size="small"
          onPress={confirmDismiss}
        />
        {!isDeleted && (
          <Button
            label={t('messages.delete')}
            variant="danger"
            size="small"
            onPress={() => confirmDelete(id)}
          />
        )}
      </Inline>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  message: { padding: spacing.md },
  actions: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
