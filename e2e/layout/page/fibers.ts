/**
 * The fields that the check reads from React's internal tree. The DOM is not sufficient: CSS keeps
 * neither the `style` prop as written nor the components' names.
 */
export interface Fiber {
  type: string | { name?: string; displayName?: string } | null;
  stateNode: unknown;
  memoizedProps: { style?: unknown };
  child: Fiber | null;
  sibling: Fiber | null;
}

export function getRootFiber(containerId: string): Fiber {
  const properties = Object.entries(document.getElementById(containerId) ?? {});
  const entry = properties.find(([key]) => key.startsWith('__reactContainer$'));
  if (!entry) throw new Error(`No React root has containerId "${containerId}"`);
  // The container references one of the root's two fibers, and `current` is the committed one.
  return (entry[1] as { stateNode: { current: Fiber } }).stateNode.current;
}

export function listChildFibers(fiber: Fiber): Fiber[] {
  const children = [];
  for (let child = fiber.child; child; child = child.sibling) children.push(child);
  return children;
}

/** Returns the outermost element that `fiber` renders. */
export function getHostElement(fiber: Fiber): HTMLElement | undefined {
  if (typeof fiber.type === 'string') return fiber.stateNode as HTMLElement;
  return fiber.child ? getHostElement(fiber.child) : undefined;
}
