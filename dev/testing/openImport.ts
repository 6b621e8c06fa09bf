import { buildImportResult, importFileFixture } from '../fakeServer/fixtures/imports';
import { openAdmin } from './openScreens';
import { press, type TestApp } from './TestApp';

/** Opens an import through the set-up step with `stepName`. Each upload responds with `result`. */
export async function openImport(
  stepName = /^Import members/,
  result = buildImportResult(),
): Promise<TestApp> {
  const app = await openAdmin(undefined, { remainingSteps: ['members', 'matches'] });
  app.services.filePicker.pickedFile = importFileFixture;
  app.server.respond('importMembers', result);
  app.server.respond('importMatches', result);
  await press(stepName);
  return app;
}

export async function previewMembers(result = buildImportResult()): Promise<TestApp> {
  const app = await openImport(/^Import members/, result);
  await press('Choose a file');
  return app;
}
