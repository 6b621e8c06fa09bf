export * from './palette';
export * from './tokens';
export * from './usePalette';
