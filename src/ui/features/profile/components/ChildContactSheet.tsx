import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { memberBodySchema, type MemberProfile } from '@stickside/contract';
import { Typography } from '@ui/shared/components';
import { useToast } from '@ui/shared/feedback';
import { FormSheet, TextField, useZodForm } from '@ui/shared/forms';

import { useUpdateFamilyMemberMutation, type FamilyMember } from '../hooks/profileQueries';

const contactSchema = memberBodySchema.pick({ email: true, phone: true });

interface ChildContactSheetProps {
  title: string;
  child: FamilyMember;
  /** Undefined while the details are hidden or have not loaded. */
  profile: MemberProfile | undefined;
  onClose: () => void;
}

/** Sends only the edited fields, so an empty field never clears a value that was not shown. */
export function ChildContactSheet({
  title,
  child,
  profile,
  onClose,
}: ChildContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const updateMutation = useUpdateFamilyMemberMutation();
  const form = useZodForm(contactSchema, {
    email: profile?.email ?? '',
    phone: profile?.phone ?? '',
  });
  return (
    <FormSheet
      title={title}
      form={form}
      onSubmit={async (_values, changes) => {
        await updateMutation.mutateAsync({ params: { id: child.id }, body: changes });
        showToast({ message: t('common.saved') });
      }}
      onClose={onClose}
    >
      {child.contactHidden && (
        <Typography color="textMuted">{t('profile.childHiddenHint')}</Typography>
      )}
      {(['email', 'phone'] as const).map(name => (
        <TextField
          key={name}
          control={form.control}
          name={name}
          kind={name}
          label={t(`common.${name}`)}
          autoComplete="off"
        />
      ))}
    </FormSheet>
  );
}
