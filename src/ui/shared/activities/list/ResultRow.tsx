import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMatchOutcome } from '@domain/matches/matchOutcome';
import type { ActivitySummary } from '@stickside/contract';

import { Tag, Typography } from '../../components';
import { FixtureRow } from './FixtureRow';

const outcomeTones = { won: 'primary', drawn: 'neutral', lost: 'danger' } as const;

interface ResultRowProps {
  match: ActivitySummary;
  /** The side that Won and Lost refer to. By default it is the club's team, when only one plays. */
  teamId?: string;
  /** For a list that is not grouped by day. */
  hasDate?: boolean;
}

/** A past match with its outcome and score. */
export function ResultRow({ match, teamId, hasDate }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const outcome = getMatchOutcome(match, teamId);
  const outcomeTag = outcome && (
    <Tag tone={outcomeTones[outcome]} label={t(`activities.outcomes.${outcome}`)} />
  );
  return (
    <FixtureRow
      activity={match}
      hasDate={hasDate}
      tag={match.status === 'scheduled' ? <Tag label={t('activities.noScore')} /> : outcomeTag}
      trailing={
        match.status === 'played' && (
          <>
            <Typography weight="extraBold">{match.scoreHome}</Typography>
            <Typography weight="extraBold">{match.scoreAway}</Typography>
          </>
        )
      }
    />
  );
}
