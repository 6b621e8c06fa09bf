import {
  Align,
  BoxSizing,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

import type { Style, StyleValue } from './Box';

type Length = number | `${number}%`;
type StyleSetter = (node: Node, value: StyleValue) => void;

const alignments = {
  auto: Align.Auto,
  'flex-start': Align.FlexStart,
  center: Align.Center,
  'flex-end': Align.FlexEnd,
  stretch: Align.Stretch,
  'space-between': Align.SpaceBetween,
  'space-around': Align.SpaceAround,
  'space-evenly': Align.SpaceEvenly,
};
const justifications = {
  'flex-start': Justify.FlexStart,
  center: Justify.Center,
  'flex-end': Justify.FlexEnd,
  'space-between': Justify.SpaceBetween,
  'space-around': Justify.SpaceAround,
  'space-evenly': Justify.SpaceEvenly,
};
const flexDirections = {
  column: FlexDirection.Column,
  'column-reverse': FlexDirection.ColumnReverse,
  row: FlexDirection.Row,
  'row-reverse': FlexDirection.RowReverse,
};
const wrapModes = { nowrap: Wrap.NoWrap, wrap: Wrap.Wrap, 'wrap-reverse': Wrap.WrapReverse };
const boxSizings = { 'border-box': BoxSizing.BorderBox, 'content-box': BoxSizing.ContentBox };
const overflows = { visible: Overflow.Visible, hidden: Overflow.Hidden, scroll: Overflow.Scroll };
const positionTypes = {
  static: PositionType.Static,
  relative: PositionType.Relative,
  absolute: PositionType.Absolute,
  fixed: PositionType.Absolute,
};

const edgesBySuffix = {
  '': Edge.All,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Start: Edge.Start,
  End: Edge.End,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Inline: Edge.Horizontal,
  InlineStart: Edge.Start,
  InlineEnd: Edge.End,
  Block: Edge.Vertical,
  BlockStart: Edge.Top,
  BlockEnd: Edge.Bottom,
};

function parseKeyword<Value>(valuesByKeyword: Record<string, Value>, keyword: StyleValue): Value {
  const value = valuesByKeyword[keyword];
  if (value !== undefined) return value;
  const keywords = Object.keys(valuesByKeyword).join(', ');
  throw new Error(`Style keyword must be one of ${keywords}, received "${keyword}"`);
}

function createEdgeSetters([suffix, edge]: [string, Edge]): [string, StyleSetter][] {
  const isInset = /^(Inline|Block|$)/.test(suffix);
  const offsetProperty = isInset ? `inset${suffix}` : suffix.toLowerCase();
  return [
    [`margin${suffix}`, (node, value) => node.setMargin(edge, value as Length)],
    [`padding${suffix}`, (node, value) => node.setPadding(edge, value as Length)],
    [`border${suffix}Width`, (node, value) => node.setBorder(edge, Number(value))],
    [offsetProperty, (node, value) => node.setPosition(edge, value as Length)],
  ];
}

const settersByProperty: Record<string, StyleSetter> = {
  ...Object.fromEntries(Object.entries(edgesBySuffix).flatMap(createEdgeSetters)),
  alignContent: (node, value) => node.setAlignContent(parseKeyword(alignments, value)),
  alignItems: (node, value) => node.setAlignItems(parseKeyword(alignments, value)),
  alignSelf: (node, value) => node.setAlignSelf(parseKeyword(alignments, value)),
  justifyContent: (node, value) => node.setJustifyContent(parseKeyword(justifications, value)),
  flexDirection: (node, value) => node.setFlexDirection(parseKeyword(flexDirections, value)),
  flexWrap: (node, value) => node.setFlexWrap(parseKeyword(wrapModes, value)),
  boxSizing: (node, value) => node.setBoxSizing(parseKeyword(boxSizings, value)),
  position: (node, value) => node.setPositionType(parseKeyword(positionTypes, value)),
  overflow: (node, value) => node.setOverflow(parseKeyword(overflows, value)),
  // react-native-web's ScrollView has this where React Native's has `overflow: 'scroll'`.
  overflowY: node => node.setOverflow(Overflow.Scroll),
  flex: (node, value) => node.setFlex(Number(value)),
  flexGrow: (node, value) => node.setFlexGrow(Number(value)),
  flexShrink: (node, value) => node.setFlexShrink(Number(value)),
  flexBasis: (node, value) => node.setFlexBasis(value as Length),
  aspectRatio: (node, value) => node.setAspectRatio(Number(value)),
  width: (node, value) => node.setWidth(value as Length),
  minWidth: (node, value) => node.setMinWidth(value as Length),
  maxWidth: (node, value) => node.setMaxWidth(value as Length),
  height: (node, value) => node.setHeight(value as Length),
  minHeight: (node, value) => node.setMinHeight(value as Length),
  maxHeight: (node, value) => node.setMaxHeight(value as Length),
  gap: (node, value) => node.setGap(Gutter.All, value as Length),
  rowGap: (node, value) => node.setGap(Gutter.Row, value as Length),
  columnGap: (node, value) => node.setGap(Gutter.Column, value as Length),
};

/** Sets the layout properties of `style` on `node`, and ignores its other properties. */
export function applyYogaStyle(node: Node, style: Style): void {
  for (const [property, value] of Object.entries(style)) {
    if (value !== undefined && value !== null) settersByProperty[property]?.(node, value);
  }
}
