import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow, Typography } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { UploadRow, useFileUpload } from '@ui/shared/files';
import { MenuButton, type MenuAction } from '@ui/shared/layout';
import { useRootNavigation } from '@ui/shared/navigation';

import { useUpdateFamilyMemberMutation, type FamilyMember } from '../hooks/profileQueries';

/** Opens the profile that other members see. Its button replaces or removes the photo. */
export function IdentityRow({ member }: { member: FamilyMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const updateMutation = useUpdateFamilyMemberMutation();
  const { id, name, photoUrl, contactHidden } = member;
  const savePhoto = (photoFileId: string | null): void =>
    updateMutation.mutate({ params: { id }, body: { photoFileId } });
  const { uploadPhoto, progress } = useFileUpload('memberPhoto', file => savePhoto(file.id));

  const label = t('profile.changePhoto', { name });
  const chooseAction: MenuAction = {
    label: t('profile.choosePhoto'),
    icon: 'camera-plus-outline',
    onPress: uploadPhoto,
  };
  const removeAction: MenuAction = {
    label: t('common.remove'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: () =>
      confirm({
        title: t('profile.removePhotoTitle'),
        message: t('profile.removePhotoMessage'),
        confirmLabel: t('common.remove'),
        isDestructive: true,
        onConfirm: () => savePhoto(null),
      }),
  };

  if (progress) return <UploadRow {...chooseAction} progress={progress} />;
  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={photoUrl} size="medium" />}
      title={<Typography variant="subheading">{name}</Typography>}
      subtitle={t(contactHidden ? 'profile.contactHidden' : 'profile.contactVisible')}
      onPress={() => navigation.navigate('PlayerProfile', { id, name })}
      action={
        photoUrl ? (
          <MenuButton
            title={t('profile.photo')}
            label={label}
            color="primary"
            actions={[chooseAction, removeAction]}
          />
        ) : (
          <IconButton {...chooseAction} label={label} color="primary" />
        )
      }
    />
  );
}
