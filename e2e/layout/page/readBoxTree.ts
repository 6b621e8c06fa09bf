import { nativeKinds, type Box, type Style } from './Box';
import { getHostElement, listChildFibers, type Fiber } from './fibers';

function getBoxKind({ type }: Fiber): Box['kind'] | undefined {
  if (typeof type === 'string') return 'Embedded';
  return nativeKinds.find(kind => kind === type?.displayName);
}

/** Skips the components with a `displayName`, which only libraries set. */
function getComponentName({ type }: Fiber): string | undefined {
  return typeof type === 'string' || type?.displayName ? undefined : type?.name;
}

function flattenStyle(style: unknown): Style {
  if (!Array.isArray(style)) return { ...(style as Style | undefined) };
  return style.reduce<Style>((merged, item) => ({ ...merged, ...flattenStyle(item) }), {});
}

function readChildBoxes(fiber: Fiber, ancestorNames: string[], parent?: HTMLElement): Box[] {
  const name = getComponentName(fiber);
  const names = name ? [...ancestorNames, name] : ancestorNames;
  return listChildFibers(fiber).flatMap(child => readBoxes(child, names, parent));
}

/** Returns the outermost boxes that `fiber` displays in `parent`. */
function readBoxes(fiber: Fiber, ancestorNames: string[], parent?: HTMLElement): Box[] {
  const kind = getBoxKind(fiber);
  const element = kind && getHostElement(fiber);
  if (!element || element === parent) return readChildBoxes(fiber, ancestorNames, parent);
  const { display, position } = getComputedStyle(element);
  if (display === 'contents') return readChildBoxes(fiber, ancestorNames, parent);
  // An embedded element has no `style` prop to tell Yoga that it is out of the flow.
  if (display === 'none' || (kind === 'Embedded' && position === 'absolute')) return [];
  const style = kind === 'Embedded' ? {} : flattenStyle(fiber.memoizedProps.style);
  const children = kind === 'View' ? readChildBoxes(fiber, ancestorNames, element) : [];
  return [{ kind, element, style, ancestorNames, children }];
}

/** Returns the tree of the displayed boxes under `rootFiber`. */
export function readBoxTree(rootFiber: Fiber): Box {
  const roots = readChildBoxes(rootFiber, []);
  const [root] = roots;
  if (!root || roots.length > 1)
    throw new Error(`rootFiber must display 1 root box, received ${roots.length}`);
  return root;
}
