import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName, memberBodySchema, type MemberProfile } from '@stickside/contract';
import { getEmailConfirmation } from '@ui/shared/accounts/getEmailConfirmation';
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
  /** Also clears `contactHidden`, for which the hidden values must be replaced. */
  isUnhiding: boolean;
  onClose: () => void;
}

/** An empty field keeps a value that was not shown, except the phone number when `isUnhiding`. */
export function ChildContactSheet({
  title,
  child,
  profile,
  isUnhiding,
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
      submitLabel={isUnhiding ? t('profile.showChildContact') : undefined}
      getConfirmation={values => getEmailConfirmation(t, { ...profile, ...child }, values)}
      onSubmit={async ({ email, phone }, changes) => {
        const body = isUnhiding
          ? { email: email ?? undefined, phone, contactHidden: false }
          : changes;
        await updateMutation.mutateAsync({ params: { id: child.id }, body });
        showToast({ message: t('common.saved') });
      }}
      onClose={onClose}
    >
      {child.contactHidden && (
        <Typography color="textMuted">
          {isUnhiding
            ? t('profile.showChildHint', { name: getFirstName(child.name) })
            : t('profile.childHiddenHint')}
        </Typography>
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
