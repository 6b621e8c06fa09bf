import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countRemainingQuestions } from '@domain/imports/answerDraft';
import { countQuestions } from '@domain/imports/questions';
import { Button, Caption } from '@ui/shared/components';
import { UploadRow } from '@ui/shared/files';
import { joinDetails } from '@ui/shared/i18n';
import { Screen, TitleHeader } from '@ui/shared/layout';

import type { ImportKind } from '../hooks/importQueries';
import type { PreviewState } from '../hooks/useImport';
import { ChangeList } from './ChangeList';
import { ColumnList } from './ColumnList';
import { FileNotices } from './FileNotices';
import { QuestionList } from './QuestionList';
import { SaveButton } from './SaveButton';
import { SheetList } from './SheetList';
import { SubpageMenu, type Subpage } from './SubpageMenu';

interface ImportPreviewProps {
  kind: ImportKind;
  state: PreviewState;
  subpage: Subpage | undefined;
  onSubpageChange: (subpage: Subpage | undefined) => void;
  onPickFile: () => void;
}

/** The screen of a checked file: its questions until all are answered, and then its changes. */
export function ImportPreview({
  kind,
  state,
  subpage,
  onSubpageChange,
  onPickFile,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { importId, file, result, draft, hasUnsentAnswers, progress, sendAnswers } = state;
  const questionCount = countQuestions(result, 'unanswered');
  const remainingCount = countRemainingQuestions(draft, result);
  const canSave = result.errorCount === 0 && !hasUnsentAnswers;
  const needsOtherFile = !canSave && !hasUnsentAnswers && questionCount === 0;
  const otherFileProps = { label: t('imports.chooseOtherFile'), onPress: onPickFile };
  const closeSubpage = (): void => onSubpageChange(undefined);

  function renderContent(): ReactNode {
    if (subpage === 'answers') return <QuestionList state={state} status="answered" />;
    if (subpage === 'sheets') return <SheetList state={state} />;
    if (subpage === 'columns') return <ColumnList state={state} />;
    const menu = <SubpageMenu state={state} onOpen={onSubpageChange} />;
    if (canSave) return <ChangeList state={state} menu={menu} />;
    const notices = (
      <FileNotices result={result} onOpenColumns={() => onSubpageChange('columns')} />
    );
    return <QuestionList state={state} status="unanswered" header={notices} footer={menu} />;
  }

  function renderFooter(): ReactNode {
    if (progress)
      return <UploadRow {...otherFileProps} icon="file-table-outline" progress={progress} />;
    if (subpage && (questionCount > 0 || !hasUnsentAnswers))
      return <Button label={t('common.confirmSelection')} onPress={closeSubpage} />;
    if (canSave) return <SaveButton kind={kind} state={state} />;
    if (needsOtherFile) return <Button {...otherFileProps} />;
    return (
      <>
        {remainingCount > 0 && (
          <Caption align="center">
            {t('imports.unansweredCount', { count: remainingCount })}
          </Caption>
        )}
        <Button
          label={t('common.continue')}
          isDisabled={!hasUnsentAnswers}
          onPress={() => sendAnswers(closeSubpage)}
        />
      </>
    );
  }

  const header = subpage ? (
    <TitleHeader title={t(`imports.${subpage}`)} subtitle={file.name} />
  ) : (
    <TitleHeader
      title={t(`imports.${kind}.title`)}
      subtitle={joinDetails(
        file.name,
        result.rowCount > 0 && t('imports.rowCount', { count: result.rowCount }),
        questionCount > 0 && t('imports.questionCount', { count: questionCount }),
      )}
      action={
        !needsOtherFile && !progress && <Button {...otherFileProps} variant="soft" size="small" />
      }
    />
  );
  return (
    <Screen header={header} footer={renderFooter()}>
      {/* The key resets the scroll offset for each preview and subpage. */}
      <Fragment key={`${importId}/${subpage ?? ''}`}>{renderContent()}</Fragment>
    </Screen>
  );
}
