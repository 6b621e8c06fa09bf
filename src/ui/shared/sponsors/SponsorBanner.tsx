import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Sponsor } from '@stickside/contract';

import { ServerImage, Touchable, Typography } from '../components';
import { useLinkOpener } from '../feedback';
import { defineThemedStyles, radii } from '../theme';

export const sponsorBannerAspectRatio = 5;

/** Opens the sponsor's link. The name is the fallback for an image that does not load. */
export function SponsorBanner({ sponsor }: { sponsor: Sponsor }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openUrl } = useLinkOpener();
  return (
    <Touchable
      role="link"
      aria-label={t('sponsors.bannerLabel', { name: sponsor.name })}
      onPress={() => openUrl(sponsor.linkUrl)}
      style={styles.banner}
    >
      <ServerImage
        url={sponsor.imageUrl}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
        fallback={
          <Typography variant="heading" color="onBrand" numberOfLines={1}>
            {sponsor.name}
          </Typography>
        }
      />
    </Touchable>
  );
}

const useStyles = defineThemedStyles(palette => ({
  banner: {
    aspectRatio: sponsorBannerAspectRatio,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    // White in both themes, because a transparent logo is usually drawn for a white page.
    backgroundColor: palette.onHero,
  },
}));
