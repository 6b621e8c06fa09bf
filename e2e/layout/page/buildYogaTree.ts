import { Errata, type Node, type Yoga } from 'yoga-layout/load';

import { applyYogaStyle } from './applyYogaStyle';
import type { Box } from './Box';
import { createMeasureFunction } from './measureText';

const pixelsPerPoint = 3;

/**
 * Returns a node for `root`, with a descendant for each of its descendants. The configuration is
 * that of React Native's YogaLayoutableShadowNode.cpp: all errata, no web defaults and no
 * experimental features.
 */
export function buildYogaTree(yoga: Yoga, root: Box): Node {
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(pixelsPerPoint);

  function buildNode({ kind, element, style, children }: Box): Node {
    const node = yoga.Node.create(config);
    applyYogaStyle(node, style);
    if (kind === 'Text' || kind === 'TextInput')
      node.setMeasureFunc(createMeasureFunction(element));
    children.forEach((child, index) => node.insertChild(buildNode(child), index));
    return node;
  }

  return buildNode(root);
}
