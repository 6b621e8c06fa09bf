export * from './useDownloadMutation';
export * from './useErrorFeedback';
export * from './usePagedRouteQuery';
export * from './useRouteMutation';
export * from './useRouteQuery';
export * from './useSaveMutation';
