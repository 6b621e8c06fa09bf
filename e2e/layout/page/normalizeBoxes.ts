import type { Box } from './Box';

/** `UISwitch` on iOS 26, as `SwitchShadowNode` measures it. */
const switchSize = { width: 63, height: 28 };

/** Removes what moves an element after layout. */
function removeVisualOffsets({ element, style }: Box): void {
  Object.assign(element.style, { transform: 'none', transition: 'none', animation: 'none' });
  if (style.position === 'sticky') element.style.position = style.position = 'relative';
}

/** In react-native-web an inline `gap` overrides a style sheet's `rowGap`. In Yoga it never does. */
function restoreGapPrecedence({ element, style: { rowGap, columnGap } }: Box): void {
  if (typeof rowGap === 'number') element.style.rowGap = `${rowGap}px`;
  if (typeof columnGap === 'number') element.style.columnGap = `${columnGap}px`;
}

/** React Native gives Yoga each text's baseline, for which Yoga's JavaScript binding has no API. */
function removeBaselineAlignment({ element, style }: Box): void {
  for (const property of ['alignItems', 'alignSelf'] as const) {
    if (style[property] === 'baseline') element.style[property] = style[property] = 'flex-start';
  }
}

function applyIntrinsicSize({ kind, element, style }: Box): void {
  if (kind === 'TextInput') {
    element.style.setProperty('field-sizing', 'content');
  } else if (kind === 'Switch') {
    Object.assign(style, switchSize);
    element.style.width = `${switchSize.width}px`;
    element.style.height = `${switchSize.height}px`;
    // React Native's Switch.js adds this on iOS.
    style.alignSelf ??= 'flex-start';
  } else if (kind === 'Embedded') {
    const { width, height } = element.getBoundingClientRect();
    Object.assign(style, { width, height });
  }
}

/** Changes the elements and styles of `boxes`, so that both engines get the same input. */
export function normalizeBoxes(boxes: Box[]): void {
  boxes.forEach(removeVisualOffsets);
  boxes.forEach(restoreGapPrecedence);
  boxes.forEach(removeBaselineAlignment);
  boxes.forEach(applyIntrinsicSize);
}
