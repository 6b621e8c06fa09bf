import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, assertFileSize } from '@data/api/ApiError';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { PickedFile } from '@domain/services/fileServices';
import { maxImportFileBytes, type ImportResult } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import type { RootParamList } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';

type ImportTarget = RootParamList['Import'];
export type ImportKind = ImportTarget['kind'];

const routeNames = { members: 'importMembers', matches: 'importMatches' } as const;

type ImportState =
  | { step: 'start' }
  | { step: 'checking' | 'saving'; fileName: string; fraction: number }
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
  const { api, services, queryClient } = useRuntime();
  const { showToast, showErrorToast } = useToast();
  const [fraction, setFraction] = useState(0);
  const [endsMissingRoles, setEndsMissingRoles] = useState(false);

  function uploadFile(
    file: PickedFile,
    query: { dryRun?: string; endMissingRoles?: string },
  ): Promise<ImportResult> {
    assertFileSize(file, maxImportFileBytes);
    setFraction(0);
    return target.kind === 'poule'
      ? api.upload('importPoule', { params: { id: target.pouleId }, query }, file, setFraction)
      : api.upload(routeNames[target.kind], { query }, file, setFraction);
  }

  const preview = useMutation({
    mutationFn: (file: PickedFile) => uploadFile(file, { dryRun: 'true' }),
  });
  const saving = useMutation({
    mutationFn: (file: PickedFile) =>
      uploadFile(file, endsMissingRoles ? { endMissingRoles: 'true' } : {}),
    onError(error, file) {
      showErrorToast(error);
      // The club's data has changed since the dry run.
      if (hasErrorCode(error, 'importHasErrors')) preview.mutate(file);
    },
    // After a timeout the server may still have saved the file.
    onSettled: () => invalidateRoutes(queryClient),
  });

  function previewFile(file: PickedFile | null): void {
    if (!file) return;
    setEndsMissingRoles(false);
    preview.mutate(file);
  }

  function pickFile(): void {
    services.filePicker
      .pickDocument('spreadsheet')
      .then(previewFile, () => showToast({ kind: 'error', message: t('files.pickFailed') }));
  }

  function getState(): ImportState {
    if (preview.isIdle) return { step: 'start' };
    const file = preview.variables;
    const fileName = file.name;
    if (preview.isPending) return { step: 'checking', fileName, fraction };
    if (preview.isError) {
      return {
        step: 'failed',
        fileName,
        error: preview.error,
        retryPreview: () => preview.mutate(file),
      };
    }
    if (saving.isPending) return { step: 'saving', fileName, fraction };
    if (saving.isSuccess) return { step: 'done', fileName, result: saving.data };
    return {
      step: 'preview',
      fileName,
      result: preview.data,
      saveImport: () => saving.mutate(file),
    };
  }

  return { state: getState(), pickFile, endsMissingRoles, setEndsMissingRoles };
}
