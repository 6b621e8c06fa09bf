import { useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import { hasErrorCode, hasUnknownOutcome } from '@data/api/ApiError';
import {
  getUnsentAnswers,
  pickReusableAnswers,
  type AnswerDraft,
} from '@domain/imports/answerDraft';
import type { PickedFile } from '@domain/services/fileServices';
import type { ImportResult } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useUploadCancellation } from '@ui/shared/files';
import { useRuntime } from '@ui/shared/runtime';

import {
  usePreviewImportMutation,
  useSaveImportMutation,
  type ImportRequest,
  type ImportTarget,
} from './importQueries';

/** A dry run's request and response. */
interface Preview extends Required<ImportRequest> {
  result: ImportResult;
}

interface UploadProgress {
  fileName: string;
  fraction: number;
  cancelUpload?: () => void;
}

export interface DraftProps {
  draft: AnswerDraft;
  setDraft: Dispatch<SetStateAction<AnswerDraft>>;
}

export interface PreviewState extends Preview, DraftProps {
  step: 'preview';
  hasUnsentAnswers: boolean;
  /** Set while a further dry run is in progress. */
  progress?: UploadProgress;
  /** Whether the server may have saved this preview without a response. */
  isUnconfirmed: boolean;
  /** Repeats the dry run, because the option also affects which roles count as missing. */
  setEndsMissingRoles: (endsMissingRoles: boolean) => void;
  sendAnswers: (onSuccess: () => void) => void;
  saveImport: () => void;
}

export type ImportState =
  | { step: 'start' }
  | { step: 'checking' | 'saving'; progress: UploadProgress }
  | { step: 'failed'; fileName: string; error: Error; retryPreview: () => void }
  | PreviewState
  | { step: 'done'; fileName: string; result: ImportResult; endsMissingRoles: boolean };

interface ImportFlow {
  state: ImportState;
  hasUnsavedAnswers: boolean;
  pickFile: () => void;
}

/**
 * Uploads the picked file as a dry run, again for each round of answers, and once more to save it.
 * A choice stays in `draft` until a dry run with it succeeds.
 */
export function useImport(target: ImportTarget): ImportFlow {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { showToast, showErrorToast, dismissErrorToast } = useToast();
  const [fraction, setFraction] = useState(0);
  const [preview, setPreview] = useState<Preview>();
  const [draft, setDraft] = useState<AnswerDraft>({});
  const [unconfirmedImportId, setUnconfirmedImportId] = useState<string>();
  const [savedResult, setSavedResult] = useState<ImportResult>();

  const { createCancelSignal, cancelUpload } = useUploadCancellation();
  const uploadOptions = { target, createCancelSignal, onProgress: setFraction };
  const previewMutation = usePreviewImportMutation(uploadOptions);
  const saveMutation = useSaveImportMutation(uploadOptions);

  function showUploadError(error: Error): void {
    if (!hasErrorCode(error, 'uploadCancelled')) showErrorToast(error);
  }

  function requestPreview(request: ImportRequest, onSuccess?: () => void): void {
    const isNewFile = request.file !== preview?.file;
    previewMutation.mutate(request, {
      onSuccess(result) {
        setPreview({ ...request, importId: uuid.v4(), result });
        // A draft that changed during the request has choices that were not sent.
        setDraft(currentDraft => (currentDraft === draft ? {} : currentDraft));
        onSuccess?.();
      },
      onError: isNewFile ? undefined : showUploadError,
    });
  }

  function saveImport({ importId, result, ...request }: Preview): void {
    function handleError(error: Error): void {
      if (hasErrorCode(error, 'importAlreadySaved')) setSavedResult(result);
      else if (hasErrorCode(error, 'importHasErrors')) {
        showToast({ kind: 'error', message: t('imports.outdated') });
        requestPreview(request);
      } else showUploadError(error);
      if (hasUnknownOutcome(error)) setUnconfirmedImportId(importId);
    }
    dismissErrorToast();
    saveMutation.mutate(
      { ...request, importId },
      { onSuccess: data => setSavedResult(data), onError: handleError },
    );
  }

  function previewFile(file: PickedFile | null): void {
    if (!file) return;
    const answers = preview ? pickReusableAnswers(draft, preview.result, preview.answers) : {};
    // The copy identifies this pick: a file with the same URI can have new content.
    requestPreview({ file: { ...file }, answers, endsMissingRoles: false });
  }

  function pickFile(): void {
    services.filePicker
      .pickDocument('spreadsheet')
      .then(previewFile, () => showToast({ kind: 'error', message: t('files.pickFailed') }));
  }

  /** Returns the state of a picked file that has no preview yet. */
  function getNewFileState(): ImportState | undefined {
    const { variables: request, isPending, error } = previewMutation;
    if (!request || request.file === preview?.file) return undefined;
    const fileName = request.file.name;
    if (isPending) return { step: 'checking', progress: { fileName, fraction, cancelUpload } };
    if (!error || hasErrorCode(error, 'uploadCancelled')) return undefined;
    return { step: 'failed', fileName, error, retryPreview: () => requestPreview(request) };
  }

  function getPreviewedFileState(): ImportState {
    if (!preview) return { step: 'start' };
    const { file, answers, endsMissingRoles, result } = preview;
    const fileName = file.name;
    if (savedResult) return { step: 'done', fileName, result: savedResult, endsMissingRoles };
    if (saveMutation.isPending) {
      // At `fraction` 1 the server has the whole file, and imports it also after an abort.
      return {
        step: 'saving',
        progress: { fileName, fraction, ...(fraction < 1 && { cancelUpload }) },
      };
    }
    const unsentAnswers = getUnsentAnswers(draft, result, answers);
    return {
      ...preview,
      step: 'preview',
      draft,
      setDraft,
      hasUnsentAnswers: Object.keys(unsentAnswers).length > 0,
      progress: previewMutation.isPending ? { fileName, fraction, cancelUpload } : undefined,
      isUnconfirmed: unconfirmedImportId === preview.importId,
      endsMissingRoles: previewMutation.isPending
        ? previewMutation.variables.endsMissingRoles
        : endsMissingRoles,
      setEndsMissingRoles: isOn => requestPreview({ file, answers, endsMissingRoles: isOn }),
      sendAnswers(onSuccess) {
        dismissErrorToast();
        requestPreview(
          { file, answers: { ...answers, ...unsentAnswers }, endsMissingRoles },
          onSuccess,
        );
      },
      saveImport: () => saveImport(preview),
    };
  }

  return {
    state: getNewFileState() ?? getPreviewedFileState(),
    hasUnsavedAnswers: !savedResult && Object.keys({ ...preview?.answers, ...draft }).length > 0,
    pickFile,
  };
}
