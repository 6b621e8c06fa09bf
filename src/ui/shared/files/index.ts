export * from './DocumentField';
export * from './FileRow';
export * from './ImageField';
export * from './UploadRow';
export * from './fileQueries';
export * from './WebPageContent';
export * from './useUploadCancellation';
