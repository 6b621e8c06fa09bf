import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@data/createId';
import { getRouteQueryKey } from '@data/query/routeQueries';
import type { NewsItem, RouteInput } from '@stickside/contract';
import { useRouteMutation } from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

/** Returns a function that updates the item `id`, or without `id` publishes one. */
export function useSaveNewsItem(
  id: string | undefined,
): (body: RouteInput<'createNewsItem'>['body']) => Promise<NewsItem> {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { showToast } = useToast();
  const [newId] = useState(createId);
  const options = {
    onSuccess(item: NewsItem): void {
      queryClient.setQueryData(getRouteQueryKey('getNewsItem', { params: { id: item.id } }), item);
      showToast({ message: t(id ? 'common.saved' : 'news.published') });
    },
  };
  const createItem = useRouteMutation('createNewsItem', options);
  const updateItem = useRouteMutation('updateNewsItem', options);
  return async body => {
    if (id) return updateItem.mutateAsync({ params: { id }, body });
    const isRetry = createItem.isError;
    const item = await createItem.mutateAsync({ body: { ...body, id: newId } });
    // If only the first response was lost, the server has kept the draft as it was then.
    return isRetry ? updateItem.mutateAsync({ params: { id: newId }, body }) : item;
  };
}
