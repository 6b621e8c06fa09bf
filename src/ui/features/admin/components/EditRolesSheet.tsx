import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  teamRoleSchema,
  type AdminChange,
  type MemberSummary,
  type TeamReference,
  type TeamRole,
} from '@stickside/contract';
import { ListRow, OptionRow, RowGroup } from '@ui/shared/components';
import { FormSheet, useZodForm } from '@ui/shared/forms';
import { toggleId } from '@ui/shared/pickers';
import { TeamName } from '@ui/shared/teams/TeamName';

import { useChangeRolesMutation } from '../hooks/teamQueries';
import { useChangeConfirmation } from '../hooks/useChangeConfirmation';

export interface Membership {
  team: TeamReference;
  member: MemberSummary;
  roles: TeamRole[];
}

const formSchema = z.object({ roles: z.array(teamRoleSchema) });

export function EditRolesSheet({
  team,
  member,
  roles: savedRoles,
  onClose,
}: Membership & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { confirmChange, loadConfirmation } = useChangeConfirmation();
  const form = useZodForm(formSchema, { roles: savedRoles });
  const { field } = useController({ control: form.control, name: 'roles' });
  const changeRolesMutation = useChangeRolesMutation();
  const ids = { teamId: team.id, memberIds: [member.id] };
  const removalConfirmation = {
    title: t('admin.roles.removeTitle', { name: member.name, teamName: team.name }),
    message: t('admin.roles.removeMessage'),
    confirmLabel: t('common.remove'),
    isDestructive: true,
  };
  const changeConfirmation = {
    title: t('changePreview.changeRolesTitle', { name: member.name }),
    confirmLabel: t('common.save'),
  };

  function getRoleChanges(roles: TeamRole[]): Record<'addedRoles' | 'removedRoles', TeamRole[]> {
    return {
      addedRoles: roles.filter(role => !savedRoles.includes(role)),
      removedRoles: savedRoles.filter(role => !roles.includes(role)),
    };
  }

  function buildChange(roles: TeamRole[]): AdminChange {
    return { type: 'changeRoles', teamId: team.id, memberId: member.id, ...getRoleChanges(roles) };
  }

  function removeFromTeam(): void {
    changeRolesMutation.mutate({ ...ids, ...getRoleChanges([]) }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={member.name}
      form={form}
      getConfirmation={({ roles }) =>
        loadConfirmation(
          buildChange(roles),
          roles.length === 0 ? removalConfirmation : changeConfirmation,
        )
      }
      onSubmit={({ roles }) =>
        changeRolesMutation.mutateAsync({ ...ids, ...getRoleChanges(roles) })
      }
      onClose={onClose}
    >
      <TeamName teamId={team.id} name={team.name} variant="subheading" />
      <RowGroup>
        {teamRoleSchema.options.map(role => (
          <OptionRow
            key={role}
            role="checkbox"
            title={t(`common.roles.${role}`)}
            isSelected={field.value.includes(role)}
            onPress={() => field.onChange(toggleId(field.value, role))}
          />
        ))}
        <ListRow
          icon="account-minus-outline"
          title={t('admin.roles.remove')}
          isDestructive
          hasChevron={false}
          onPress={() =>
            confirmChange(buildChange([]), { ...removalConfirmation, onConfirm: removeFromTeam })
          }
        />
      </RowGroup>
    </FormSheet>
  );
}
