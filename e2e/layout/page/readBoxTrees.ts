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

/** A modal, and an overlay that a library adds in the browser, take no part in `parent`'s layout. */
function isLaidOutBy(parent: Box, { kind, element }: Box): boolean {
  const { position } = getComputedStyle(element);
  const isOverlay = position === 'fixed' || (kind === 'Embedded' && position === 'absolute');
  return parent.kind === 'View' && parent.element.contains(element) && !isOverlay;
}

/** Returns the displayed boxes under `rootFiber`, as one tree for the app and one for each overlay. */
export function readBoxTrees(rootFiber: Fiber): Box[] {
  const roots: Box[] = [];

  function visitChildren(fiber: Fiber, parent: Box | undefined, ancestorNames: string[]): void {
    const name = getComponentName(fiber);
    const names = name ? [...ancestorNames, name] : ancestorNames;
    for (const child of listChildFibers(fiber)) visitFiber(child, parent, names);
  }

  function visitFiber(fiber: Fiber, parent: Box | undefined, ancestorNames: string[]): void {
    const kind = getBoxKind(fiber);
    const element = kind && getHostElement(fiber);
    const display = element && getComputedStyle(element).display;
    if (display === 'none') return;
    if (!element || element === parent?.element || display === 'contents') {
      visitChildren(fiber, parent, ancestorNames);
      return;
    }
    const style = kind === 'Embedded' ? {} : flattenStyle(fiber.memoizedProps.style);
    const box: Box = { kind, element, style, ancestorNames, children: [] };
    (parent && isLaidOutBy(parent, box) ? parent.children : roots).push(box);
    if (kind === 'View' || kind === 'Embedded') visitChildren(fiber, box, ancestorNames);
  }

  visitChildren(rootFiber, undefined, []);
  return roots.filter(root => root.children.length > 0);
}
