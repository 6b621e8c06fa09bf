import moment from 'moment';
import { useState, type ReactNode } from 'react';

import { useFormatters } from '../i18n';
import { DateTimePicker } from './DateTimePicker';
import { FieldButton } from './FieldButton';

interface DateTimeButtonProps {
  /** The part of `value` that the button shows and changes. */
  mode: 'date' | 'time';
  label: string;
  value: Date;
  isInvalid?: boolean;
  onChange: (value: Date) => void;
}

function combineDateAndTime(date: Date, time: Date): Date {
  return moment(date)
    .startOf('day')
    .set({ hour: moment(time).hour(), minute: moment(time).minute() })
    .toDate();
}

/** Opens the platform's date or time picker. */
export function DateTimeButton({
  mode,
  label,
  value,
  isInvalid,
  onChange,
}: DateTimeButtonProps): ReactNode {
  const { formatWeekdayAndDate, formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  function applyPickedValue(pickedValue: Date): void {
    setIsOpen(false);
    onChange(
      isDate ? combineDateAndTime(pickedValue, value) : combineDateAndTime(value, pickedValue),
    );
  }

  return (
    <>
      <FieldButton
        label={label}
        valueText={isDate ? formatWeekdayAndDate(value) : formatTime(value)}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={value}
          title={label}
          onConfirm={applyPickedValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
