import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimeDialogProps } from '@domain/services/NativeViews';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';

function buildDialog(overrides?: Partial<DateTimeDialogProps>) {
  return (
    <AndroidDateTimeDialog
      mode="time"
      value={new Date('2027-03-14T10:00:00Z')}
      title="Start"
      confirmLabel="Done"
      cancelLabel="Cancel"
      languageCode="en"
      colors={{ surface: 'white', text: 'black', primary: 'green', backdrop: 'gray' }}
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...overrides}
    />
  );
}

function getPicker() {
  return screen.UNSAFE_getByType(DateTimePicker);
}

describe('AndroidDateTimeDialog', () => {
  it('reports the selection to the latest onConfirm', () => {
    const selectedValue = new Date('2027-03-14T19:30:00Z');
    const onConfirm = jest.fn();
    render(buildDialog());
    screen.rerender(buildDialog({ onConfirm }));

    fireEvent(getPicker(), 'valueChange', {}, selectedValue);

    expect(onConfirm.mock.calls).toEqual([[selectedValue]]);
  });

  it.each(['dismiss', 'error'])('cancels on %s', eventName => {
    const onCancel = jest.fn();
    render(buildDialog({ onCancel }));

    fireEvent(getPicker(), eventName);

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it.each(['value', 'onValueChange', 'onDismiss'])(
    'keeps the identity of %s over renders, so that the selection is not reset',
    propName => {
      render(buildDialog());
      const initialProp: unknown = getPicker().props[propName];

      screen.rerender(buildDialog());

      expect(getPicker().props[propName]).toBe(initialProp);
    },
  );
});
