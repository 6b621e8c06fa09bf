import axe from 'axe-core';
import { beforeAll, expect, it } from 'vitest';

import type { DemoClub } from '@dev/seed/DemoClub';

import { demoServerConfig, seedDemoServer } from './screenshots/demoServer';
import { loadScenes } from './screenshots/loadScenes';
import { openScene, sceneVariants } from './screenshots/openScene';
import { setUpEndToEnd } from './support/setUpEndToEnd';

const { server, openPhone } = setUpEndToEnd(demoServerConfig);
let demo: DemoClub;

const axeOptions: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  iframes: false,
  // A phone scrolls by touch and by screen reader gestures, without keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

beforeAll(async () => {
  demo = await seedDemoServer(server);
});

it.each(await loadScenes())('finds no WCAG A or AA violation in $name', async scene => {
  const { page } = await openScene({ openPhone, server, demo }, scene, sceneVariants.light);
  await page.evaluate(axe.source);

  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(axeOptions)})`,
  );

  expect(violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))).toEqual(
    [],
  );
});
