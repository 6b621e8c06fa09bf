import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { maxNewsAttachmentCount, type StoredFile } from '@stickside/contract';
import { RowGroup } from '@ui/shared/components';
import { FileRow, maxFileMegabytes, UploadRow, useFileUpload } from '@ui/shared/files';
import { FieldFrame } from '@ui/shared/forms';

interface AttachmentsFieldProps {
  initialFiles: StoredFile[];
  onChange: (fileIds: string[]) => void;
}

export function AttachmentsField({ initialFiles, onChange }: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation();
  const [files, setFiles] = useState(initialFiles);

  function changeFiles(newFiles: StoredFile[]): void {
    setFiles(newFiles);
    onChange(newFiles.map(file => file.id));
  }

  const { uploadDocument, uploadPhoto, progress } = useFileUpload('newsAttachment', file =>
    changeFiles([...files, file]),
  );
  const canAddFile = files.length < maxNewsAttachmentCount;
  return (
    <FieldFrame
      label={t('news.attachments')}
      hint={t('news.attachmentsHint', { maxCount: maxNewsAttachmentCount, maxFileMegabytes })}
    >
      <RowGroup>
        {files.map(file => (
          <FileRow
            key={file.id}
            file={file}
            files={files}
            onRemove={() => changeFiles(files.filter(({ id }) => id !== file.id))}
          />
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
