import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getNameSegments } from '@domain/matches/fixtureNames';
import type { TeamMarker } from '@domain/teams/teamMarkers';
import type { TeamReference } from '@stickside/contract';

import { getFittingVariant, Icon, Inline, Typography } from '../components';
import { useOptionalSession } from '../runtime';
import { textStyles, useHasLargeText, type ColorName, type TextVariant } from '../theme';
import { NameLine } from './NameLine';
import { useTeamMarker } from './useTeamMarker';

const markerIcons = {
  personal: { name: 'shield-account', color: 'primary', heroColor: 'brand' },
  favourite: { name: 'star', color: 'favourite', heroColor: 'favouriteOnHero' },
} as const;

interface TeamMarkerIconProps {
  marker: TeamMarker;
  size: number;
  isOnHero?: boolean;
  color?: ColorName;
}

export function TeamMarkerIcon({ marker, size, isOnHero, color }: TeamMarkerIconProps): ReactNode {
  const { t } = useTranslation();
  const icon = markerIcons[marker];
  return (
    <Icon
      name={icon.name}
      size={size}
      color={color ?? (isOnHero ? icon.heroColor : icon.color)}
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
  /** Overrides the colour of the name and the marker, on a filled background. */
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

/**
 * Draws every team name: bold with a shield or a star for a personal or favourite team. Only the
 * club's part is ever truncated. A title, large text and a name without that part wrap instead.
 */
export function TeamName({
  teamId,
  name,
  variant = 'body',
  isOnHero,
  color,
  maxFontSizeMultiplier,
}: TeamNameProps): ReactNode {
  const marker = useTeamMarker(teamId);
  const hasLargeText = useHasLargeText();
  const isTitle = variant === 'title';
  const unmarkedWeight = isTitle ? 'semiBold' : 'regular';
  const club = useOptionalSession()?.club;
  const segments = club && !isTitle && !hasLargeText && getNameSegments({ teamId, name }, club);
  const textProps = {
    variant,
    weight: marker ? 'extraBold' : unmarkedWeight,
    color: color ?? (isOnHero ? 'onHero' : 'text'),
    maxFontSizeMultiplier,
  } as const;
  return (
    <Inline gap="xs" style={styles.shrinking}>
      {marker && (
        <TeamMarkerIcon
          marker={marker}
          size={textStyles[getFittingVariant(variant, name)].fontSize + 1}
          isOnHero={isOnHero}
          color={color}
        />
      )}
      {segments ? (
        <NameLine {...textProps} segments={segments} />
      ) : (
        <Typography {...textProps} style={styles.shrinking}>
          {name}
        </Typography>
      )}
    </Inline>
  );
}

/** Small team names that wrap, as the subtitle of a row. */
export function TeamNameList({ teams }: { teams: readonly TeamReference[] }): ReactNode {
  return (
    <Inline wraps>
      {teams.map(({ id, name }) => (
        <TeamName key={id} teamId={id} name={name} variant="caption" />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1, maxWidth: '100%' } });
