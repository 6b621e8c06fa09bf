import type { DownloadLink } from '@stickside/contract';

import { useLinkOpener } from '../feedback';
import { useRuntime } from '../runtime';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';

/** Opens the signed URL that route `name` returns, so the browser never gets the session token. */
export function useDownloadMutation<
  Name extends 'createHoursExportLink' | 'createAttendanceExportLink',
>(name: Name): RouteMutation<Name> {
  const { api } = useRuntime();
  const { openUrl } = useLinkOpener();
  return useRouteMutation(name, {
    invalidates: [],
    onSuccess: ({ url }: DownloadLink) => openUrl(api.resolveUrl(url)),
  });
}
