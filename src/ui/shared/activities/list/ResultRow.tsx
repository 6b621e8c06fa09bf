import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMatchOutcome } from '@domain/matches/matchOutcome';
import type { ActivitySummary } from '@stickside/contract';

import { Tag } from '../../components';
import { outcomeTones } from '../../teams/RecentOutcomes';
import { FixtureRow } from './FixtureRow';
import { ResultScore, ResultTeam } from './ResultParts';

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
  const { fixture, scoreHome = 0, scoreAway = 0 } = match;
  const outcome = getMatchOutcome(match, teamId);
  const outcomeTag = outcome && (
    <Tag tone={outcomeTones[outcome]} label={t(`activities.outcomes.${outcome}`)} />
  );
  return (
    <FixtureRow
      activity={match}
      hasDate={hasDate}
      title={
        fixture && (
          <>
            <ResultTeam side={fixture.home} />
            <ResultTeam side={fixture.away} />
          </>
        )
      }
      tag={match.status === 'scheduled' ? <Tag label={t('activities.noScore')} /> : outcomeTag}
      trailing={
        match.status === 'played' && (
          <>
            <ResultScore score={scoreHome} opposingScore={scoreAway} />
            <ResultScore score={scoreAway} opposingScore={scoreHome} />
          </>
        )
      }
    />
  );
}
