// The entry point of `ImportPool`'s worker thread.
import { parentPort } from 'node:worker_threads';

import { createDatabase } from './db/database';
import { convertError } from './http/registerErrorHandlers';
import type { ImportTask, ImportTaskResult } from './modules/imports/ImportPool';
import { runImport } from './modules/imports/runImport';

async function runImportTask({
  databaseUrl,
  context,
  request,
}: ImportTask): Promise<ImportTaskResult> {
  const db = createDatabase(databaseUrl);
  // A Buffer arrives from the main thread as a Uint8Array.
  const file = { ...request.file, content: Buffer.from(request.file.content) };
  try {
    return { result: await runImport({ ...context, db }, { ...request, file }) };
  } catch (error) {
    const { code, message, details } = convertError(error as Error);
    return { error: { code, message, details, stack: (error as Error).stack } };
  } finally {
    await db.destroy();
  }
}

parentPort?.on('message', (task: ImportTask) => {
  void runImportTask(task).then(result => parentPort?.postMessage(result));
});
