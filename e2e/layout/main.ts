import { availableParallelism } from 'node:os';

import { runCommand } from '@server/runCommand';

import { loadScenes } from '../screenshots/loadScenes';
import {
  closeScene,
  openScene,
  sceneVariants,
  type SceneEnvironment,
  type VariantName,
} from '../screenshots/openScene';
import { runInSceneEnvironment } from '../screenshots/runInSceneEnvironment';
import type { Scene } from '../screenshots/Scene';
import { selectScenes } from '../screenshots/selectScenes';
import { waitForStablePage } from '../support/waitForStablePage';
import { findDifferences } from './findDifferences';
import { formatDifferences } from './formatDifferences';
import type { Measurement } from './Measurement';
import { measurePage } from './measurePage';

const workerCount = Math.min(4, availableParallelism());

interface Check {
  scene: Scene;
  variantName: VariantName;
}

async function measureScene(
  environment: SceneEnvironment,
  { scene, variantName }: Check,
): Promise<Measurement[]> {
  const { page } = await openScene(environment, scene, sceneVariants[variantName]);
  try {
    await waitForStablePage(page);
    return await measurePage(page);
  } finally {
    await closeScene(page);
  }
}

/** Prints the result of `check`, and returns whether it passed. */
async function runCheck(environment: SceneEnvironment, check: Check): Promise<boolean> {
  const label = `${check.scene.name}.${check.variantName}`;
  try {
    const measurements = await measureScene(environment, check);
    const differences = findDifferences(measurements);
    if (differences.length === 0) {
      console.log(`PASS ${label}: ${measurements.length} boxes`);
      return true;
    }
    console.log(`FAIL ${label}: ${differences.length} of ${measurements.length} boxes differ`);
    console.log(formatDifferences(differences));
  } catch (error) {
    console.log(`FAIL ${label}: ${String(error)}`);
  }
  return false;
}

/** Runs `checks`, `workerCount` at a time, and returns those that failed. */
async function runChecks(environment: SceneEnvironment, checks: Check[]): Promise<Check[]> {
  const failedChecks: Check[] = [];
  // The workers share one iterator, so each check runs once.
  const pendingChecks = checks.values();
  async function runWorker(): Promise<void> {
    for (const check of pendingChecks) {
      if (!(await runCheck(environment, check))) failedChecks.push(check);
    }
  }
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return failedChecks;
}

/** Usage: `npm run test:layout -- [--variant light] [scene name prefix ...]` */
runCommand(async () => {
  const { scenes, variantNames } = selectScenes(process.argv.slice(2), {
    scenes: await loadScenes(),
    // `dark` has the layout of `light`.
    variantNames: ['light', 'dutch-narrow'],
  });
  const checks = scenes.flatMap(scene => variantNames.map(variantName => ({ scene, variantName })));
  const failedChecks = await runInSceneEnvironment(environment => runChecks(environment, checks));
  if (failedChecks.length > 0) {
    const sceneNames = [...new Set(failedChecks.map(({ scene }) => scene.name))].join(' ');
    throw new Error(`${failedChecks.length} of ${checks.length} layouts failed, in: ${sceneNames}`);
  }
  console.log(`All ${checks.length} layouts passed`);
});
