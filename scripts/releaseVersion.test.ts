import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { appVersionPattern } from '@stickside/contract';

import manifest from '../package.json';

function readText(filePath: string) {
  return readFileSync(filePath, 'utf8');
}

describe('the version in package.json', () => {
  it('has the form that the server can compare', () => {
    expect(manifest.version).toMatch(appVersionPattern);
  });

  it.each(manifest.workspaces)('equals that of the workspace %s', workspace => {
    expect(JSON.parse(readText(`${workspace}/package.json`)).version).toBe(manifest.version);
  });

  it.each(['', ...manifest.workspaces])('equals that of the lock file entry "%s"', entryName => {
    const { packages } = JSON.parse(readText('package-lock.json'));

    expect(packages[entryName].version).toBe(manifest.version);
  });

  it("is the source of Android's versionName", () => {
    expect(readText('android/app/build.gradle')).toContain('versionName packageJson.version');
  });

  it('equals MARKETING_VERSION in both Xcode configurations', () => {
    const project = readText('ios/Stickside.xcodeproj/project.pbxproj');

    expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
      manifest.version,
      manifest.version,
    ]);
  });
});
