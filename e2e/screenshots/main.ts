import { parseArgs } from 'node:util';

import { runCommand } from '@server/runCommand';

import { buildPreview } from '../support/previewBuild';
import { loadScenes } from './loadScenes';
import { openScene, sceneVariants, type SceneEnvironment } from './openScene';
import { startSceneEnvironment } from './startSceneEnvironment';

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
  const previewBuild = await buildPreview();
  try {
    const environment = await startSceneEnvironment(previewBuild.directory);
    await captureScenes(environment).finally(environment.stop);
  } finally {
    await previewBuild.remove();
  }
});
