import type { MatchDetail } from '@stickside/contract';

export interface MatchSheetProps {
  match: MatchDetail;
  onClose: () => void;
}
