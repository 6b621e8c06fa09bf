import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNonRetryableError } from '@data/api/ApiError';
import type { ImportResult } from '@stickside/contract';
import { Button, Card, EmptyState, IconTile, ListRow, RowGroup } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { UploadRow } from '@ui/shared/files';
import { translateError } from '@ui/shared/i18n';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';

import { ColumnGuide } from '../components/ColumnGuide';
import { ImportPreview } from '../components/ImportPreview';
import { ImportCounts, ImportNotes } from '../components/ImportSummary';
import { useImport } from '../hooks/useImport';

interface StepLayout {
  subtitle?: string;
  content: ReactNode;
  footer: ReactNode;
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { kind } = route.params;
  const { state, pickFile, endsMissingRoles, setEndsMissingRoles } = useImport(route.params);
  const title = t(`imports.${kind}.title`);
  const otherFileProps = { label: t('imports.chooseOtherFile'), onPress: pickFile };

  /** Calls `onConfirm`, after a confirmation dialog if the import ends roles or sends notifications. */
  function confirmImport({ missingRoleCount: count }: ImportResult, onConfirm: () => void): void {
    const confirmation = { confirmLabel: t('imports.import'), onConfirm };
    if (endsMissingRoles)
      confirm({
        ...confirmation,
        title: `${t('imports.endRoles', { count })}?`,
        isDestructive: true,
      });
    else if (kind === 'matches')
      confirm({ ...confirmation, title: `${title}?`, message: t('imports.notifies') });
    else onConfirm();
  }

  function getStepLayout(): StepLayout {
    switch (state.step) {
      case 'start':
        return {
          content: <ColumnGuide kind={kind} />,
          footer: (
            <Button label={t('imports.chooseFile')} icon="file-table-outline" onPress={pickFile} />
          ),
        };
      case 'checking':
      case 'saving':
        return {
          content: (
            <ScrollContent>
              <Card>
                <UploadRow {...otherFileProps} icon="file-table-outline" progress={state} />
              </Card>
              <EmptyState icon="timer-sand" message={t(`imports.${state.step}Hint`)} />
            </ScrollContent>
          ),
          footer: <Button {...otherFileProps} label={t(`imports.${state.step}`)} isLoading />,
        };
      case 'failed':
        return {
          subtitle: state.fileName,
          content: (
            <EmptyState
              icon="file-alert-outline"
              title={t('imports.failed')}
              message={translateError(t, state.error)}
              action={
                isNonRetryableError(state.error)
                  ? undefined
                  : { label: t('common.retry'), onPress: state.retryPreview }
              }
            />
          ),
          footer: <Button {...otherFileProps} />,
        };
      case 'preview': {
        const isValid = state.result.errorCount === 0;
        return {
          subtitle: t('imports.previewOf', { fileName: state.fileName }),
          content: (
            <ImportPreview
              result={state.result}
              endsMissingRoles={endsMissingRoles}
              onEndsMissingRolesChange={setEndsMissingRoles}
            />
          ),
          footer: (
            <>
              {isValid && (
                <Button
                  label={t('imports.import')}
                  onPress={() => confirmImport(state.result, state.saveImport)}
                />
              )}
              <Button {...otherFileProps} {...(isValid && { variant: 'plain', size: 'small' })} />
            </>
          ),
        };
      }
      case 'done':
        return {
          subtitle: state.fileName,
          content: (
            <ScrollContent>
              <RowGroup>
                <ListRow
                  leading={<IconTile icon="check-circle" />}
                  title={t('imports.done')}
                  subtitle={t(`imports.${kind}.doneHint`)}
                />
                {endsMissingRoles && (
                  <ListRow
                    icon="account-minus-outline"
                    title={t('imports.endedRoles')}
                    trailing={String(state.result.missingRoleCount)}
                  />
                )}
              </RowGroup>
              <ImportCounts result={state.result} />
              <ImportNotes result={state.result} />
            </ScrollContent>
          ),
          footer: <Button label={t('common.done')} onPress={() => navigation.goBack()} />,
        };
    }
  }

  const { subtitle, content, footer } = getStepLayout();
  return (
    <Screen header={<TitleHeader title={title} subtitle={subtitle} />} footer={footer}>
      {content}
    </Screen>
  );
}
