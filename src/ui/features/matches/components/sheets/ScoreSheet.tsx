import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Inline } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { FormSheet, useFormSubmit, useZodForm } from '@ui/shared/forms';
import { useRootNavigation } from '@ui/shared/navigation';
import { useNow } from '@ui/shared/runtime';

import { useUpdateMatch } from '../../hooks/matchQueries';
import type { MatchSheetProps } from '../../hooks/useMatchActions';
import { GoalStepper } from './GoalStepper';

const scoreFormSchema = z.object({ scoreHome: z.int(), scoreAway: z.int() });
type Score = z.infer<typeof scoreFormSchema>;

export function ScoreSheet({ match, onClose }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const navigation = useRootNavigation();
  const updateMatch = useUpdateMatch(match);
  const { fixture, scoreHome = 0, scoreAway = 0 } = match;
  const isPlayed = match.status === 'played';
  const [wasPlayed] = useState(isPlayed);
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
  const earlyConfirmation = {
    title: t('matches.earlyScoreTitle'),
    message: t('matches.earlyScoreMessage'),
    confirmLabel: t('common.save'),
  };

  /** Standings are stored rows, so a saved score offers to update them. */
  async function saveScore(score: Score, changes: Partial<Score>): Promise<void> {
    const { editablePouleId: pouleId } = await updateMatch(wasPlayed && isPlayed ? changes : score);
    if (!pouleId) return;
    const onPress = (): void => navigation.navigate('StandingsForm', { pouleId });
    showToast({ message: t('common.saved'), action: { label: t('standings.update'), onPress } });
  }

  return (
    <FormSheet
      form={form}
      title={t('matches.finalScore')}
      getConfirmation={() => (isEarly ? earlyConfirmation : undefined)}
      onSubmit={saveScore}
      onClose={onClose}
    >
      <Inline>
        <GoalStepper control={form.control} name="scoreHome" side={fixture.home} />
        <GoalStepper control={form.control} name="scoreAway" side={fixture.away} />
      </Inline>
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
