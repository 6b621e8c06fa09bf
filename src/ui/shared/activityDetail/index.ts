export * from './ActivityDetailScreen';
export * from './AttendanceSection';
export * from './LocationRow';
export * from './useCacheDetail';
export * from './useParentLabel';
