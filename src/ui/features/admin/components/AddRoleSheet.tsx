import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { idSchema, teamRoleSchema } from '@stickside/contract';
import { ChoiceField, FormSheet, useZodForm } from '@ui/shared/forms';
import { MembersField, TeamField } from '@ui/shared/pickers';

import { useChangeRolesMutation } from '../hooks/teamQueries';

/** The team or the member whose screen is open. */
export type RoleOwner = { teamId: string; memberId?: never } | { teamId?: never; memberId: string };

const formSchema = z.object({
  teamId: idSchema,
  memberIds: z.array(idSchema).min(1),
  role: teamRoleSchema,
});

interface AddRoleSheetProps {
  title: string;
  owner: RoleOwner;
  onClose: () => void;
}

/** Adds members to team `owner.teamId`, or member `owner.memberId` to a team. */
export function AddRoleSheet({
  owner: { teamId, memberId },
  ...sheetProps
}: AddRoleSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, {
    teamId,
    memberIds: memberId ? [memberId] : [],
    role: 'player',
  });
  const changeRolesMutation = useChangeRolesMutation();
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={t('admin.roles.add')}
      onSubmit={({ role, ...ids }) =>
        changeRolesMutation.mutateAsync({ ...ids, addedRoles: [role] })
      }
    >
      {teamId ? (
        <MembersField control={form.control} name="memberIds" label={t('admin.member.list')} />
      ) : (
        <TeamField control={form.control} name="teamId" label={t('admin.team.title')} />
      )}
      <ChoiceField
        control={form.control}
        name="role"
        label={t('admin.roles.role')}
        choices={teamRoleSchema.options.map(value => ({
          value,
          label: t(`common.roles.${value}`),
        }))}
      />
    </FormSheet>
  );
}
