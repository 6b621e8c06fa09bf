import { useRef } from 'react';

interface UploadCancellation {
  /** Returns the signal for the upload that starts now. */
  createCancelSignal: () => AbortSignal;
  cancelUpload: () => void;
}

export function useUploadCancellation(): UploadCancellation {
  const controller = useRef<AbortController>(null);
  return {
    createCancelSignal() {
      controller.current = new AbortController();
      return controller.current.signal;
    },
    cancelUpload: () => controller.current?.abort(),
  };
}
