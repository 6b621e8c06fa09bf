import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@data/api/ApiError';
import type { PickedFile } from '@domain/services/fileServices';
import type { ImportResult } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useUploadCancellation } from '@ui/shared/files';
import { useRuntime } from '@ui/shared/runtime';

import {
  usePreviewImportMutation,
  useSaveImportMutation,
  type ImportTarget,
} from './importQueries';

type ImportState =
  | { step: 'start' }
  | { step: 'checking' | 'saving'; fileName: string; fraction: number; cancelUpload?: () => void }
  | { step: 'failed'; fileName: string; error: Error; retryPreview: () => void }
  | { step: 'preview'; fileName: string; result: ImportResult; saveImport: () => void }
  | { step: 'done'; fileName: string; result: ImportResult };

interface ImportFlow {
  state: ImportState;
  pickFile: () => void;
  endsMissingRoles: boolean;
  setEndsMissingRoles: (endsMissingRoles: boolean) => void;
}

/** Uploads the picked file twice: as a dry run for the preview, and again to save it. */
export function useImport(target: ImportTarget): ImportFlow {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { showToast, showErrorToast } = useToast();
  const [fraction, setFraction] = useState(0);
  const [endsMissingRoles, setEndsMissingRoles] = useState(false);

  const { createCancelSignal, cancelUpload } = useUploadCancellation();
  const uploadOptions = { target, createCancelSignal, onProgress: setFraction };
  const previewMutation = usePreviewImportMutation(uploadOptions);
  const saveMutation = useSaveImportMutation({
    ...uploadOptions,
    endsMissingRoles,
    onError(error, file) {
      showErrorToast(error);
      // The club's data has changed since the dry run.
      if (hasErrorCode(error, 'importHasErrors')) previewMutation.mutate(file);
    },
  });

  function previewFile(file: PickedFile | null): void {
    if (!file) return;
    setEndsMissingRoles(false);
    previewMutation.mutate(file);
  }

  function pickFile(): void {
    services.filePicker
      .pickDocument('spreadsheet')
      .then(previewFile, () => showToast({ kind: 'error', message: t('files.pickFailed') }));
  }

  function getState(): ImportState {
    if (previewMutation.isIdle || hasErrorCode(previewMutation.error, 'uploadCancelled')) {
      return { step: 'start' };
    }
    const file = previewMutation.variables;
    const fileName = file.name;
    if (previewMutation.isPending) return { step: 'checking', fileName, fraction, cancelUpload };
    if (previewMutation.isError) {
      return {
        step: 'failed',
        fileName,
        error: previewMutation.error,
        retryPreview: () => previewMutation.mutate(file),
      };
    }
    if (saveMutation.isPending) {
      // At `fraction` 1 the server has the whole file, and imports it also after an abort.
      return { step: 'saving', fileName, fraction, ...(fraction < 1 && { cancelUpload }) };
    }
    if (saveMutation.isSuccess) return { step: 'done', fileName, result: saveMutation.data };
    return {
      step: 'preview',
      fileName,
      result: previewMutation.data,
      saveImport: () => saveMutation.mutate(file),
    };
  }

  return { state: getState(), pickFile, endsMissingRoles, setEndsMissingRoles };
}
