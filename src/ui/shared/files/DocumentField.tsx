import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FilePurpose, StoredFile } from '@stickside/contract';

import { RowGroup } from '../components';
import { FieldFrame, type FieldProps } from '../forms';
import { useFileUpload } from './fileQueries';
import { FileRow } from './FileRow';
import { UploadRow } from './UploadRow';

interface DocumentFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  string | null | undefined
> {
  purpose: FilePurpose;
  /** The file that the field's default value refers to. */
  initialFile?: StoredFile | null;
}

/** Edits the id of one uploaded PDF or image. Removing the file sets null. */
export function DocumentField<Values extends FieldValues>({
  control,
  name,
  purpose,
  initialFile = null,
  ...frameProps
}: DocumentFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [file, setFile] = useState(initialFile);

  function changeFile(newFile: StoredFile | null): void {
    setFile(newFile);
    field.onChange(newFile?.id ?? null);
  }

  const { uploadDocument, progress } = useFileUpload(purpose, changeFile);
  return (
    <FieldFrame {...frameProps} error={fieldState.error}>
      <RowGroup>
        {file && <FileRow file={file} onRemove={() => changeFile(null)} />}
        <UploadRow
          icon="paperclip"
          label={t(file ? 'files.replaceDocument' : 'files.addDocument')}
          progress={progress}
          onPress={uploadDocument}
        />
      </RowGroup>
    </FieldFrame>
  );
}
