export * from './useConfirm';
export * from './useConfirmDelete';
export * from './useCopyText';
export * from './useLinkOpener';
export * from './useToast';
