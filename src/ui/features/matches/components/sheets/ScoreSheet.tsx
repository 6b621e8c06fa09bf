import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { maxScore, type FixtureSide } from '@stickside/contract';
import { Button, IconButton, ListRow, RowGroup, Typography } from '@ui/shared/components';
import { FormSheet, useFormSubmit, useZodForm } from '@ui/shared/forms';
import { useNow } from '@ui/shared/runtime';
import { TeamName } from '@ui/shared/teams/TeamName';

import { useUpdateMatch } from '../../hooks/useUpdateMatch';
import type { MatchSheetProps } from './MatchSheetProps';

const scoreFormSchema = z.object({ scoreHome: z.int(), scoreAway: z.int() });
type Score = z.infer<typeof scoreFormSchema>;

interface GoalStepperProps {
  control: Control<Score>;
  name: keyof Score;
  side: FixtureSide;
}

function GoalStepper({ control, name, side }: GoalStepperProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  return (
    <ListRow
      title={<TeamName {...side} />}
      action={
        <>
          <IconButton
            icon="minus-circle-outline"
            color="primary"
            label={t('matches.removeGoal', { name: side.name })}
            isDisabled={value <= 0}
            onPress={() => onChange(value - 1)}
          />
          <Typography aria-live="polite" variant="heading" align="center" style={styles.goalCount}>
            {value}
          </Typography>
          <IconButton
            icon="plus-circle"
            color="primary"
            label={t('matches.addGoal', { name: side.name })}
            isDisabled={value >= maxScore}
            onPress={() => onChange(value + 1)}
          />
        </>
      }
    />
  );
}

export function ScoreSheet({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateMatch = useUpdateMatch(match);
  const { fixture, scoreHome = 0, scoreAway = 0 } = match;
  const isPlayed = match.status === 'played';
  const isEarly = Date.parse(match.startsAt) > useNow().getTime() && !isPlayed;
  const form = useZodForm(scoreFormSchema, { scoreHome, scoreAway });
  const clearScore = useFormSubmit({
    form,
    getConfirmation: () => ({
      title: `${t('matches.clearScore')}?`,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    }),
    onSubmit: () => updateMatch({ scoreHome: null, scoreAway: null }),
    onSaved: onClose,
  });
  const earlyQuestion = {
    title: t('matches.earlyScoreTitle'),
    message: t('matches.earlyScoreMessage'),
    confirmLabel: t('common.save'),
  };
  return (
    <FormSheet
      form={form}
      title={t('matches.finalScore')}
      getConfirmation={() => (isEarly ? earlyQuestion : undefined)}
      onSubmit={updateMatch}
      onClose={onClose}
    >
      <RowGroup>
        <GoalStepper control={form.control} name="scoreHome" side={fixture.home} />
        <GoalStepper control={form.control} name="scoreAway" side={fixture.away} />
      </RowGroup>
      {isPlayed && (
        <Button
          variant="plain"
          size="small"
          icon="eraser"
          label={t('matches.clearScore')}
          onPress={clearScore}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ goalCount: { minWidth: 26 } });
