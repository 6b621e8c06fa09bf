import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createRouteFilter } from '@data/query/routeQueries';
import type { MatchDetail, PlannedMatch, RefereePlan } from '@stickside/contract';
import { useCacheDetail } from '@ui/shared/activities/activityQueries';
import { useRouteQuery, type RouteMutation, type RouteQuery } from '@ui/shared/api';
import { useDutyMutation } from '@ui/shared/duties/dutyResponseQueries';
import type { DutyResponder } from '@ui/shared/duties/DutyRow';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

/** Without `date` it reads the next match day. */
export function useRefereePlanQuery(date: string | undefined): RouteQuery<'getRefereePlan'> {
  return useRouteQuery(
    'getRefereePlan',
    { query: { date } },
    { placeholderData: keepPreviousData },
  );
}

function copyReferees(match: PlannedMatch, detail: MatchDetail): PlannedMatch {
  const { referees = [], refereeMembers = [], requiredRefereeCount = 0 } = detail;
  return {
    ...match,
    requiredRefereeCount,
    referees,
    refereeMembers: refereeMembers.map(({ id, name, state = 'assigned' }) => ({ id, name, state })),
  };
}

/** Returns a function that writes a response to the cached detail and plans, ahead of their refetch. */
function useCacheReferees(): (detail: MatchDetail) => void {
  const { queryClient } = useRuntime();
  const cacheDetail = useCacheDetail();
  return detail => {
    cacheDetail(detail);
    queryClient.setQueriesData<RefereePlan>(
      createRouteFilter(['getRefereePlan']),
      plan =>
        plan && {
          ...plan,
          items: plan.items.map(match =>
            match.id === detail.id ? copyReferees(match, detail) : match,
          ),
        },
    );
  };
}

export function useRefereeMutation<Name extends 'updateAssignments' | 'updateMatch'>(
  routeName: Name,
): RouteMutation<Name> {
  return useDutyMutation(routeName, useCacheReferees());
}

export function useRefereeResponder({ id, team }: MatchDetail, memberId: string): DutyResponder {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const cacheReferees = useCacheReferees();
  const acceptMutation = useDutyMutation('acceptRefereeing', detail => {
    cacheReferees(detail);
    showToast({ message: t('referees.acceptedToast') });
  });
  const declineMutation = useDutyMutation('declineRefereeing', cacheReferees);
  const input = { params: { id, memberId }, query: { teamId: team?.id } };
  return {
    acceptDuty: body => acceptMutation.mutate({ ...input, body }),
    declineDuty: body => declineMutation.mutateAsync({ ...input, body }),
    isPending: acceptMutation.isPending || declineMutation.isPending,
    declineTexts: { title: t('referees.declineTitle'), hint: t('referees.declineHint') },
  };
}
