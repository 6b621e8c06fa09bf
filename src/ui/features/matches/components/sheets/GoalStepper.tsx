import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { splitFixtureName } from '@domain/matches/fixtureNames';
import { maxScore, type FixtureSide } from '@stickside/contract';
import { Card, IconButton, Inline, Typography } from '@ui/shared/components';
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
      <Typography align="center" numberOfLines={2}>
        {clubName}
      </Typography>
      {teamName ? <TeamName teamId={side.teamId} name={teamName} /> : null}
      <Inline style={styles.stepper}>
        <IconButton
          icon="minus-circle-outline"
          color="primary"
          label={t('matches.removeGoal', { name: side.name })}
          isDisabled={goalCount <= 0}
          onPress={() => onChange(goalCount - 1)}
        />
        <Typography
          aria-live="polite"
          variant="display"
          align="center"
          allowFontScaling={false}
          style={styles.goalCount}
        >
          {goalCount}
        </Typography>
        <IconButton
          icon="plus-circle"
          color="primary"
          label={t('matches.addGoal', { name: side.name })}
          isDisabled={goalCount >= maxScore}
          onPress={() => onChange(goalCount + 1)}
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', alignItems: 'center', paddingVertical: spacing.md },
  stepper: { gap: 0, marginTop: 'auto', paddingTop: spacing.sm },
  goalCount: { minWidth: 48 },
});
