import { useRoute } from '@react-navigation/native';
import { useIsMutating, useMutation, type MutationKey } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { assertFileSize } from '@data/api/ApiError';
import type { PickedFile } from '@domain/services/fileServices';
import { maxFileBytes, type FilePurpose, type StoredFile } from '@stickside/contract';

import { useErrorFeedback } from '../api';
import { useToast } from '../feedback';
import { useRuntime } from '../runtime';
import { useUploadCancellation } from './useUploadCancellation';

export const maxFileMegabytes = maxFileBytes / 1024 / 1024;

export interface FileUpload {
  /** Opens the photo library, and uploads the chosen photo. */
  uploadPhoto: () => void;
  /** Opens the document picker, and uploads the chosen PDF or image. */
  uploadDocument: () => void;
  /** The running upload, with `fraction` from 0 to 1. */
  progress?: { fileName: string; fraction: number; cancelUpload?: () => void };
}

/** The key names the screen, so that an upload from a closed form does not block the next one. */
function useUploadMutationKey(): MutationKey {
  return ['uploadFile', useRoute().key];
}

/** Whether this screen is sending a file, which its form would lose by saving now. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: useUploadMutationKey() }) > 0;
}

/** Picks and uploads one file at a time. A failure shows a toast. */
export function useFileUpload(
  purpose: FilePurpose,
  onUploaded: (file: StoredFile) => void,
): FileUpload {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { showToast } = useToast();
  const { createCancelSignal, cancelUpload } = useUploadCancellation();
  const [fraction, setFraction] = useState(0);
  const uploadMutation = useMutation({
    mutationKey: useUploadMutationKey(),
    mutationFn(file: PickedFile) {
      assertFileSize(file, maxFileBytes);
      setFraction(0);
      return api.upload(
        'uploadFile',
        { query: { purpose } },
        file,
        setFraction,
        createCancelSignal(),
      );
    },
    onSuccess: file => onUploaded(file),
    ...useErrorFeedback(),
  });

  function uploadSelection(selection: Promise<PickedFile | null>): void {
    selection.then(
      file => file && uploadMutation.mutate(file),
      () => showToast({ kind: 'error', message: t('files.pickFailed') }),
    );
  }

  return {
    uploadPhoto: () => uploadSelection(services.filePicker.pickPhoto()),
    uploadDocument: () => uploadSelection(services.filePicker.pickDocument('attachment')),
    progress: uploadMutation.isPending
      ? { fileName: uploadMutation.variables.name, fraction, cancelUpload }
      : undefined,
  };
}
