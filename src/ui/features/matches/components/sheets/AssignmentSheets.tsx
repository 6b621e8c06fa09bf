import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { maxRefereeCount, maxSubstituteCount } from '@stickside/contract';

import { createExternalCandidate } from '../../hooks/useCandidateSelection';
import type { MatchSheetProps } from '../../hooks/useMatchActions';
import { CandidateSheet } from './CandidateSheet';

export function RefereeSheet(sheetProps: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { refereeMembers = [], referees = [] } = sheetProps.match;
  return (
    <CandidateSheet
      {...sheetProps}
      title={t('matches.referees')}
      initialSelection={[...refereeMembers, ...referees.map(createExternalCandidate)]}
      maxCount={maxRefereeCount}
      allowsExternalNames
      buildChanges={selection => ({
        refereeMemberIds: selection.filter(({ isExternal }) => !isExternal).map(({ id }) => id),
        referees: selection.filter(({ isExternal }) => isExternal).map(({ name }) => name),
      })}
    />
  );
}

export function SubstituteSheet(sheetProps: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { substitutes = [], participants = [] } = sheetProps.match;
  const players = participants.filter(
    ({ group, isSubstitute }) => group === 'player' && !isSubstitute,
  );
  return (
    <CandidateSheet
      {...sheetProps}
      title={t('matches.substitutes')}
      initialSelection={substitutes}
      excludedIds={players.map(({ memberId }) => memberId)}
      maxCount={maxSubstituteCount}
      buildChanges={selection => ({ substituteIds: selection.map(({ id }) => id) })}
    />
  );
}
