import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Choice } from '../components';
import type { FieldProps } from '../forms';
import { PickerButton } from './PickerButton';
import { PickerSheet } from './PickerSheet';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  string | null | undefined
> {
  /** A choice with the value `null` clears the field. */
  choices: readonly Choice<string | null>[];
  placeholder?: string;
}

/** A single choice from a list that is too long for a `ChoiceField`. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  choices,
  ...buttonProps
}: SelectFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const options = choices.map(({ value, label }) => ({ id: String(value), name: label, value }));
  const selectedOption = options.find(option => option.value === (field.value ?? null));
  return (
    <>
      <PickerButton
        {...buttonProps}
        error={fieldState.error}
        selectedNames={selectedOption ? [selectedOption.name] : []}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={buttonProps.label}
          options={options}
          selectedIds={[selectedOption?.id]}
          onSelect={option => field.onChange(option.value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
