import { MeasureMode, type MeasureFunction } from 'yoga-layout/load';

/** Without it, Yoga's floating-point error could wrap a text at exactly its own width. */
const widthEpsilon = 0.001;

function measureContent(element: HTMLElement, maxWidth?: number): DOMRect {
  const clone = element.cloneNode(true) as HTMLElement;
  Object.assign(clone.style, {
    position: 'fixed',
    inset: '0 auto auto 0',
    padding: '0',
    border: '0',
    width: 'max-content',
    minWidth: '0',
    maxWidth: maxWidth === undefined ? 'none' : `${maxWidth + widthEpsilon}px`,
    height: 'auto',
    minHeight: '0',
    maxHeight: 'none',
  });
  document.body.append(clone);
  const size = clone.getBoundingClientRect();
  clone.remove();
  return size;
}

function getLimit(length: number, mode: MeasureMode): number {
  return mode === MeasureMode.Undefined ? Infinity : length;
}

/**
 * Measures the text of `element` with the browser. As in React Native's text layout managers, a
 * text that wraps takes the whole available width, not that of its longest line.
 */
export function createMeasureFunction(element: HTMLElement): MeasureFunction {
  const unwrappedSize = measureContent(element);
  return (width, widthMode, height, heightMode) => {
    const maxWidth = getLimit(width, widthMode);
    const size =
      unwrappedSize.width <= maxWidth ? unwrappedSize : measureContent(element, maxWidth);
    return {
      width: Math.min(size.width, maxWidth),
      height: Math.min(size.height, getLimit(height, heightMode)),
    };
  };
}
