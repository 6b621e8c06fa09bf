import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import {
  maxNewsAttachmentCount,
  type newsEditBodySchema,
  type StoredFile,
} from '@stickside/contract';
import { RowGroup } from '@ui/shared/components';
import { FileRow, maxFileMegabytes, UploadRow, useFileUpload } from '@ui/shared/files';
import { FieldFrame } from '@ui/shared/forms';

interface AttachmentsFieldProps {
  control: Control<z.input<typeof newsEditBodySchema>, unknown, unknown>;
  initialFiles: StoredFile[];
}

export function AttachmentsField({ control, initialFiles }: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [files, setFiles] = useState(initialFiles);
  const { field: addedIds, fieldState } = useController({
    control,
    name: 'addedAttachmentFileIds',
  });
  const { field: removedIds } = useController({ control, name: 'removedAttachmentFileIds' });

  function addFile(file: StoredFile): void {
    setFiles([...files, file]);
    addedIds.onChange(addedIds.value?.concat(file.id));
  }

  function removeFile(fileId: string): void {
    setFiles(files.filter(({ id }) => id !== fileId));
    addedIds.onChange(addedIds.value?.filter(id => id !== fileId));
    removedIds.onChange(removedIds.value?.concat(fileId));
  }

  const { uploadDocument, uploadPhoto, progress } = useFileUpload('newsAttachment', addFile);
  const canAddFile = files.length < maxNewsAttachmentCount;
  return (
    <FieldFrame
      label={t('news.attachments')}
      hint={t('news.attachmentsHint', { maxCount: maxNewsAttachmentCount, maxFileMegabytes })}
      error={fieldState.error}
    >
      <RowGroup>
        {files.map(file => (
          <FileRow key={file.id} file={file} files={files} onRemove={() => removeFile(file.id)} />
        ))}
        {canAddFile && (
          <UploadRow
            icon="paperclip"
            label={t('files.addDocument')}
            progress={progress}
            onPress={uploadDocument}
          />
        )}
        {canAddFile && !progress && (
          <UploadRow
            icon="image-multiple-outline"
            label={t('files.addPhoto')}
            onPress={uploadPhoto}
          />
        )}
      </RowGroup>
    </FieldFrame>
  );
}
