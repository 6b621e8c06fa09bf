import { loadYoga, type Node } from 'yoga-layout/load';

import type { Frame, Measurement } from '../Measurement';
import { listBoxes, type Box } from './Box';
import { buildYogaTree } from './buildYogaTree';
import { getRootFiber } from './fibers';
import { normalizeBoxes } from './normalizeBoxes';
import { readBoxTree } from './readBoxTree';

const reportedAncestorCount = 4;

function getBrowserFrame(element: HTMLElement, parent: HTMLElement): Frame {
  const bounds = element.getBoundingClientRect();
  const parentBounds = parent.getBoundingClientRect();
  return {
    left: bounds.left - parentBounds.left + parent.scrollLeft,
    top: bounds.top - parentBounds.top + parent.scrollTop,
    width: bounds.width,
    height: bounds.height,
  };
}

/** Lists a box after its descendants, so that a report names a cause before its effects. */
function measureDescendants(parent: Box, parentNode: Node): Measurement[] {
  return parent.children.flatMap((box, index) => {
    const node = parentNode.getChild(index);
    const measurement = {
      componentPath: [...box.ancestorNames.slice(-reportedAncestorCount), box.kind].join(' > '),
      text: box.element.ariaLabel ?? box.element.textContent,
      browserFrame: getBrowserFrame(box.element, parent.element),
      yogaFrame: node.getComputedLayout(),
    };
    return [...measureDescendants(box, node), measurement];
  });
}

/** Lays out the React tree in the element `containerId` with both engines. It changes the page. */
export async function measureBoxes(containerId: string): Promise<Measurement[]> {
  const yoga = await loadYoga();
  // The rest is synchronous, so that both engines lay out the same render.
  const root = readBoxTree(getRootFiber(containerId));
  if (root.children.length === 0)
    throw new Error(`No box is displayed in containerId "${containerId}"`);
  normalizeBoxes(listBoxes(root));
  const rootNode = buildYogaTree(yoga, root);
  const { width, height } = root.element.getBoundingClientRect();
  rootNode.calculateLayout(width, height);
  return measureDescendants(root, rootNode);
}
