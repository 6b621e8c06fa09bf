import { useTranslation } from 'react-i18next';

import type { TeamReference } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useRootNavigation } from '@ui/shared/navigation';
import { useRuntime } from '@ui/shared/runtime';
import { useSubscribedTeamIds } from '@ui/shared/teams/useSubscribedTeamIds';

interface SubscriptionToggle {
  isSubscribed: boolean;
  /** Shows a toast with the effect, which without the push permission leads to the settings. */
  toggleSubscription: () => void;
}

export function useSubscriptionToggle({ id, name }: TeamReference): SubscriptionToggle {
  const { t } = useTranslation();
  const { favourites, services } = useRuntime();
  const navigation = useRootNavigation();
  const { showToast } = useToast();
  const isSubscribed = useSubscribedTeamIds().includes(id);

  async function showSubscribedToast(): Promise<void> {
    const permission = await services.push.getPermission().catch(() => 'denied');
    if (permission === 'granted') {
      showToast({ message: t('notifications.teams.enabled', { name }) });
      return;
    }
    showToast({
      kind: 'error',
      message: t('notifications.teams.blocked'),
      action: {
        label: t('notifications.teams.unblock'),
        onPress: () => navigation.navigate('NotificationSettings'),
      },
    });
  }

  function toggleSubscription(): void {
    favourites.setSubscribed(id, !isSubscribed);
    if (isSubscribed) showToast({ message: t('notifications.teams.disabled', { name }) });
    else void showSubscribedToast();
  }

  return { isSubscribed, toggleSubscription };
}
