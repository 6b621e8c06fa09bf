import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** This list replaces Playwright's, so it also names the features that would contact other hosts. */
const disabledFeatures = [
  // Two extra renderer processes for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = PATH.split(path.delimiter).flatMap(directory =>
    executableNames.map(name => path.join(directory, name)),
  );
  const executablePath = CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      `PATH has none of ${executableNames.join(', ')}. Install Chromium, or set CHROMIUM_PATH.`,
    );
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--font-render-hinting=none',
      `--disable-features=${disabledFeatures.join()}`,
    ],
  });
}
