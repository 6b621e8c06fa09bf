import moment from 'moment';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocalDate } from '@domain/dates';

import { Inline } from '../components';
import { useHasLargeText } from '../theme';
import { DateTimeButton } from './DateTimeButton';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  parts?: readonly ('date' | 'time')[];
  /** Runs after the user has changed the value, for example to move an end along with a start. */
  onChanged?: (instant: string) => void;
}

/** Edits an ISO 8601 instant. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  parts = ['date', 'time'],
  onChanged,
}: DateTimeFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { field, fieldState } = useController({ control, name });
  const instant: string = field.value;
  function changeValue(value: Date): void {
    field.onChange(value.toISOString());
    onChanged?.(value.toISOString());
  }
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <Inline wraps>
        {parts.map(part => (
          <View key={part} style={hasLargeText ? styles.fullWidth : styles[part]}>
            <DateTimeButton
              mode={part}
              label={t(`common.${part}Of`, { label })}
              value={new Date(instant)}
              isInvalid={fieldState.invalid}
              onChange={changeValue}
            />
          </View>
        ))}
      </Inline>
    </FieldFrame>
  );
}

/** Edits a day as `YYYY-MM-DD`. */
export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  onChanged,
}: FieldProps<Values, string | null | undefined> & {
  onChanged?: (day: string) => void;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const day: string = field.value;
  function changeValue(value: Date): void {
    field.onChange(getLocalDate(value));
    onChanged?.(getLocalDate(value));
  }
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <DateTimeButton
        mode="date"
        label={label}
        value={moment(day).toDate()}
        isInvalid={fieldState.invalid}
        onChange={changeValue}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  date: { flexGrow: 3, flexBasis: 164 },
  time: { flexGrow: 1, flexBasis: 112 },
});
