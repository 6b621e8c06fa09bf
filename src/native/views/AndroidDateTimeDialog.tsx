import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import type { DateTimeDialogProps } from '@domain/services/NativeViews';

export function AndroidDateTimeDialog(props: DateTimeDialogProps): ReactElement {
  // The library resets the user's selection whenever `value` or a callback changes identity.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const [initialValue] = useState(props.value);
  const handleConfirm = useCallback(
    (_event: unknown, value: Date) => latestProps.current.onConfirm(value),
    [],
  );
  const handleCancel = useCallback(() => latestProps.current.onCancel(), []);

  return (
    <DateTimePicker
      mode={props.mode}
      value={initialValue}
      minimumDate={props.minValue}
      is24Hour
      firstDayOfWeek={1}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      onValueChange={handleConfirm}
      onDismiss={handleCancel}
      onError={handleCancel}
    />
  );
}
