import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { appVersionPattern } from '@stickside/contract';

import manifest from '../../package.json';

const fixturesDirectory = 'dev/compatibility/fixtures';

type FixtureName = 'database.sql' | 'deviceStorage.json';

/** Keys the hashes and signatures in each database fixture. */
export const fixtureSecret = 'secret-of-the-compatibility-fixtures';

/** Session tokens. `player` is in `insertCoreClub`'s club, and the others in the `FeatureClub`. */
export const fixtureTokens = {
  player: 'fixture-session-token',
  manager: 'fixture-manager-token',
  parent: 'fixture-parent-token',
};

/** Lists the versions that have fixtures, from `firstVersion` on. */
export function listReleaseVersions(firstVersion = '1.0.0'): string[] {
  return readdirSync(fixturesDirectory)
    .filter(name => appVersionPattern.test(name))
    .filter(version => version.localeCompare(firstVersion, 'en', { numeric: true }) >= 0);
}

export function readFixture(version: string, name: FixtureName): string {
  return readFileSync(path.join(fixturesDirectory, version, name), 'utf8');
}

/** Writes a fixture of the version in package.json. */
export async function writeFixture(name: FixtureName, text: string): Promise<void> {
  const directory = path.join(fixturesDirectory, manifest.version);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, name), `${text}\n`);
}
