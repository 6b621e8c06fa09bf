import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';

import { openMatch } from '@dev/testing/openScreens';
import { advanceTimers, press } from '@dev/testing/TestApp';

function getStickyHeaderIndices() {
  return screen.UNSAFE_root.findAll(node => 'getItemType' in node.props)[0]?.props
    .stickyHeaderIndices;
}

it('has sticky headers only while its screen is focused', async () => {
  await openMatch();
  const unfocusedIndices = getStickyHeaderIndices();

  await press('Back');

  expect([unfocusedIndices, getStickyHeaderIndices()]).toEqual([undefined, [0]]);
});

it('ignores a layout event from a removed row, with the patch in patches/', async () => {
  render(<FlashList data={[1, 2]} renderItem={() => null} />);
  const [lastRow] = screen.UNSAFE_root.findAll(
    ({ props }) => props.index === 1 && 'onLayout' in props,
  );
  const onLayout = lastRow?.props.onLayout;

  screen.rerender(<FlashList data={[1]} renderItem={() => null} />);
  await advanceTimers(50);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
