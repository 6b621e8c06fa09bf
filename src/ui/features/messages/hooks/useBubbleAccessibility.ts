import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useLinkOpener } from '@ui/shared/feedback';
import { splitLinks } from '@ui/shared/links/linkParsing';

/**
 * Returns the screen reader actions of a bubble: its menu, and each link in `body`, because
 * VoiceOver does not focus the children of an accessible view.
 */
export function useBubbleAccessibility(
  body: string,
  openMenu: () => void,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction' | 'onAccessibilityTap'> {
  const { t } = useTranslation();
  const { openUrl } = useLinkOpener();
  const segments = useMemo(() => splitLinks(body), [body]);
  return {
    accessibilityActions: [
      { name: 'activate', label: t('messages.openMenu') },
      ...segments.flatMap(({ text, url }) =>
        url ? { name: url, label: t('messages.openLink', { link: text }) } : [],
      ),
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      actionName === 'activate' ? openMenu() : openUrl(actionName),
    // A double tap is `activate` on Android, and `onAccessibilityTap` on iOS.
    onAccessibilityTap: openMenu,
  };
}
