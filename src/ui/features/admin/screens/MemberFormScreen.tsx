import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { memberBodySchema, type MemberProfile } from '@stickside/contract';
import { getEmailConfirmation } from '@ui/shared/accounts/getEmailConfirmation';
import { Card, ListRow } from '@ui/shared/components';
import { FormScreen, TextField, ToggleField, useZodForm } from '@ui/shared/forms';
import type { ScreenProps } from '@ui/shared/navigation';
import { useCurrentMember } from '@ui/shared/runtime';

import { useSaveMemberMutation } from '../hooks/memberQueries';

const defaultValues = {
  name: '',
  email: null,
  phone: null,
  memberNumber: null,
  isAdmin: false,
  isRefereeCoordinator: false,
};

export function MemberFormScreen({ navigation, route }: ScreenProps<'MemberForm'>): ReactNode {
  const { t } = useTranslation();
  const { member } = route.params;
  const isCurrentMember = useCurrentMember().id === member?.id;
  const form = useZodForm(memberBodySchema, { ...defaultValues, ...member });
  const { control } = form;
  const saveMutation = useSaveMemberMutation(member?.id);

  const contactProps = {
    control,
    // Autofill would offer the admin's own details.
    autoComplete: 'off' as const,
    ...(member?.contactHidden &&
      !isCurrentMember && {
        placeholder: t('admin.member.hidden'),
        hint: t('admin.member.hiddenHint'),
      }),
  };
  const ownAdminConfirmation = {
    title: t('admin.member.ownAdminTitle'),
    message: t('admin.member.ownAdminMessage'),
    confirmLabel: t('common.continue'),
    isDestructive: true,
  };

  function navigateAfterSave(savedMember: MemberProfile): void {
    if (!member) navigation.replace('AdminMember', { member: savedMember });
    else if (isCurrentMember && !savedMember.isAdmin) navigation.popToTop();
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t(member ? 'admin.member.edit' : 'admin.member.new')}
      form={form}
      getConfirmation={values => {
        if (isCurrentMember) return values.isAdmin ? undefined : ownAdminConfirmation;
        return member && getEmailConfirmation(t, member, values);
      }}
      onSubmit={saveMutation.mutateAsync}
      onSaved={navigateAfterSave}
    >
      <TextField control={control} name="name" label={t('common.name')} kind="name" />
      {isCurrentMember ? (
        <Card>
          <ListRow
            icon="email-outline"
            title={member.email}
            subtitle={t('errors.ownEmailNeedsCode')}
          />
        </Card>
      ) : (
        <TextField
          name="email"
          label={t('common.email')}
          kind="email"
          hint={t('admin.member.emailHint')}
          {...contactProps}
        />
      )}
      <TextField name="phone" label={t('common.phone')} kind="phone" {...contactProps} />
      <TextField
        control={control}
        name="memberNumber"
        label={t('admin.member.number')}
        hint={t('admin.member.numberHint')}
        kind="name"
        autoCapitalize="characters"
      />
      {member?.status !== 'deactivated' && (
        <>
          <ToggleField
            control={control}
            name="isAdmin"
            label={t('admin.member.admin')}
            hint={t('admin.member.adminHint')}
          />
          <ToggleField
            control={control}
            name="isRefereeCoordinator"
            label={t('referees.coordinator')}
            hint={t('referees.coordinatorHint')}
          />
        </>
      )}
    </FormScreen>
  );
}
