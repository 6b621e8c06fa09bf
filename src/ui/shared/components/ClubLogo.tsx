import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Club } from '@stickside/contract';

import { defineThemedStyles, radii } from '../theme';
import { Icon } from './Icon';
import { ServerImage } from './ServerImage';

interface ClubLogoProps {
  club: Pick<Club, 'name' | 'logoUrl'>;
  size: number;
}

/** The club's logo, for a `hero` background. A null `logoUrl` falls back to the app's icon. */
export function ClubLogo({ club, size }: ClubLogoProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('common.clubLogo', { clubName: club.name })}>
      <ServerImage
        url={club.logoUrl}
        resizeMode="contain"
        style={{ width: size, height: size }}
        fallback={<Icon name="stick-and-ball" size={size} color="brand" />}
      />
    </View>
  );
}

/** The logo on a tile in the colour `hero`. */
export function ClubLogoTile({ club, size }: ClubLogoProps): ReactNode {
  const styles = useStyles();
  const borderRadius = Math.min(radii.control, size * 0.3);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius }]}>
      <ClubLogo club={club} size={size * 0.7} />
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.hero,
  },
}));
