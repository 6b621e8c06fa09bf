import type { QueryClient } from '@tanstack/react-query';

import { isOnAgenda } from '@domain/activities/agenda';
import { addDays, getDayStart, getLocalDate } from '@domain/dates';
import type { Clock } from '@domain/services/deviceServices';
import {
  agendaDayCount,
  weekDetailsDayCount,
  type ActivityDetail,
  type RouteOutput,
} from '@stickside/contract';

import type { ApiClient } from '../api/ApiClient';
import { isRetryableError } from '../api/ApiError';
import type { Favourites } from '../Favourites';
import { detailRouteNames, evictDetails } from './activityCache';
import { getRouteQueryKey } from './routeQueries';

interface AgendaLoaderDependencies {
  api: ApiClient;
  queryClient: QueryClient;
  favourites: Favourites;
  clock: Clock;
}

interface AgendaRequest {
  query: { teamIds: string | undefined; from: string };
  favouriteTeamIds: string[];
  /** From `Date.now`, as TanStack Query's `dataUpdatedAt` is. */
  requestedAtMs: number;
}

/** Requests the agenda and, in parallel, its first week's details, which it caches for offline use. */
export class AgendaLoader {
  /** The latest request for details, while it is in flight or after a retryable error. */
  private incompleteRequest: AgendaRequest | undefined;

  constructor(private readonly dependencies: AgendaLoaderDependencies) {}

  /** Resolves without waiting for the details. */
  async loadHome(): Promise<RouteOutput<'getHome'>> {
    const request = this.createRequest();
    const homePromise = this.dependencies.api.request('getHome', { query: request.query });
    void this.loadWeekDetails(request);
    const home = await homePromise;
    this.evictMissingDetails(request, agendaDayCount, home.items);
    return home;
  }

  /** Replaces a request for details that has failed, or that may have read outdated rows. */
  repeatIncompleteRequest(): void {
    if (this.incompleteRequest) void this.loadWeekDetails(this.createRequest());
  }

  /** Ignores the response to the request for details in flight. */
  discardIncompleteRequest(): void {
    this.incompleteRequest = undefined;
  }

  private createRequest(): AgendaRequest {
    const { favourites, clock } = this.dependencies;
    const favouriteTeamIds = favourites.getTeamIds();
    const from = getDayStart(getLocalDate(clock.now()));
    const query = { teamIds: favouriteTeamIds.join(',') || undefined, from };
    return { query, favouriteTeamIds, requestedAtMs: Date.now() };
  }

  private async loadWeekDetails(request: AgendaRequest): Promise<void> {
    this.incompleteRequest = request;
    let week: RouteOutput<'getWeekDetails'> | undefined;
    try {
      week = await this.dependencies.api.request('getWeekDetails', { query: request.query });
    } catch (error) {
      // Not reported: a detail's screen sends its own request, and shows that one's error.
      if (isRetryableError(error)) return;
    }
    if (this.incompleteRequest !== request) return;
    this.incompleteRequest = undefined;
    if (week) this.cacheWeekDetails(request, week);
  }

  private cacheWeekDetails(request: AgendaRequest, week: RouteOutput<'getWeekDetails'>): void {
    const details = [...week.matches, ...week.trainings, ...week.events];
    this.evictMissingDetails(request, weekDetailsDayCount, details);
    for (const detail of details) this.cacheDetail(request, detail);
    for (const match of [...week.matches, ...week.otherMatchSides]) {
      if (match.sides.length > 1) this.cacheDetail(request, match, match.team?.id);
    }
  }

  /** `teamId` selects the key that a match's side switch reads. */
  private cacheDetail(
    { requestedAtMs }: AgendaRequest,
    detail: ActivityDetail,
    teamId?: string,
  ): void {
    const { queryClient } = this.dependencies;
    const input = { params: { id: detail.id }, ...(teamId && { query: { teamId } }) };
    const queryKey = getRouteQueryKey(detailRouteNames[detail.itemType], input);
    if ((queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > requestedAtMs) return;
    queryClient.setQueryData(queryKey, detail, { updatedAt: requestedAtMs });
    // A detail that is opened online is still refetched.
    void queryClient.invalidateQueries({
      queryKey,
      exact: true,
      type: 'inactive',
      refetchType: 'none',
    });
  }

  /** Evicts the details that belong in a response for today and `dayCount` more days, but are not in `items`. */
  private evictMissingDetails(
    { query: { from }, favouriteTeamIds, requestedAtMs }: AgendaRequest,
    dayCount: number,
    items: { id: string }[],
  ): void {
    const ids = new Set(items.map(({ id }) => id));
    const lastDay = addDays(getLocalDate(from), dayCount);
    evictDetails(
      this.dependencies.queryClient,
      requestedAtMs,
      detail =>
        !ids.has(detail.id) &&
        isOnAgenda(detail, from, favouriteTeamIds) &&
        getLocalDate(detail.startsAt) <= lastDay,
    );
  }
}
