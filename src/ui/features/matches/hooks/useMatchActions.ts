import { useTranslation } from 'react-i18next';

import type { MatchDetail } from '@stickside/contract';
import type { IconName } from '@ui/shared/components';
import type { MenuAction } from '@ui/shared/layout';

export type MatchSheetName = 'meeting' | 'score' | 'referees' | 'substitutes' | 'codes';

/** The action that opens each sheet; undefined when it is not available to the user now. */
type MatchActions = Partial<Record<MatchSheetName, MenuAction>>;

export interface MatchSectionProps {
  match: MatchDetail;
  actions: MatchActions;
}

export interface MatchSheetProps {
  match: MatchDetail;
  onClose: () => void;
}

export function useMatchActions(
  match: MatchDetail | undefined,
  openSheet: (name: MatchSheetName) => void,
): MatchActions {
  const { t } = useTranslation();
  if (!match) return {};
  const { status, canEditSide } = match;
  const isActive = status !== 'cancelled';

  function createAction(
    name: MatchSheetName,
    icon: IconName,
    isAllowed: boolean,
  ): MenuAction | undefined {
    if (!isAllowed) return undefined;
    const labelKey = name === 'score' && status === 'played' ? 'editScore' : name;
    return { label: t(`matches.actions.${labelKey}`), icon, onPress: () => openSheet(name) };
  }

  return {
    meeting: createAction('meeting', 'clock-outline', canEditSide && status === 'scheduled'),
    score: createAction('score', 'scoreboard-outline', match.canSetScore),
    referees: createAction('referees', 'whistle-outline', match.canSetReferees && isActive),
    substitutes: createAction('substitutes', 'account-plus-outline', canEditSide && isActive),
    codes: createAction(
      'codes',
      'key-outline',
      (canEditSide || match.canSetRefereeCodes) && isActive,
    ),
  };
}
