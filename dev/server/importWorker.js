// A worker thread does not inherit the TypeScript loader of Vitest or tsx.
import { register } from 'tsx/esm/api';

register();
await import('../../server/src/importWorker.ts');
