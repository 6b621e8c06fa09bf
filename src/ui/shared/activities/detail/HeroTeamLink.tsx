import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TeamReference } from '@stickside/contract';

import { Touchable } from '../../components';
import { useRootNavigation } from '../../navigation';
import { TeamName } from '../../teams/TeamName';
import { textStyles, touchTargetSize, type TextVariant } from '../../theme';

interface HeroTeamLinkProps {
  team: TeamReference;
  variant?: TextVariant;
}

/** A team's name in a green header, which opens the team's page. */
export function HeroTeamLink({ team, variant = 'body' }: HeroTeamLinkProps): ReactNode {
  const navigation = useRootNavigation();
  // The target has its full size, while the layout counts only the text.
  const marginVertical = (textStyles[variant].lineHeight - touchTargetSize) / 2;
  return (
    <View style={styles.container}>
      <Touchable
        onPress={() => navigation.navigate('Team', { team })}
        style={[styles.link, { marginVertical, paddingVertical: -marginVertical }]}
      >
        <TeamName teamId={team.id} name={team.name} variant={variant} isOnHero />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga ignores the top margin of a direct child of a wrapping row when it aligns that child.
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
  link: { justifyContent: 'center' },
});
