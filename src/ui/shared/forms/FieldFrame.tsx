import type { ReactNode } from 'react';
import type { Control, FieldError, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption, ErrorText, Stack, Typography } from '../components';
import { translateValidationCode } from '../i18n';
import { defineThemedStyles, radii, spacing } from '../theme';

/** The props of a field that edits a value of type `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values, unknown, unknown>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: FieldError;
  children: ReactNode;
}

/** A label above a control, and under it the error or the hint. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      <Typography variant="caption" weight="semiBold">
        {label}
      </Typography>
      {children}
      {error && (
        <ErrorText
          variant="caption"
          message={translateValidationCode(t, error.message ?? 'invalid')}
        />
      )}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Stack>
  );
}

export const useFieldBoxStyles = defineThemedStyles(palette => ({
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.absent },
}));
