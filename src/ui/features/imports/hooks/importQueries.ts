import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { assertFileSize } from '@data/api/ApiError';
import { activityRouteNames, memberRouteNames, pouleRouteNames } from '@data/query/routeGroups';
import { invalidateRoutes } from '@data/query/routeQueries';
import type { PickedFile } from '@domain/services/fileServices';
import {
  maxImportFileBytes,
  type ImportAnswers,
  type ImportResult,
  type RouteName,
} from '@stickside/contract';
import type { RootParamList } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';

export type ImportTarget = RootParamList['Import'];
export type ImportKind = ImportTarget['kind'];

export interface ImportRequest {
  file: PickedFile;
  answers: ImportAnswers;
  endsMissingRoles: boolean;
  /** The server saves at most one import with this id. */
  importId?: string;
}

type ImportMutation = UseMutationResult<ImportResult, Error, ImportRequest>;

interface UploadOptions {
  createCancelSignal: () => AbortSignal;
  target: ImportTarget;
  onProgress: (fraction: number) => void;
}

const uploadRouteNames = { members: 'importMembers', matches: 'importMatches' } as const;

const invalidatedRouteNames: Record<ImportKind, readonly RouteName[]> = {
  members: memberRouteNames,
  matches: activityRouteNames,
  poule: pouleRouteNames,
};

function useImportUpload(
  { target, onProgress, createCancelSignal }: UploadOptions,
  baseQuery: { dryRun?: 'true' },
): (request: ImportRequest) => Promise<ImportResult> {
  const { api } = useRuntime();
  return ({ file, endsMissingRoles, ...fields }) => {
    assertFileSize(file, maxImportFileBytes);
    onProgress(0);
    const query = { ...baseQuery, ...(endsMissingRoles && { endMissingRoles: 'true' }) };
    const uploadArguments = [file, onProgress, createCancelSignal()] as const;
    return target.kind === 'poule'
      ? api.upload(
          'importPoule',
          { params: { id: target.pouleId }, query, fields },
          ...uploadArguments,
        )
      : api.upload(uploadRouteNames[target.kind], { query, fields }, ...uploadArguments);
  };
}

export function usePreviewImportMutation(options: UploadOptions): ImportMutation {
  return useMutation({ mutationFn: useImportUpload(options, { dryRun: 'true' }) });
}

export function useSaveImportMutation(options: UploadOptions): ImportMutation {
  const { queryClient } = useRuntime();
  return useMutation({
    mutationFn: useImportUpload(options, {}),
    // Also after an error, because the server may have committed a request that timed out.
    onSettled: () =>
      invalidateRoutes(queryClient, [
        ...invalidatedRouteNames[options.target.kind],
        'listAuditEntries',
      ]),
  });
}
