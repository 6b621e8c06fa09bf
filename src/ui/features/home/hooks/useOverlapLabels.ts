import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findOverlaps, type Overlap } from '@domain/activities/agenda';
import { listFamily } from '@domain/listFamily';
import { getFirstName, type AgendaItem } from '@stickside/contract';
import { useSession } from '@ui/shared/runtime';

/** Returns the overlap warning of each item that has one, by item id. */
export function useOverlapLabels(items: AgendaItem[]): Map<string, string> {
  const { t } = useTranslation();
  const { member } = useSession();
  return useMemo(() => {
    const family = member ? listFamily(member) : [];
    function buildLabel(overlaps: Overlap[]): string {
      if (family.length === 1) return t('home.overlapYou');
      const people = family.filter(({ id }) => overlaps.some(overlap => overlap.memberId === id));
      return t('home.overlapNames', {
        names: people.map(({ name }) => getFirstName(name)).join(', '),
      });
    }
    return new Map(
      [...findOverlaps(items)].map(([itemId, overlaps]) => [itemId, buildLabel(overlaps)]),
    );
  }, [items, member, t]);
}
