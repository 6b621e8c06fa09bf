import path from 'node:path';

import type { Browser } from 'playwright-core';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { launchChromium } from '../support/launchChromium';
import { bundlePageScript } from './bundlePageScript';
import { findDifferences } from './findDifferences';
import type { FixtureName } from './fixtures';
import { measurePage } from './measurePage';

const script = await bundlePageScript(path.join(import.meta.dirname, 'fixtures.tsx'), 'fixtures');

let browser: Browser;

beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

async function measureFixture(name: FixtureName) {
  const page = await browser.newPage();
  onTestFinished(() => page.close());
  await page.setContent('<!doctype html>');
  await page.addScriptTag({ content: script });
  await page.evaluate(`fixtures.renderFixture('${name}')`);
  return measurePage(page);
}

it('reports a box that collapses in Yoga', async () => {
  const measurements = await measureFixture('collapsedBox');

  expect(findDifferences(measurements).find(({ text }) => text === 'Target')).toMatchObject({
    type: 'collapsed',
    mismatches: [{ property: 'height', expected: 40, actual: 0 }],
  });
});

it('reports a box that Yoga offsets', async () => {
  const measurements = await measureFixture('marginInWrappingRow');

  expect(findDifferences(measurements)).toMatchObject([
    { type: 'offset', text: 'Target', mismatches: [{ property: 'top', expected: 12, actual: 0 }] },
  ]);
});

it('reports a box that Yoga resizes', async () => {
  const measurements = await measureFixture('unequalMinWidths');

  expect(findDifferences(measurements).find(({ text }) => text === 'Target')).toMatchObject({
    type: 'resized',
    mismatches: [{ property: 'width', expected: 150, actual: 172 }],
  });
});

it('reports a divider that collapses by less than the tolerance', () => {
  const browserFrame = { left: 0, top: 0, width: 390, height: 1 };
  const yogaFrame = { ...browserFrame, height: 0 };

  const differences = findDifferences([
    { componentPath: 'View', text: '', browserFrame, yogaFrame },
  ]);

  expect(differences).toMatchObject([{ type: 'collapsed' }]);
});

it.each([
  'wrappedText',
  'transform',
  'scrolledContent',
  'inlineGap',
  'baselineAlignment',
  'nativeControls',
] as const)('reports nothing for %s, on which both engines agree', async name => {
  const measurements = await measureFixture(name);

  expect(findDifferences(measurements)).toEqual([]);
});

it('rejects a page without boxes', async () => {
  await expect(measureFixture('empty')).rejects.toThrow('No box is displayed in containerId "app"');
});
