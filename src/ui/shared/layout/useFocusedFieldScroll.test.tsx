import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, View } from 'react-native';

import { useFocusedFieldScroll } from './useFocusedFieldScroll';

function Form() {
  const { scrollViewProps, contentViewProps } = useFocusedFieldScroll();
  return (
    <ScrollView testID="scrollView" {...scrollViewProps}>
      <View testID="contentView" {...contentViewProps} />
    </ScrollView>
  );
}

/** Focuses a field in a viewport that shows the content from 100 to 400 pt. */
function focusField(top: number, height: number) {
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  render(<Form />);
  const scrollView = screen.getByTestId('scrollView');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 100 } } });
  const measureLayout = (_ancestor: unknown, onSuccess: (...frame: number[]) => void) =>
    onSuccess(0, top, 320, height);
  fireEvent(screen.getByTestId('contentView'), 'focus', { target: { measureLayout } });
  return scrollTo;
}

describe('when the keyboard opens', () => {
  it.each([
    { name: 'scrolls a covered field into view', top: 600, height: 48, expectedOffsets: [380] },
    { name: 'aligns a tall field at its top', top: 600, height: 500, expectedOffsets: [568] },
    { name: 'does not scroll for a visible field', top: 300, height: 48, expectedOffsets: [] },
  ])('$name', ({ top, height, expectedOffsets }) => {
    const scrollTo = focusField(top, height);

    DeviceEventEmitter.emit('keyboardDidShow');

    expect(scrollTo.mock.calls).toEqual(expectedOffsets.map(y => [{ y }]));
  });

  it('does not scroll for a field that has lost focus', () => {
    const scrollTo = focusField(600, 48);
    fireEvent(screen.getByTestId('contentView'), 'blur');

    DeviceEventEmitter.emit('keyboardDidShow');

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
