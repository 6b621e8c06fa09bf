import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { splitFixtureName } from '@domain/matches/fixtureNames';
import { maxScore, type FixtureSide } from '@stickside/contract';
import { Card, Stepper, Typography } from '@ui/shared/components';
import { useSession } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';
import { spacing } from '@ui/shared/theme';

type ScoreFieldName = 'scoreHome' | 'scoreAway';

interface GoalStepperProps {
  control: Control<Record<ScoreFieldName, number>>;
  name: ScoreFieldName;
  side: FixtureSide;
}

/** Edits the goal count of one side without a keyboard. */
export function GoalStepper({ control, name, side }: GoalStepperProps): ReactNode {
  const { t } = useTranslation();
  const { clubName, teamName } = splitFixtureName(side, useSession().club);
  const { value: goalCount, onChange } = useController({ control, name }).field;
  return (
    <Card style={styles.card}>
      <Typography align="center" numberOfLines={teamName ? 2 : undefined}>
        {clubName}
      </Typography>
      {teamName ? <TeamName teamId={side.teamId} name={teamName} /> : null}
      <Stepper
        value={goalCount}
        minValue={0}
        maxValue={maxScore}
        decreaseLabel={t('matches.removeGoal', { name: side.name })}
        increaseLabel={t('matches.addGoal', { name: side.name })}
        onChange={onChange}
        style={styles.stepper}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', alignItems: 'center', paddingVertical: spacing.md },
  stepper: { gap: 0, marginTop: 'auto', paddingTop: spacing.sm },
});
