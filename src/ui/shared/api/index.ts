export * from './useHomeQuery';
export * from './usePagedRouteQuery';
export * from './useRouteMutation';
export * from './useRouteQuery';
