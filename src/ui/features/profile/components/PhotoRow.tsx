import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberSummary } from '@stickside/contract';
import { IconButton } from '@ui/shared/components';
import { useConfirm } from '@ui/shared/feedback';
import { UploadRow, useFileUpload } from '@ui/shared/files';

import { useFamilyMemberUpdate } from '../hooks/useFamilyMemberUpdate';

/** Replaces the photo of `member` with one from the library, or removes it. */
export function PhotoRow({ member, label }: { member: MemberSummary; label: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const update = useFamilyMemberUpdate();
  const savePhoto = (photoFileId: string | null): void =>
    update.mutate({ params: { id: member.id }, body: { photoFileId } });
  const { uploadPhoto, progress } = useFileUpload('memberPhoto', file => savePhoto(file.id));

  function confirmRemoval(): void {
    confirm({
      title: t('profile.removePhotoTitle'),
      message: t('profile.removePhotoMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
      onConfirm: () => savePhoto(null),
    });
  }

  return (
    <UploadRow
      icon="camera-outline"
      label={label}
      progress={progress}
      onPress={uploadPhoto}
      action={
        member.photoUrl !== null && (
          <IconButton
            icon="delete-outline"
            color="textMuted"
            label={t('profile.removePhoto', { name: member.name })}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}
