import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SlotChange, SlotReferee } from '@domain/matches/refereeSlots';
import { refereeSlotCount, type PlannedMatch } from '@stickside/contract';
import { Inline } from '@ui/shared/components';
import { MenuSheet, type MenuActions } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

import { useRefereeSlots } from '../../hooks/useRefereeSlots';
import { RefereePickerSheet } from './RefereePickerSheet';
import { SlotButton } from './SlotButton';

/** `referee` is the one in the pressed slot. */
type SlotSheet = { name: 'picker'; referee?: SlotReferee } | { name: 'menu'; referee: SlotReferee };

interface RefereeSlotsProps {
  match: PlannedMatch;
  /** Names the match in the picker and in accessible names. */
  title: string;
  onPressUnused: () => void;
}

export function RefereeSlots({ match, title, onPressUnused }: RefereeSlotsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { referees, isSaving, confirmChange, saveChange } = useRefereeSlots(match);
  const [sheet, setSheet] = useState<SlotSheet>();
  const closeSheet = (): void => setSheet(undefined);

  /** The picker stays open until the change is confirmed. */
  async function changeSlot(change: SlotChange): Promise<void> {
    if (!(await confirmChange(change))) return;
    closeSheet();
    await saveChange(change);
  }

  function listMenuActions(referee: SlotReferee): MenuActions {
    const { id, name } = referee;
    return [
      {
        label: t('referees.planner.replace'),
        icon: 'account-switch-outline',
        onPress: () => setSheet({ name: 'picker', referee }),
      },
      id !== undefined && {
        label: t('referees.profile'),
        icon: 'account-outline',
        onPress: () => navigation.navigate('PlayerProfile', { id, name }),
      },
      {
        label: t('common.remove'),
        icon: 'account-remove-outline',
        isDestructive: true,
        onPress: () => void changeSlot({ removed: referee }),
      },
    ];
  }

  function renderSlot(index: number): ReactNode {
    const referee = referees[index];
    if (referee) {
      const state = isSaving(referee) ? 'saving' : (referee.state ?? 'external');
      return (
        <SlotButton
          key={index}
          state={state}
          label={referee.name}
          accessibilityLabel={`${title}: ${referee.name}, ${t(`referees.states.${state}`)}`}
          onPress={() => setSheet({ name: 'menu', referee })}
        />
      );
    }
    const isOpen = index < match.requiredRefereeCount;
    return (
      <SlotButton
        key={index}
        state={isOpen ? 'open' : 'unused'}
        label={t(`referees.planner.${isOpen ? 'openSlot' : 'unusedSlot'}`)}
        accessibilityLabel={`${title}: ${t(`referees.planner.${isOpen ? 'openSlotLabel' : 'unusedSlot'}`)}`}
        onPress={isOpen ? () => setSheet({ name: 'picker' }) : onPressUnused}
      />
    );
  }

  const slotCount = Math.max(refereeSlotCount, referees.length);
  return (
    <>
      <Inline wraps style={styles.slots}>
        {Array.from({ length: slotCount }, (_, index) => renderSlot(index))}
      </Inline>
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={sheet.referee.name}
          actions={listMenuActions(sheet.referee)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'picker' && (
        <RefereePickerSheet
          title={title}
          match={match}
          referees={referees}
          onSelect={added => void changeSlot({ added, removed: sheet.referee })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ slots: { alignItems: 'stretch' } });
