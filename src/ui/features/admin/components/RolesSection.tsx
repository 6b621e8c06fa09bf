import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '@ui/shared/components';
import { formatRoles } from '@ui/shared/teams/memberLabels';
import { TeamName } from '@ui/shared/teams/TeamName';

import { AddRoleSheet, type RoleOwner } from './AddRoleSheet';
import { EditableSection } from './EditableSection';
import { EditRolesSheet, type Membership } from './EditRolesSheet';

interface RolesSectionProps {
  owner: RoleOwner;
  memberships: Membership[];
  isReadOnly?: boolean;
}

/** The members of a team, or the teams of a member, each with their roles. */
export function RolesSection({ owner, memberships, isReadOnly }: RolesSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [editedMembership, setEditedMembership] = useState<Membership>();
  const listsMembers = owner.teamId !== undefined;
  const addLabel = t(listsMembers ? 'admin.roles.addMembers' : 'admin.roles.addToTeam');

  function renderMembership(membership: Membership): ReactNode {
    const { team, member, roles } = membership;
    return (
      <ListRow
        key={team.id + member.id}
        leading={listsMembers && <Avatar name={member.name} photoUrl={member.photoUrl} />}
        title={listsMembers ? member.name : <TeamName teamId={team.id} name={team.name} />}
        subtitle={formatRoles(t, roles)}
        onPress={isReadOnly ? undefined : () => setEditedMembership(membership)}
      />
    );
  }

  return (
    <>
      <EditableSection
        title={t(listsMembers ? 'admin.member.list' : 'admin.team.list')}
        emptyMessage={t(listsMembers ? 'admin.roles.noMembers' : 'admin.roles.noTeams')}
        addAction={isReadOnly ? undefined : { label: addLabel, onPress: () => setIsAdding(true) }}
        rows={memberships.map(renderMembership)}
      />
      {isAdding && (
        <AddRoleSheet title={addLabel} owner={owner} onClose={() => setIsAdding(false)} />
      )}
      {editedMembership && (
        <EditRolesSheet {...editedMembership} onClose={() => setEditedMembership(undefined)} />
      )}
    </>
  );
}
