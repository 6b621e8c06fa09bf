import type { ReactNode } from 'react';

import { ToggleRow } from '@ui/shared/components';

import { useFamilyMemberUpdate, type FamilyMember } from '../hooks/useFamilyMemberUpdate';

interface HideContactRowProps {
  member: FamilyMember;
  label: string;
  subtitle: string;
}

/** The switch moves at once, and moves back when the save fails. */
export function HideContactRow({ member, ...textProps }: HideContactRowProps): ReactNode {
  const update = useFamilyMemberUpdate();
  const pendingChanges = update.isPending ? update.variables.body : undefined;
  return (
    <ToggleRow
      {...textProps}
      icon="eye-off-outline"
      isOn={pendingChanges?.contactHidden ?? member.contactHidden}
      isDisabled={update.isPending}
      onChange={contactHidden =>
        update.mutate({ params: { id: member.id }, body: { contactHidden } })
      }
    />
  );
}
