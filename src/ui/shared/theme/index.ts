export * from './palette';
export * from './tokens';
export * from './useHasLargeText';
export * from './usePalette';
