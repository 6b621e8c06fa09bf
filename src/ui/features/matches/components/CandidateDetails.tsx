import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchCandidate } from '@stickside/contract';
import { Caption, Tag } from '@ui/shared/components';
import { TeamName } from '@ui/shared/teams/TeamName';

/** A candidate's team and, for a referee, `turnCount` and `hasDeclined`. */
export function CandidateDetails({ candidate }: { candidate: MatchCandidate }): ReactNode {
  const { t } = useTranslation();
  const { team, turnCount, hasDeclined } = candidate;
  return (
    <>
      {team && <TeamName teamId={team.id} name={team.name} variant="caption" />}
      {turnCount !== undefined && (
        <Caption>
          {team && '· '}
          {t('referees.picker.turnCount', { count: turnCount })}
        </Caption>
      )}
      {hasDeclined && <Tag tone="danger" icon="close" label={t('referees.picker.declined')} />}
    </>
  );
}
