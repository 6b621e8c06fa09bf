import { readdirSync, readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import manifest from '../../package.json';

const fixturesDirectory = 'dev/compatibility/fixtures';

type FixtureName = 'database.sql' | 'deviceStorage.json';

/** The token of the player's session in each database fixture. */
export const fixtureSessionToken = 'fixture-session-token';

export function listReleaseVersions(): string[] {
  return readdirSync(fixturesDirectory).filter(name => /^\d/.test(name));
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
