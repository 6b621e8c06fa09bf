import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { assertFileSize } from '@data/api/ApiError';
import {
  activityRouteNames,
  locationRouteNames,
  memberRouteNames,
  pouleRouteNames,
} from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { PickedFile } from '@domain/services/fileServices';
import { maxImportFileBytes, type ImportResult, type RouteName } from '@stickside/contract';
import { useErrorFeedback } from '@ui/shared/api';
import type { RootParamList } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';

export type ImportTarget = RootParamList['Import'];
export type ImportKind = ImportTarget['kind'];

type ImportMutation = UseMutationResult<ImportResult, Error, PickedFile>;

interface UploadOptions {
  createCancelSignal: () => AbortSignal;
  target: ImportTarget;
  onProgress: (fraction: number) => void;
}

interface SaveImportOptions extends UploadOptions {
  endsMissingRoles: boolean;
  onError: (error: Error, file: PickedFile) => void;
}

const uploadRouteNames = { members: 'importMembers', matches: 'importMatches' } as const;

const invalidatedRouteNames: Record<ImportKind, readonly RouteName[]> = {
  members: memberRouteNames,
  matches: [...activityRouteNames, ...locationRouteNames],
  poule: pouleRouteNames,
};

function useImportUpload({
  target,
  onProgress,
  createCancelSignal,
}: UploadOptions): (
  file: PickedFile,
  query: { dryRun?: string; endMissingRoles?: string },
) => Promise<ImportResult> {
  const { api } = useRuntime();
  return (file, query) => {
    assertFileSize(file, maxImportFileBytes);
    onProgress(0);
    const signal = createCancelSignal();
    return target.kind === 'poule'
      ? api.upload(
          'importPoule',
          { params: { id: target.pouleId }, query },
          file,
          onProgress,
          signal,
        )
      : api.upload(uploadRouteNames[target.kind], { query }, file, onProgress, signal);
  };
}

export function usePreviewImportMutation(options: UploadOptions): ImportMutation {
  const uploadFile = useImportUpload(options);
  return useMutation({ mutationFn: file => uploadFile(file, { dryRun: 'true' }) });
}

export function useSaveImportMutation({
  endsMissingRoles,
  onError,
  ...options
}: SaveImportOptions): ImportMutation {
  const { queryClient } = useRuntime();
  const uploadFile = useImportUpload(options);
  return useMutation({
    mutationFn: file => uploadFile(file, endsMissingRoles ? { endMissingRoles: 'true' } : {}),
    ...useErrorFeedback(onError),
    // Also after an error, because the server may have committed a request that timed out.
    onSettled: () =>
      invalidateRoutes(queryClient, [
        ...invalidatedRouteNames[options.target.kind],
        'listAuditEntries',
      ]),
  });
}
