import type { ComponentType, ReactNode } from 'react';

import type { MatchSheetName, MatchSheetProps } from '../../hooks/useMatchActions';
import { RefereeSheet, SubstituteSheet } from './AssignmentSheets';
import { CodesSheet } from './CodesSheet';
import { MeetingSheet } from './MeetingSheet';
import { ScoreSheet } from './ScoreSheet';

const sheets: Record<MatchSheetName, ComponentType<MatchSheetProps>> = {
  meeting: MeetingSheet,
  score: ScoreSheet,
  referees: RefereeSheet,
  substitutes: SubstituteSheet,
  codes: CodesSheet,
};

export function MatchSheet({
  name,
  ...sheetProps
}: MatchSheetProps & { name: MatchSheetName }): ReactNode {
  const SelectedSheet = sheets[name];
  return <SelectedSheet {...sheetProps} />;
}
