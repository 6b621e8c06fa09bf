export * from './useCreateOrUpdate';
export * from './useHomeQuery';
export * from './usePagedRouteQuery';
export * from './useRouteMutation';
export * from './useRouteQuery';
export * from './useSaveMutation';
export * from './useSetRouteData';
