import type { ReactNode } from 'react';

import { ToggleRow } from '@ui/shared/components';

import { useUpdateFamilyMemberMutation, type FamilyMember } from '../hooks/profileQueries';

interface HideContactRowProps {
  member: FamilyMember;
  label: string;
  subtitle: string;
  /** Runs instead of the mutation when the switch is turned off. */
  onUnhide?: () => void;
}

/** Shows the new `contactHidden` optimistically, and reverts it when the mutation fails. */
export function HideContactRow({ member, onUnhide, ...textProps }: HideContactRowProps): ReactNode {
  const updateMutation = useUpdateFamilyMemberMutation();
  const pendingChanges = updateMutation.isPending ? updateMutation.variables.body : undefined;
  return (
    <ToggleRow
      {...textProps}
      icon="eye-off-outline"
      isOn={pendingChanges?.contactHidden ?? member.contactHidden}
      isDisabled={updateMutation.isPending}
      onChange={contactHidden => {
        if (!contactHidden && onUnhide) onUnhide();
        else updateMutation.mutate({ params: { id: member.id }, body: { contactHidden } });
      }}
    />
  );
}
