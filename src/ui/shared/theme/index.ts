export * from './palette';
export * from './themeHooks';
export * from './tokens';
