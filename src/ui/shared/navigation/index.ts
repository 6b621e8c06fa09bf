export type * from './RootParamList';
export * from './screens';
export * from './useCloseScreen';
export * from './useOpenPath';
