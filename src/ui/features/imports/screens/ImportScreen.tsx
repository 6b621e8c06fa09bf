import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNonRetryableError } from '@data/api/ApiError';
import { Button, Card, EmptyState } from '@ui/shared/components';
import { useConfirmDiscard } from '@ui/shared/feedback';
import { UploadRow } from '@ui/shared/files';
import { translateError } from '@ui/shared/i18n';
import { Screen, ScrollContent, TitleHeader } from '@ui/shared/layout';
import type { ScreenProps } from '@ui/shared/navigation';

import { ColumnGuide } from '../components/ColumnGuide';
import { ImportPreview } from '../components/ImportPreview';
import { ImportReport } from '../components/ImportSummary';
import type { Subpage } from '../components/SubpageMenu';
import { useImport, type ImportState, type PreviewState } from '../hooks/useImport';

interface StepLayout {
  subtitle?: string;
  content: ReactNode;
  footer: ReactNode;
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { kind } = route.params;
  const { state: importState, pickFile, hasUnsavedAnswers } = useImport(route.params);
  const [subpage, setSubpage] = useState<Subpage>();
  const title = t(`imports.${kind}.title`);
  const otherFileProps = { label: t('imports.chooseOtherFile'), onPress: pickFile };

  usePreventRemove(subpage !== undefined || hasUnsavedAnswers, ({ data }) => {
    if (subpage) setSubpage(undefined);
    else confirmDiscard(() => navigation.dispatch(data.action));
  });

  function getStepLayout(state: Exclude<ImportState, PreviewState>): StepLayout {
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
                <UploadRow
                  {...otherFileProps}
                  icon="file-table-outline"
                  progress={state.progress}
                />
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
      case 'done':
        return {
          subtitle: state.fileName,
          content: (
            <ImportReport
              kind={kind}
              result={state.result}
              endsMissingRoles={state.endsMissingRoles}
            />
          ),
          footer: <Button label={t('common.done')} onPress={() => navigation.goBack()} />,
        };
    }
  }

  if (importState.step === 'preview') {
    return (
      <ImportPreview
        kind={kind}
        state={importState}
        subpage={subpage}
        onSubpageChange={setSubpage}
        onPickFile={pickFile}
      />
    );
  }
  const { subtitle, content, footer } = getStepLayout(importState);
  return (
    <Screen header={<TitleHeader title={title} subtitle={subtitle} />} footer={footer}>
      {content}
    </Screen>
  );
}
