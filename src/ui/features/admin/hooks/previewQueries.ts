import type { AdminChange } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  type RouteMutation,
  type RouteQuery,
} from '@ui/shared/api';

export function useChangePreviewQuery(
  change: AdminChange,
  enabled: boolean,
): RouteQuery<'previewChange'> {
  return useRouteQuery('previewChange', { body: { change } }, { enabled, staleTime: 0 });
}

export function useChangePreviewMutation(): RouteMutation<'previewChange'> {
  return useRouteMutation('previewChange', { invalidates: [] });
}
