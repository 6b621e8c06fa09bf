export type StyleValue = string | number;

/** A flattened React Native style. */
export type Style = Record<string, StyleValue | null | undefined>;

/** The react-native-web components that are one Yoga node each on a phone. */
export const nativeKinds = ['View', 'Text', 'TextInput', 'Image', 'Switch'] as const;

export interface Box {
  /** `Embedded` is any other DOM element, such as an `svg` or an `iframe`. */
  kind: (typeof nativeKinds)[number] | 'Embedded';
  element: HTMLElement;
  style: Style;
  /** The names of the components around the box, outermost first. */
  ancestorNames: string[];
  children: Box[];
}

/** Returns `box` and its descendants, in document order. */
export function listBoxes(box: Box): Box[] {
  return [box, ...box.children.flatMap(listBoxes)];
}
