import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline, Typography } from '@ui/shared/components';

interface HeroIdentityProps {
  image: ReactNode;
  name: string;
  details?: string;
}

/** A logo or an avatar beside a name, in the hero header. */
export function HeroIdentity({ image, name, details }: HeroIdentityProps): ReactNode {
  return (
    <Inline gap="md">
      {image}
      <View style={styles.texts}>
        <Typography variant="title" color="onHero">
          {name}
        </Typography>
        {details ? <Typography color="onHeroMuted">{details}</Typography> : null}
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
