import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup, type Choice } from '../components';
import { FieldFrame, type FieldProps } from './FieldFrame';

type ChoiceValue = string | boolean | null | undefined;

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values, ChoiceValue> {
  choices: readonly Choice<ChoiceValue>[];
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
}: ChoiceFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <ChipGroup label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
