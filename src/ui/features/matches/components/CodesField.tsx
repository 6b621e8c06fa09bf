import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type FieldProps } from '@ui/shared/forms';

/** Edits the text that `codeLinesSchema` parses. */
export function CodesField<Values extends FieldValues>(
  fieldProps: FieldProps<Values, string | null | undefined>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      kind="multiline"
      autoCapitalize="characters"
      hint={t('matches.codesHint')}
      {...fieldProps}
    />
  );
}
