import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { sponsorRouteNames } from '@data/query/routeGroups';
import type { Sponsor, sponsorBodySchema } from '@stickside/contract';
import {
  useRouteMutation,
  useRouteQuery,
  useSaveMutation,
  type RouteMutation,
  type RouteQuery,
  type SaveMutation,
} from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

type SponsorValues = z.output<typeof sponsorBodySchema>;

export function useSponsorsQuery(): RouteQuery<'listSponsors'> {
  return useRouteQuery('listSponsors', {});
}

/** Updates sponsor `sponsorId`, or creates one when it is undefined. */
export function useSaveSponsorMutation(
  sponsorId: string | undefined,
): SaveMutation<SponsorValues, Sponsor> {
  const { api } = useRuntime();
  return useSaveMutation({
    id: sponsorId,
    create: body => api.request('createSponsor', { body }),
    update: (id, body) => api.request('updateSponsor', { params: { id }, body }),
    invalidates: sponsorRouteNames,
  });
}

export function useDeleteSponsorMutation(): RouteMutation<'deleteSponsor'> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useRouteMutation('deleteSponsor', {
    invalidates: sponsorRouteNames,
    onSuccess: () => showToast({ message: t('sponsors.deleted') }),
  });
}
