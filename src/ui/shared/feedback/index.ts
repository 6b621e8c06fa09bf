export * from './useConfirm';
export * from './useCopyText';
export * from './useLinkOpener';
export * from './useToast';
