import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StoredFile } from '@stickside/contract';

import { IconButton, IconTile, ListRow, ServerImage } from '../components';
import { useRootNavigation } from '../navigation';
import { radii } from '../theme';

interface FileRowProps {
  file: StoredFile;
  /** The list that `file` is part of. The gallery swipes through its images. */
  files?: StoredFile[];
  onRemove?: () => void;
}

/** Opens `file` in the attachment viewer. */
export function FileRow({ file, files = [file], onRemove }: FileRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isPdf = file.viewerUrl !== undefined;
  return (
    <ListRow
      leading={
        <ServerImage
          url={file.thumbnailUrl}
          style={styles.thumbnail}
          fallback={
            <IconTile icon={isPdf ? 'file-document-outline' : 'image-outline'} tone="training" />
          }
        />
      }
      title={file.name}
      subtitle={t(isPdf ? 'files.pdf' : 'files.image')}
      onPress={() => navigation.navigate('AttachmentViewer', { files, initialFileId: file.id })}
      action={onRemove && <RemoveFileButton name={file.name} onPress={onRemove} />}
    />
  );
}

export function RemoveFileButton({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      color="textMuted"
      label={t('files.remove', { name })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radii.control },
});
