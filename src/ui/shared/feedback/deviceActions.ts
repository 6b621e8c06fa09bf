import { useTranslation } from 'react-i18next';

import type { MapDestination } from '@domain/services/deviceServices';

import { useServices } from '../runtime';
import { useToast } from './useToast';

interface LinkActions {
  openUrl: (url: string) => void;
  openMaps: (destination: MapDestination) => void;
  openAppSettings: () => void;
}

/** Opens other apps, and shows a toast when none handles the link. */
export function useLinkOpener(): LinkActions {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const { showToast } = useToast();
  const showFailure = (): void => showToast({ kind: 'error', message: t('common.linkFailed') });
  return {
    openUrl: url => void linkOpener.openUrl(url).catch(showFailure),
    openMaps: destination => void linkOpener.openMaps(destination).catch(showFailure),
    openAppSettings: () => void linkOpener.openAppSettings().catch(showFailure),
  };
}

/** Returns a function that copies `text`, and shows `message` as a toast. */
export function useCopyText(message: string): (text: string) => void {
  const { clipboard } = useServices();
  const { showToast } = useToast();
  return text => {
    clipboard.copyText(text);
    showToast({ message });
  };
}

/** Returns a function that opens the system's share sheet with `text`. A failure shows a toast. */
export function useShareText(): (text: string) => void {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const { showToast } = useToast();
  const showFailure = (): void => showToast({ kind: 'error', message: t('common.shareFailed') });
  return text => void shareSheet.shareText(text).catch(showFailure);
}
