import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Club } from '@stickside/contract';
import { LocationRow } from '@ui/shared/activities/detail';
import { Card, ClubLogo, ListRow, PitchLines } from '@ui/shared/components';
import { defineThemedStyles, spacing } from '@ui/shared/theme';

/** The club's logo and full name, and its address with Navigate. */
export function ClubCard({ club }: { club: Club }): ReactNode {
  const styles = useStyles();
  const { id, name, address } = club;
  return (
    <Card>
      <View style={styles.banner}>
        <PitchLines />
        <ClubLogo club={club} size={80} />
      </View>
      {address ? (
        <LocationRow location={{ id, name, address, lat: null, lng: null, subLocations: [] }} />
      ) : (
        <ListRow title={name} />
      )}
    </Card>
  );
}

const useStyles = defineThemedStyles(palette => ({
  banner: { alignItems: 'center', padding: spacing.xl, backgroundColor: palette.hero },
}));
