import type { ReactNode } from 'react';

import { ToggleRow } from '@ui/shared/components';

import { useUpdateFamilyMemberMutation, type FamilyMember } from '../hooks/profileQueries';

interface HideContactRowProps {
  member: FamilyMember;
  label: string;
  subtitle: string;
}

/** Shows the new `contactHidden` optimistically, and reverts it when the mutation fails. */
export function HideContactRow({ member, ...textProps }: HideContactRowProps): ReactNode {
  const updateMutation = useUpdateFamilyMemberMutation();
  const pendingChanges = updateMutation.isPending ? updateMutation.variables.body : undefined;
  return (
    <ToggleRow
      {...textProps}
      icon="eye-off-outline"
      isOn={pendingChanges?.contactHidden ?? member.contactHidden}
      isDisabled={updateMutation.isPending}
      onChange={contactHidden =>
        updateMutation.mutate({ params: { id: member.id }, body: { contactHidden } })
      }
    />
  );
}
