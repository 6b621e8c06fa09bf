import { useState, type ReactNode } from 'react';
import { useController, type FieldError, type FieldValues } from 'react-hook-form';

import type { MemberReference } from '@stickside/contract';

import type { FieldProps } from '../forms';
import { MemberPickerSheet } from './MemberPickerSheet';
import { PickerButton } from './PickerButton';
import type { PickerSheetProps } from './PickerSheet';
import { toggleId } from './pickerState';

interface MemberOptions {
  /** Names the ids that the user did not pick here, such as the form's initial value. */
  knownMembers?: readonly MemberReference[];
  /** Members who cannot be chosen, and are left out of the list. */
  excludedIds?: readonly string[];
  placeholder?: string;
  createAction?: PickerSheetProps<MemberReference>['createAction'];
}

interface MemberSelectorProps extends MemberOptions {
  label: string;
  hint?: string;
  error?: FieldError;
  selectedIds: readonly string[];
  isMultiple?: boolean;
  onSelect: (memberId: string) => void;
}

function MemberSelector({
  knownMembers = [],
  excludedIds,
  createAction,
  selectedIds,
  isMultiple,
  onSelect,
  ...buttonProps
}: MemberSelectorProps): ReactNode {
  // The selection when the sheet opened, so that its rows stay in position; undefined while closed.
  const [pinnedMembers, setPinnedMembers] = useState<MemberReference[]>();
  const [pickedMembers, setPickedMembers] = useState<MemberReference[]>([]);
  const members = [...pickedMembers, ...knownMembers];
  const selectedMembers = selectedIds.map(id => members.find(member => member.id === id));

  function selectMember(member: MemberReference): void {
    setPickedMembers([member, ...pickedMembers]);
    onSelect(member.id);
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        selectedNames={selectedMembers.map(member => member?.name)}
        onPress={() => setPinnedMembers(selectedMembers.filter(member => member !== undefined))}
      />
      {pinnedMembers && (
        <MemberPickerSheet
          title={buttonProps.label}
          selectedIds={selectedIds}
          excludedIds={excludedIds}
          createAction={createAction}
          pinnedMembers={pinnedMembers}
          isMultiple={isMultiple}
          onSelect={selectMember}
          onClose={() => setPinnedMembers(undefined)}
        />
      )}
    </>
  );
}

/** Edits the id of one club member. */
export function MemberField<Values extends FieldValues>({
  control,
  name,
  ...selectorProps
}: FieldProps<Values, string | null | undefined> & MemberOptions): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const memberId: string | null | undefined = field.value;
  return (
    <MemberSelector
      {...selectorProps}
      error={fieldState.error}
      selectedIds={memberId ? [memberId] : []}
      onSelect={field.onChange}
    />
  );
}

/** Edits the ids of any number of club members. */
export function MembersField<Values extends FieldValues>({
  control,
  name,
  ...selectorProps
}: FieldProps<Values, string[] | undefined> & MemberOptions): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const memberIds: string[] = field.value ?? [];
  return (
    <MemberSelector
      {...selectorProps}
      isMultiple
      error={fieldState.error}
      selectedIds={memberIds}
      onSelect={memberId => field.onChange(toggleId(memberIds, memberId))}
    />
  );
}
