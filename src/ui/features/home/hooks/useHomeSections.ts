import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgendaItem, RecentResult } from '@stickside/contract';
import { useDaySections } from '@ui/shared/activities/list/useDaySections';
import type { ListSection } from '@ui/shared/layout';
import { useToday } from '@ui/shared/runtime';

export type HomeRow = AgendaItem | { id: 'results'; results: RecentResult[] };

/** Returns today, then `results`, then the other days, and last the items in `laterIds`. */
export function useHomeSections(
  items: AgendaItem[],
  laterIds: ReadonlySet<string>,
  results: RecentResult[],
): ListSection<HomeRow>[] {
  const { t } = useTranslation();
  const today = useToday();
  const dayItems = useMemo(() => items.filter(({ id }) => !laterIds.has(id)), [items, laterIds]);
  const daySections = useDaySections(dayItems, today);
  return useMemo(
    () => [
      ...daySections.filter(({ key }) => key === today),
      {
        key: 'results',
        title: t('home.results'),
        items: results.length > 0 ? [{ id: 'results' as const, results }] : [],
      },
      ...daySections.filter(({ key }) => key !== today),
      { key: 'later', title: t('home.later'), items: items.filter(({ id }) => laterIds.has(id)) },
    ],
    [daySections, today, results, items, laterIds, t],
  );
}
