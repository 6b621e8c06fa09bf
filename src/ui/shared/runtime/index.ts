export * from './RuntimeContext';
export * from './useDeviceState';
export * from './useSession';
