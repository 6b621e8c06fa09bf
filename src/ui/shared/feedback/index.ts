export * from './deviceActions';
export * from './useConfirm';
export * from './useToast';
