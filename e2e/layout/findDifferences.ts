import type { Frame, Measurement } from './Measurement';

/** In points. Yoga rounds each edge to a physical pixel, and the browser does not. */
const tolerance = 1;

const frameProperties = ['width', 'height', 'left', 'top'] as const;

/** Most severe first. */
export const differenceTypes = ['collapsed', 'resized', 'offset'] as const;

export interface Difference extends Pick<Measurement, 'componentPath' | 'text'> {
  type: (typeof differenceTypes)[number];
  /** `expected` is the browser's value, and `actual` is Yoga's. */
  mismatches: { property: keyof Frame; expected: number; actual: number }[];
}

function hasArea({ width, height }: Frame): boolean {
  return width > 0 && height > 0;
}

function isSizeProperty(property: keyof Frame): boolean {
  return property === 'width' || property === 'height';
}

function compareFrames({ browserFrame, yogaFrame, ...box }: Measurement): Difference | undefined {
  if (!hasArea(browserFrame) && !hasArea(yogaFrame)) return undefined;
  const mismatches = frameProperties
    .map(property => ({ property, expected: browserFrame[property], actual: yogaFrame[property] }))
    .filter(({ property, expected, actual }) => {
      // A divider collapses by less than `tolerance`.
      const isCollapsed = isSizeProperty(property) && expected > 0 && actual === 0;
      return isCollapsed || Math.abs(actual - expected) > tolerance;
    });
  if (mismatches.length === 0) return undefined;
  if (!hasArea(yogaFrame)) return { ...box, type: 'collapsed', mismatches };
  const isResized = mismatches.some(({ property }) => isSizeProperty(property));
  return { ...box, type: isResized ? 'resized' : 'offset', mismatches };
}

/** Returns a difference for each visible box whose frame in Yoga is not its frame in the browser. */
export function findDifferences(measurements: Measurement[]): Difference[] {
  return measurements.flatMap(measurement => compareFrames(measurement) ?? []);
}
