import { useMemo } from 'react';

import { isOnAgenda, startsBeforeDay } from '@domain/activities/agenda';
import { applyAnswer } from '@domain/activities/attendance';
import { getDayStart } from '@domain/dates';
import { hasEnded, type AgendaItem, type RouteOutput } from '@stickside/contract';
import { usePendingAnswers } from '@ui/shared/attendance/useAttendance';
import { useNow, useToday } from '@ui/shared/runtime';
import { useFavouriteTeamIds } from '@ui/shared/teams/useTeamMarker';

interface AgendaItems {
  /** As the server last sent them, with the later events. They keep their identity while an answer is pending. */
  items: AgendaItem[];
  /** The same items with the pending answers applied. */
  answeredItems: AgendaItem[];
}

export function useAgendaItems({
  items: cachedItems,
  laterEvents,
}: RouteOutput<'getHome'>): AgendaItems {
  const now = useNow();
  const today = useToday();
  const todayStart = getDayStart(today);
  const favouriteTeamIds = useFavouriteTeamIds();
  const pendingAnswers = usePendingAnswers();
  const items = useMemo(
    () =>
      [...cachedItems, ...(laterEvents ?? [])]
        .filter(item => isOnAgenda(item, todayStart, favouriteTeamIds))
        // An activity from an earlier day is listed only while it runs.
        .filter(item => !(hasEnded(item, now) && startsBeforeDay(item, today))),
    [cachedItems, laterEvents, now, today, todayStart, favouriteTeamIds],
  );
  const answeredItems = useMemo(
    () => items.map(item => pendingAnswers.reduce(applyAnswer<AgendaItem>, item)),
    [items, pendingAnswers],
  );
  return { items, answeredItems };
}
