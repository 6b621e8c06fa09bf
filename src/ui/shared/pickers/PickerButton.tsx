import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldButton, FieldFrame } from '../forms';

interface PickerButtonProps {
  label: string;
  hint?: string;
  error?: FieldError;
  placeholder?: string;
  /** The name of each selected option; undefined for a name that has not loaded. */
  selectedNames: readonly (string | undefined)[];
  onPress: () => void;
  /** Draws the selection, instead of `selectedNames`. */
  children?: ReactNode;
}

/** The closed state of every picker field: its label, the selection and its error. */
export function PickerButton({
  label,
  hint,
  error,
  placeholder,
  selectedNames,
  ...buttonProps
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const valueText = selectedNames.includes(undefined)
    ? t('pickers.selectedCount', { count: selectedNames.length })
    : selectedNames.join(', ');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        valueText={valueText}
        placeholder={placeholder ?? t('pickers.choose')}
        isInvalid={error !== undefined}
        {...buttonProps}
      />
    </FieldFrame>
  );
}
