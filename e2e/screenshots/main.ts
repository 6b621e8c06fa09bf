import { parseArgs } from 'node:util';

import { createTemporaryDatabase } from '@dev/database/temporaryDatabase';
import { startTestServer } from '@dev/testing/TestServer';
import { migrateDatabase } from '@server/db/migrateDatabase';
import { runCommand } from '@server/runCommand';

import { buildPreview } from '../support/previewBuild';
import { startPhoneHost } from '../support/startPhoneHost';
import { demoServerConfig, seedDemoServer } from './demoServer';
import { loadScenes } from './loadScenes';
import { openScene, sceneVariants, type SceneEnvironment } from './openScene';

/** Usage: `npm run screenshots -- [--variant light] [scene name prefix ...]` */
async function captureScenes(environment: SceneEnvironment): Promise<void> {
  const { values, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const variants = Object.entries(sceneVariants).filter(
    ([name]) => values.variant?.includes(name) ?? true,
  );
  for (const scene of await loadScenes()) {
    if (prefixes.length > 0 && !prefixes.some(prefix => scene.name.startsWith(prefix))) continue;
    console.log(scene.name);
    await Promise.all(
      variants.map(async ([variantName, options]) => {
        const { page } = await openScene(environment, scene, { ...options, deviceScaleFactor: 2 });
        await page.waitForFunction(
          () =>
            document.fonts.status === 'loaded' &&
            [...document.images].every(image => image.complete),
        );
        // Sheets slide in from JavaScript, which Playwright's `animations` option does not cover.
        await page.waitForTimeout(300);
        await page.screenshot({ path: `build/screenshots/${scene.name}.${variantName}.png` });
        await page.context().close();
      }),
    );
  }
}

runCommand(async () => {
  const cleanups: (() => Promise<void>)[] = [];
  try {
    const database = await createTemporaryDatabase();
    cleanups.push(database.drop);
    await migrateDatabase(database.url);
    const server = await startTestServer(database.url, demoServerConfig);
    cleanups.push(server.stop);
    const [previewBuild, demo] = await Promise.all([buildPreview(), seedDemoServer(server)]);
    cleanups.push(previewBuild.remove);
    const { openPhone, stop } = await startPhoneHost(server, previewBuild.directory);
    cleanups.push(stop);
    await captureScenes({ openPhone, server, demo });
  } finally {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  }
});
