import type { ReactNode } from 'react';

import type { MatchSheetName, MatchSheetProps } from '../../hooks/useMatchActions';
import { CandidateSheet } from './CandidateSheet';
import { CodesSheet } from './CodesSheet';
import { MeetingSheet } from './MeetingSheet';
import { ScoreSheet } from './ScoreSheet';

export function MatchSheet({
  name,
  ...sheetProps
}: MatchSheetProps & { name: MatchSheetName }): ReactNode {
  switch (name) {
    case 'meeting':
      return <MeetingSheet {...sheetProps} />;
    case 'score':
      return <ScoreSheet {...sheetProps} />;
    case 'referees':
      return <CandidateSheet {...sheetProps} candidateRole="referee" />;
    case 'substitutes':
      return <CandidateSheet {...sheetProps} candidateRole="substitute" />;
    case 'codes':
      return <CodesSheet {...sheetProps} />;
  }
}
