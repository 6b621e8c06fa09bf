import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchCandidate } from '@stickside/contract';
import { Caption, Tag } from '@ui/shared/components';

/** A candidate's turns this season, and whether they declined. It follows their team's name. */
export function RefereeHistory({ candidate }: { candidate: MatchCandidate }): ReactNode {
  const { t } = useTranslation();
  const { team, turnCount, hasDeclined } = candidate;
  return (
    <>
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
