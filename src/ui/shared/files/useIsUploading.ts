import { useRoute } from '@react-navigation/native';
import { useIsMutating, type MutationKey } from '@tanstack/react-query';

/** The key names the screen, so that an upload from a closed form does not block the next one. */
export function useUploadMutationKey(): MutationKey {
  return ['uploadFile', useRoute().key];
}

/** Whether this screen is sending a file, which its form would lose by saving now. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey: useUploadMutationKey() }) > 0;
}
