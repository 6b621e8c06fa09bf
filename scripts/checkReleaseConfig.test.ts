import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

const rootDirectory = path.dirname(import.meta.dirname);
const placeholderUrl = 'https://stickside.example';

/** Returns a temporary project with the script, and a config.ts with `releaseServerUrl`. */
function createProject(releaseServerUrl: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'release config '));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const name of ['scripts', 'ios/.xcode.env']) {
    cpSync(path.join(rootDirectory, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(rootDirectory, 'node_modules'), path.join(directory, 'node_modules'));
  mkdirSync(path.join(directory, 'src/native'), { recursive: true });
  writeFileSync(
    path.join(directory, 'src/native/config.ts'),
    `export const releaseServerUrl = '${releaseServerUrl}';`,
  );
  return directory;
}

describe('checkReleaseConfig', () => {
  function runScript(releaseServerUrl: string) {
    return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/checkReleaseConfig.ts'], {
      cwd: createProject(releaseServerUrl),
      encoding: 'utf8',
    });
  }

  it.each(['https://app.duinrand.nl', 'https://example.duinrand.nl:8443'])('accepts %s', url => {
    expect(runScript(url).status).toBe(0);
  });

  it.each([
    [placeholderUrl, 'placeholder'],
    ['https://app.example.org', 'placeholder'],
    ['http://app.duinrand.nl', 'HTTPS origin'],
    ['https://app.duinrand.nl/', 'trailing slash'],
    ['', 'HTTPS origin'],
  ])('rejects "%s" with the name of the setting', (url, expectedReason) => {
    const { status, stderr } = runScript(url);

    expect(status).toBe(1);
    expect(stderr).toContain('error: releaseServerUrl in src/native/config.ts');
    expect(stderr).toContain(expectedReason);
  });
});

describe("Xcode's build phase", () => {
  function runBuildPhase(configuration: string, releaseServerUrl: string) {
    const projectPath = path.join(rootDirectory, 'ios/Stickside.xcodeproj/project.pbxproj');
    const scriptPattern = /(?<=shellScript = )".*checkReleaseConfig.*"/;
    const script = JSON.parse(scriptPattern.exec(readFileSync(projectPath, 'utf8'))?.[0] ?? '');
    const directory = createProject(releaseServerUrl);
    const env = {
      PATH: process.env.PATH,
      CONFIGURATION: configuration,
      PODFILE_DIR: path.join(directory, 'ios'),
      REACT_NATIVE_PATH: path.join(directory, 'node_modules/react-native'),
      SRCROOT: path.join(directory, 'ios'),
    };
    return spawnSync('/bin/bash', ['-c', script], { env, encoding: 'utf8' });
  }

  it.each([
    ['Release', placeholderUrl, 1],
    ['Release', 'https://app.duinrand.nl', 0],
    ['Debug', placeholderUrl, 0],
  ])('for %s with %s exits with status %i', (configuration, url, expectedStatus) => {
    expect(runBuildPhase(configuration, url).status).toBe(expectedStatus);
  });
});
