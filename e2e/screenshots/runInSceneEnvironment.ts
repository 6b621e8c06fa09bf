import { buildPreview } from '../support/previewBuild';
import type { SceneEnvironment } from './openScene';
import { startSceneEnvironment } from './startSceneEnvironment';

/** Builds the preview and starts an environment for the duration of `task`. */
export async function runInSceneEnvironment<Result>(
  task: (environment: SceneEnvironment) => Promise<Result>,
): Promise<Result> {
  const previewBuild = await buildPreview();
  try {
    const environment = await startSceneEnvironment(previewBuild.directory);
    return await task(environment).finally(environment.stop);
  } finally {
    await previewBuild.remove();
  }
}
