import axe from 'axe-core';
import { beforeAll, inject, it } from 'vitest';

import { loadScenes } from './screenshots/loadScenes';
import { openScene, sceneVariants, type SceneEnvironment } from './screenshots/openScene';
import { startSceneEnvironment } from './screenshots/startSceneEnvironment';

const axeOptions: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  iframes: false,
  // A phone scrolls by touch and by screen reader gestures, without keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

let environment: SceneEnvironment;

beforeAll(async () => {
  const startedEnvironment = await startSceneEnvironment(inject('previewDirectory'));
  environment = startedEnvironment;
  return startedEnvironment.stop;
});

it.concurrent.for(await loadScenes())(
  'shows $name without a WCAG A or AA violation',
  async (scene, { expect, onTestFinished }) => {
    const { page, pageErrors } = await openScene(environment, scene, sceneVariants.light);
    onTestFinished(() => page.context().close());
    await page.addScriptTag({ content: axe.source });

    const violations = await page.evaluate<axe.Result[]>(
      `axe.run(${JSON.stringify(axeOptions)}).then(results => results.violations)`,
    );

    expect(violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))).toEqual(
      [],
    );
    expect(new Set(pageErrors.map(error => error.split('\n')[0]))).toEqual(
      new Set(scene.expectedErrors),
    );
  },
);
