import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Card, ToggleRow } from '../components';
import type { FieldProps } from './FieldFrame';

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, boolean | undefined>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Card>
      <ToggleRow
        label={label}
        subtitle={hint}
        isOn={Boolean(field.value)}
        onChange={field.onChange}
      />
    </Card>
  );
}
