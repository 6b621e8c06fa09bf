import { useIsMutating } from '@tanstack/react-query';

export const uploadMutationKey = ['uploadFile'];

/** Whether `useFileUpload` is sending a file, which a form would lose by saving now. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: uploadMutationKey }) > 0;
}
