import { useTranslation } from 'react-i18next';

import type { NotificationKind } from '@stickside/contract';
import type { IconName } from '@ui/shared/components';
import { useSession } from '@ui/shared/runtime';
import type { Tone } from '@ui/shared/theme';

export interface KindDescription {
  kind: NotificationKind;
  icon: IconName;
  tone: Tone;
  label: string;
  hint: string;
}

const kindStyles = [
  { kind: 'activityChange', icon: 'calendar-alert-outline', tone: 'danger' },
  { kind: 'duty', icon: 'whistle', tone: 'duty' },
  { kind: 'news', icon: 'newspaper-variant-outline', tone: 'primary' },
  { kind: 'reminder', icon: 'bell-ring-outline', tone: 'training' },
  { kind: 'message', icon: 'message-outline', tone: 'event' },
] as const;

/** Returns the kinds of notification that the user can receive, the most urgent first. */
export function useNotificationKinds(): KindDescription[] {
  const { t } = useTranslation();
  const { club, member } = useSession();
  return kindStyles
    .filter(({ kind }) => (member ? kind !== 'message' || club.modules.chat : kind === 'news'))
    .map(style => ({
      ...style,
      label: t(`notifications.kinds.${style.kind}`),
      hint: t(`notifications.kindHints.${style.kind}`),
    }));
}
