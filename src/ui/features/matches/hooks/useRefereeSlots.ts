import { useState } from 'react';

import { ApiError } from '@data/api/ApiError';
import type { DutyHolder } from '@domain/matches/dutyChanges';
import {
  applySlotChange,
  buildRefereeLists,
  isSameReferee,
  listSlotReferees,
  type SlotChange,
  type SlotReferee,
} from '@domain/matches/refereeSlots';
import type { PlannedMatch } from '@stickside/contract';
import { useDutyConfirmation } from '@ui/shared/duties/useDutyConfirmation';
import { useConfirmationDialog } from '@ui/shared/feedback';

import { useRefereeMutation } from './refereeQueries';

interface RefereeSlots {
  /** With the changes that are still being saved, so that the next slot need not wait for them. */
  referees: SlotReferee[];
  isSaving: (referee: SlotReferee) => boolean;
  /** Shows a dialog only for a clash or for a member who is released. */
  confirmChange: (change: SlotChange) => Promise<boolean>;
  saveChange: (change: SlotChange) => Promise<void>;
}

function listHolders(referee: SlotReferee | undefined): DutyHolder[] {
  return referee?.id ? [{ ...referee, id: referee.id }] : [];
}

export function useRefereeSlots(match: PlannedMatch): RefereeSlots {
  const showConfirmationDialog = useConfirmationDialog();
  const getDutyConfirmation = useDutyConfirmation(match);
  const { mutateAsync } = useRefereeMutation('updateAssignments');
  const [pendingChanges, setPendingChanges] = useState<SlotChange[]>([]);
  return {
    referees: pendingChanges.reduce(applySlotChange, listSlotReferees(match)),
    isSaving: referee => pendingChanges.some(({ added }) => isSameReferee(referee, added)),
    async confirmChange({ added, removed }) {
      if (!added?.clash && !removed?.id) return true;
      const confirmation = getDutyConfirmation({
        assigned: listHolders(added),
        released: listHolders(removed),
      });
      return !confirmation || (await showConfirmationDialog(confirmation));
    },
    async saveChange(change) {
      setPendingChanges(changes => [...changes, change]);
      try {
        await mutateAsync({
          params: { id: match.id },
          body: {
            add: buildRefereeLists(change.added),
            remove: buildRefereeLists(change.removed),
            requiresOpenSlot: true,
          },
        });
      } catch (error) {
        // The mutation has shown an `ApiError` in a toast.
        if (!(error instanceof ApiError)) throw error;
      } finally {
        setPendingChanges(changes => changes.filter(entry => entry !== change));
      }
    },
  };
}
