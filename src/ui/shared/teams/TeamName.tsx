import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TeamMarker } from '@domain/teams/teamMarkers';

import { Icon, Inline, Typography } from '../components';
import { textStyles, type TextVariant } from '../theme';
import { useTeamMarker } from './useTeamMarker';

const markerIcons = {
  personal: { name: 'shield-account', color: 'primary', heroColor: 'brand' },
  favourite: { name: 'star', color: 'favourite', heroColor: 'favouriteOnHero' },
} as const;

interface TeamMarkerIconProps {
  marker: TeamMarker;
  size: number;
  isOnHero?: boolean;
}

export function TeamMarkerIcon({ marker, size, isOnHero }: TeamMarkerIconProps): ReactNode {
  const { t } = useTranslation();
  const { name, color, heroColor } = markerIcons[marker];
  return (
    <Icon
      name={name}
      size={size}
      color={isOnHero ? heroColor : color}
      label={t(`common.teamMarkers.${marker}`)}
    />
  );
}

interface TeamNameProps {
  /** Null for another club's team. */
  teamId: string | null;
  name: string;
  variant?: TextVariant;
  isOnHero?: boolean;
}

/** Draws every team name: bold with a shield or a star for a personal or favourite team. */
export function TeamName({ teamId, name, variant = 'body', isOnHero }: TeamNameProps): ReactNode {
  const marker = useTeamMarker(teamId);
  return (
    <Inline gap="xs" style={styles.shrinking}>
      {marker && (
        <TeamMarkerIcon
          marker={marker}
          size={textStyles[variant].fontSize + 1}
          isOnHero={isOnHero}
        />
      )}
      <Typography
        variant={variant}
        weight={marker ? 'extraBold' : 'regular'}
        color={isOnHero ? 'onHero' : 'text'}
        numberOfLines={1}
        style={styles.shrinking}
      >
        {name}
      </Typography>
    </Inline>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1, maxWidth: '100%' } });
