import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitAtLongWords, splitFixtureName } from '@domain/matches/fixtureNames';
import type { FixtureSide } from '@stickside/contract';
import { Avatar, ClubLogo, Touchable, Typography } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';
import { useSession } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';
import { useTeamMarker } from '@ui/shared/teams/useTeamMarker';
import { spacing, touchTargetSize } from '@ui/shared/theme';

/** A side has under a third of the width, so most larger names would be truncated. */
const maxNameScale = 1.3;

/** A crest or initials above a team's name. One of the club's own teams opens its page. */
export function HeroSide({ side }: { side: FixtureSide }): ReactNode {
  const navigation = useRootNavigation();
  const { club } = useSession();
  const { teamId } = side;
  const marker = useTeamMarker(teamId);
  const { clubName, teamName } = splitFixtureName(side, club);
  const maxWrappedLineCount = teamName ? 2 : undefined;
  const content = (
    <>
      <View aria-hidden style={styles.crest}>
        {teamId ? (
          <ClubLogo club={club} size={52} />
        ) : (
          <Avatar name={clubName} size="medium" isOnHero />
        )}
      </View>
      {splitAtLongWords(clubName).map(({ text, isTruncatable }, index) => (
        <Typography
          key={index}
          color="onHero"
          weight={marker ? 'extraBold' : 'regular'}
          align="center"
          numberOfLines={isTruncatable ? 1 : maxWrappedLineCount}
          maxFontSizeMultiplier={maxNameScale}
        >
          {text}
        </Typography>
      ))}
      {teamName ? (
        <TeamName teamId={teamId} name={teamName} isOnHero maxFontSizeMultiplier={maxNameScale} />
      ) : null}
    </>
  );
  if (!teamId) {
    return (
      <View accessible style={styles.side}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Team', { team: { id: teamId, name: teamName ?? side.name } })
      }
      style={styles.side}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Yoga adds `minWidth` to the flex basis, so both sides need the one that `Touchable` has.
  side: { flex: 1, minWidth: touchTargetSize, alignItems: 'center', alignSelf: 'flex-start' },
  crest: { marginBottom: spacing.sm },
});
