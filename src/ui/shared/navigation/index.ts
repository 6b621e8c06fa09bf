export type * from './RootParamList';
export * from './screens';
