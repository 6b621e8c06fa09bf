import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assertFileSize } from '@data/api/assertFileSize';
import type { PickedFile } from '@domain/services/fileServices';
import { maxFileBytes, type FilePurpose, type StoredFile } from '@stickside/contract';

import { useToast } from '../feedback';
import { useRuntime } from '../runtime';
import { useUploadMutationKey } from './useIsUploading';

export const maxFileMegabytes = maxFileBytes / 1024 / 1024;

export interface FileUpload {
  /** Opens the photo library, and uploads the chosen photo. */
  uploadPhoto: () => void;
  /** Opens the document picker, and uploads the chosen PDF or image. */
  uploadDocument: () => void;
  /** The running upload, with `fraction` from 0 to 1. */
  progress?: { fileName: string; fraction: number };
}

/** Picks and uploads one file at a time. A failure shows a toast. */
export function useFileUpload(
  purpose: FilePurpose,
  onUploaded: (file: StoredFile) => void,
): FileUpload {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { showToast, showErrorToast } = useToast();
  const [fraction, setFraction] = useState(0);
  const upload = useMutation({
    mutationKey: useUploadMutationKey(),
    mutationFn(file: PickedFile) {
      assertFileSize(file, maxFileBytes);
      return api.upload('uploadFile', { query: { purpose } }, file, setFraction);
    },
    onMutate: () => setFraction(0),
    onSuccess: file => onUploaded(file),
    onError: showErrorToast,
  });

  function uploadSelection(selection: Promise<PickedFile | null>): void {
    selection.then(
      file => file && upload.mutate(file),
      () => showToast({ kind: 'error', message: t('files.pickFailed') }),
    );
  }

  return {
    uploadPhoto: () => uploadSelection(services.filePicker.pickPhoto()),
    uploadDocument: () => uploadSelection(services.filePicker.pickDocument('attachment')),
    progress: upload.isPending ? { fileName: upload.variables.name, fraction } : undefined,
  };
}
