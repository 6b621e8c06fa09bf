export type * from './RootParamList';
export * from './screens';
export * from './useOpenPath';
