import { useTranslation } from 'react-i18next';

import { useRouteMutation } from '@ui/shared/api';
import { useToast } from '@ui/shared/feedback';

import { usePotFormatters } from './usePotFormatters';

export const potRouteNames = ['getPot', 'listPots', 'listPotEntries'] as const;

export function useVoidEntry(): (entryId: string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { formatEntry } = usePotFormatters();
  const { mutate } = useRouteMutation('voidPotEntry', {
    invalidates: potRouteNames,
    onSuccess: entry => showToast({ message: t('pot.entryVoided', { entry: formatEntry(entry) }) }),
  });
  return id => mutate({ params: { id } });
}
