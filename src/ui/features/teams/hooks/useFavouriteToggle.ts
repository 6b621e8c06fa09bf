import { useTranslation } from 'react-i18next';

import { maxFavouriteTeamCount } from '@stickside/contract';
import { useToast } from '@ui/shared/feedback';
import { useRuntime } from '@ui/shared/runtime';
import { useIsFavouriteTeam } from '@ui/shared/teams/useTeamMarker';

export function useFavouriteToggle(teamId: string): {
  isFavourite: boolean;
  toggleFavourite: () => void;
} {
  const { t } = useTranslation();
  const { favourites } = useRuntime();
  const { showToast } = useToast();
  const isFavourite = useIsFavouriteTeam(teamId);
  function toggleFavourite(): void {
    if (isFavourite) favourites.removeTeams([teamId]);
    else if (!favourites.addTeam(teamId)) {
      showToast({
        kind: 'error',
        message: t('teams.limitReached', { limit: maxFavouriteTeamCount }),
      });
    }
  }
  return { isFavourite, toggleFavourite };
}
