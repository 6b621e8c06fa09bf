import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { followsRankingRule } from '@domain/teams/followsRankingRule';
import type { TeamMarker } from '@domain/teams/teamMarkers';
import type { RankingRule, StandingRow } from '@stickside/contract';
import { Caption, Inline, Stack } from '@ui/shared/components';
import { useSession } from '@ui/shared/runtime';
import { TeamMarkerIcon } from '@ui/shared/teams/TeamName';

interface StandingsLegendProps {
  rows: StandingRow[];
  rankingRule: RankingRule;
}

export function StandingsLegend({ rows, rankingRule }: StandingsLegendProps): ReactNode {
  const { t } = useTranslation();
  const markers: TeamMarker[] = useSession().member ? ['personal', 'favourite'] : ['favourite'];
  return (
    <Stack gap="xs">
      <Inline aria-hidden gap="md" wraps>
        {markers.map(marker => (
          <Inline key={marker} gap="xs">
            <TeamMarkerIcon marker={marker} size={16} />
            <Caption>{t(`common.teamMarkers.${marker}`)}</Caption>
          </Inline>
        ))}
      </Inline>
      {followsRankingRule(rows, rankingRule) && (
        <Caption>{t(`standings.rankingNotes.${rankingRule}`)}</Caption>
      )}
    </Stack>
  );
}
