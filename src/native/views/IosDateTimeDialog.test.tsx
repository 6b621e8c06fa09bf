import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { IosDateTimeDialog } from './IosDateTimeDialog';

const selectedValue = new Date('2027-03-14T19:30:00Z');

function renderWithSelection() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <IosDateTimeDialog
        mode="time"
        value={new Date('2027-03-14T10:00:00Z')}
        title="Start"
        confirmLabel="Done"
        cancelLabel="Cancel"
        languageCode="en"
        colors={{ surface: 'white', text: 'black', primary: 'green', backdrop: 'gray' }}
        {...callbacks}
      />
    </SafeAreaInsetsContext>,
  );
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, selectedValue);
  return callbacks;
}

describe('IosDateTimeDialog', () => {
  it('reports the selection on confirm', () => {
    const { onConfirm } = renderWithSelection();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[selectedValue]]);
  });

  it('discards the selection on cancel', () => {
    const { onConfirm, onCancel } = renderWithSelection();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
