export * from './ActivityDetailScreen';
export * from './AttendanceSection';
export * from './AttendanceSummary';
export * from './CancelSheet';
export * from './HeroTeamLink';
export * from './HeroTimeRange';
export * from './LocationRow';
export * from './SpectatorSection';
