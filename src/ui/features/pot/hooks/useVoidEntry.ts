import { useTranslation } from 'react-i18next';

import { invalidateRoutes } from '@data/query/routeQueries';
import { useRouteMutation } from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';

import { potRouteNames } from '../potRouteNames';
import { usePotFormatters } from './usePotFormatters';

export function useVoidEntry(): (entryId: string) => void {
  const { t } = useTranslation();
  const { queryClient } = useRuntime();
  const { showToast, showErrorToast } = useToast();
  const { formatEntry } = usePotFormatters();
  const { mutate } = useRouteMutation('voidPotEntry', {
    invalidates: potRouteNames,
    onSuccess: entry => showToast({ message: t('pot.entryVoided', { entry: formatEntry(entry) }) }),
    onError(error) {
      showErrorToast(error);
      // The refetch removes the button of an entry whose void period has ended.
      invalidateRoutes(queryClient, potRouteNames);
    },
  });
  return id => mutate({ params: { id } });
}
