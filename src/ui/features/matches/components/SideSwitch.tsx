import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { MatchDetail } from '@stickside/contract';
import { ChipGroup, Inline, Typography } from '@ui/shared/components';
import { TeamName } from '@ui/shared/teams/TeamName';
import { usePalette } from '@ui/shared/theme';

interface SideSwitchProps {
  match: MatchDetail;
  isLoading: boolean;
  onChange: (teamId: string) => void;
}

/** For a user who may read both of the club's sides. The selected chip is the side on screen. */
export function SideSwitch({ match, isLoading, onChange }: SideSwitchProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  if (match.sides.length < 2) return null;
  return (
    <Inline wraps>
      <Typography variant="caption" weight="semiBold" color="textMuted">
        {t('matches.detailsFor')}
      </Typography>
      <ChipGroup
        label={t('matches.detailsFor')}
        choices={match.sides.map(({ id, name }) => ({ value: id, label: name }))}
        value={match.team?.id}
        onChange={onChange}
        renderLabel={({ value, label }, isSelected) => (
          <TeamName
            teamId={value}
            name={label}
            variant="caption"
            color={isSelected ? 'onPrimary' : undefined}
          />
        )}
      />
      {isLoading && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={palette.primary}
        />
      )}
    </Inline>
  );
}
