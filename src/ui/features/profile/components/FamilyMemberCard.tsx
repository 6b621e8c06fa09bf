import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName, type CurrentMember } from '@stickside/contract';
import { Avatar, ListRow, RowGroup, ToggleRow, Typography } from '@ui/shared/components';
import { useRootNavigation } from '@ui/shared/navigation';

import { useFamilyMemberUpdate } from '../hooks/useFamilyMemberUpdate';
import { PhotoRow } from './PhotoRow';

export type FamilyMember = CurrentMember['children'][number];

interface FamilyMemberCardProps {
  member: FamilyMember;
  /** Selects the texts: those of a child name the child. */
  relation: 'own' | 'child';
  /** The rows that edit the contact details. */
  children: ReactNode;
}

/** The photo, the contact details and the hide-contact switch of the user or a child. */
export function FamilyMemberCard({ member, relation, children }: FamilyMemberCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id, name, photoUrl, contactHidden } = member;
  const textValues = { name: getFirstName(name) };
  const update = useFamilyMemberUpdate();
  const pendingChanges = update.isPending ? update.variables.body : undefined;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} photoUrl={photoUrl} size="medium" tone="primary" />}
        title={<Typography variant="subheading">{name}</Typography>}
        subtitle={t(contactHidden ? 'profile.contactHidden' : 'profile.contactVisible')}
        onPress={() => navigation.navigate('PlayerProfile', { id, name })}
      />
      <PhotoRow member={member} label={t(`profile.${relation}.choosePhoto`, textValues)} />
      {children}
      <ToggleRow
        icon="eye-off-outline"
        label={t(`profile.${relation}.hideContact`, textValues)}
        subtitle={t(`profile.${relation}.hideContactHint`)}
        isOn={pendingChanges?.contactHidden ?? contactHidden}
        isDisabled={update.isPending}
        onChange={isOn => update.mutate({ params: { id }, body: { contactHidden: isOn } })}
      />
    </RowGroup>
  );
}
