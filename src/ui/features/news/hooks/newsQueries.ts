import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { newsRouteNames } from '@data/query/routeGroups';
import type { newsEditBodySchema, NewsItem } from '@stickside/contract';
import {
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  useSetRouteData,
  type PagedRouteQuery,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

type NewsValues = z.output<typeof newsEditBodySchema>;

export function useNewsQuery(): PagedRouteQuery<'listNews'> {
  return usePagedRouteQuery('listNews', { query: {} });
}

export function useNewsItemQuery(id: string): RouteQuery<'getNewsItem'> {
  return useRouteQuery('getNewsItem', { params: { id } });
}

const feedPollIntervalMs = 3_000;

/** Polls until the server's first read of the feed has succeeded. */
export function useNationalNewsQuery(): RouteQuery<'listNationalNews'> {
  return useRouteQuery(
    'listNationalNews',
    {},
    {
      refetchInterval: ({ state: { data } }) =>
        data?.isConfigured && data.fetchedAt === null ? feedPollIntervalMs : false,
    },
  );
}

/** Updates item `itemId`, or publishes one when it is undefined. */
export function useSaveNewsItemMutation(
  itemId: string | undefined,
): SaveMutation<NewsValues, NewsItem> {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { showToast } = useToast();
  const setRouteData = useSetRouteData();
  return useSaveMutation({
    id: itemId,
    create: body =>
      api.request('createNewsItem', {
        body: { ...body, attachmentFileIds: body.addedAttachmentFileIds },
      }),
    update: (id, body) => api.request('updateNewsItem', { params: { id }, body }),
    invalidates: newsRouteNames,
    onSuccess(item) {
      setRouteData('getNewsItem', { params: { id: item.id } }, item);
      showToast({ message: t(itemId ? 'common.saved' : 'news.published') });
    },
  });
}

export function useDeleteNewsItemMutation(onSuccess: () => void): RouteMutation<'deleteNewsItem'> {
  return useRouteMutation('deleteNewsItem', { invalidates: newsRouteNames, onSuccess });
}
