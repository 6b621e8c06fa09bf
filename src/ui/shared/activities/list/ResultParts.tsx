import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitFixtureName } from '@domain/matches/fixtureNames';
import type { FixtureSide } from '@stickside/contract';

import { Avatar, ClubLogoTile, Inline, Typography } from '../../components';
import { useSession } from '../../runtime';
import { TeamName } from '../../teams/TeamName';

/** A team in a result. The club's side has the club's logo; an opponent has its initial and a muted name. */
export function ResultTeam({ side }: { side: FixtureSide }): ReactNode {
  const { club } = useSession();
  return (
    <Inline style={styles.team}>
      <View aria-hidden>
        {side.teamId ? (
          <ClubLogoTile club={club} size={20} />
        ) : (
          <Avatar name={splitFixtureName(side, club).clubName} size="inline" />
        )}
      </View>
      <TeamName {...side} color={side.teamId ? undefined : 'textMuted'} />
    </Inline>
  );
}

/** One team's goals, which are bold when that team won. */
export function ResultScore({
  score,
  opposingScore,
}: {
  score: number;
  opposingScore: number;
}): ReactNode {
  const isWinner = score > opposingScore;
  return (
    <Typography weight={isWinner ? 'extraBold' : 'regular'} color={isWinner ? 'text' : 'textMuted'}>
      {score}
    </Typography>
  );
}

const styles = StyleSheet.create({ team: { flexShrink: 1 } });
