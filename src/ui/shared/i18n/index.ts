export * from './translateError';
export * from './useFormatters';
export * from './useLanguage';
