import path from 'node:path';

import type { Page } from 'playwright-core';

import { bundlePageScript } from './bundlePageScript';
import type { Measurement } from './Measurement';

const script = await bundlePageScript(
  path.join(import.meta.dirname, 'page/measureBoxes.ts'),
  'layoutCheck',
);

/** Runs Yoga inside `page`, because Yoga measures each text through a synchronous callback. */
export async function measurePage(page: Page): Promise<Measurement[]> {
  await page.addScriptTag({ content: script });
  return page.evaluate<Measurement[]>("layoutCheck.measureBoxes('app')");
}
