import { runCommand } from '@server/runCommand';

import { waitForStablePage } from '../support/waitForStablePage';
import { loadScenes } from './loadScenes';
import {
  closeScene,
  openScene,
  sceneVariants,
  type SceneEnvironment,
  type VariantName,
} from './openScene';
import { runInSceneEnvironment } from './runInSceneEnvironment';
import type { Scene } from './Scene';
import { selectScenes } from './selectScenes';

async function captureScene(
  environment: SceneEnvironment,
  scene: Scene,
  variantName: VariantName,
): Promise<void> {
  const options = { ...sceneVariants[variantName], deviceScaleFactor: 2 };
  const { page } = await openScene(environment, scene, options);
  await waitForStablePage(page);
  await page.screenshot({ path: `build/screenshots/${scene.name}.${variantName}.png` });
  await closeScene(page);
}

/** Usage: `npm run screenshots -- [--variant light] [scene name prefix ...]` */
runCommand(async () => {
  const { scenes, variantNames } = selectScenes(process.argv.slice(2), {
    scenes: await loadScenes(),
    variantNames: ['light', 'dark', 'dutch-narrow'],
  });
  await runInSceneEnvironment(async environment => {
    for (const scene of scenes) {
      console.log(scene.name);
      await Promise.all(variantNames.map(name => captureScene(environment, scene, name)));
    }
  });
});
