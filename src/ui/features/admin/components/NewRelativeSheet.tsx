import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { memberBodySchema, type MemberReference } from '@stickside/contract';
import { Caption } from '@ui/shared/components';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';

import { useSaveMemberMutation } from '../hooks/memberQueries';

const formSchema = memberBodySchema.pick({ name: true, email: true, phone: true });

interface NewRelativeSheetProps {
  member: MemberReference;
  relation: 'parents' | 'children';
  /** The initial value of the name field. */
  name: string;
  onClose: () => void;
}

/** Creates a member, and links them as a parent or a child of `member`. */
export function NewRelativeSheet({
  member,
  relation,
  name,
  onClose,
}: NewRelativeSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { name, email: null, phone: null });
  const saveMutation = useSaveMemberMutation(
    undefined,
    relation === 'parents' ? { childId: member.id } : { parentId: member.id },
  );
  // Autofill would offer the admin's own details.
  const fieldProps = { control: form.control, autoComplete: 'off' as const };

  return (
    <FormSheet
      title={t(`admin.${relation}.new`)}
      form={form}
      onSubmit={saveMutation.mutateAsync}
      onClose={onClose}
    >
      <Caption>
        {`${t(`admin.${relation}.field`, { name: member.name })}. ${t('admin.member.linkHint')}`}
      </Caption>
      <TextField name="name" label={t('common.name')} kind="name" {...fieldProps} />
      <TextField
        name="email"
        label={t('common.email')}
        kind="email"
        hint={t(relation === 'parents' ? 'admin.member.parentEmailHint' : 'admin.member.emailHint')}
        {...fieldProps}
      />
      <TextField name="phone" label={t('common.phone')} kind="phone" {...fieldProps} />
    </FormSheet>
  );
}
