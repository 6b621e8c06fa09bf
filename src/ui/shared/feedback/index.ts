export * from './useConfirm';
export * from './useLinkOpener';
export * from './useToast';
