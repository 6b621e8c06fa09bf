import { useMemo } from 'react';

import { isOnAgenda } from '@domain/activities/agenda';
import { applyAnswer } from '@domain/activities/attendance';
import { getDayStart } from '@domain/dates';
import type { AgendaItem } from '@stickside/contract';
import { usePendingAnswers } from '@ui/shared/attendance/useAttendance';
import { useToday } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

interface AgendaItems {
  /** As the server last sent them. They keep their identity while an answer is pending. */
  items: AgendaItem[];
  /** The same items with the pending answers applied. */
  answeredItems: AgendaItem[];
}

export function useAgendaItems(cachedItems: AgendaItem[]): AgendaItems {
  const todayStart = getDayStart(useToday());
  const favouriteTeamIds = useFavouriteTeamIds();
  const pendingAnswers = usePendingAnswers();
  const items = useMemo(
    () => cachedItems.filter(item => isOnAgenda(item, todayStart, favouriteTeamIds)),
    [cachedItems, todayStart, favouriteTeamIds],
  );
  const answeredItems = useMemo(
    () => items.map(item => pendingAnswers.reduce(applyAnswer<AgendaItem>, item)),
    [items, pendingAnswers],
  );
  return { items, answeredItems };
}
