import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import rootManifest from '../package.json';
import contractManifest from '../packages/contract/package.json';
import serverManifest from '../server/package.json';
import { extractLockfile, type Lockfile } from './extractLockfile';

const rootDirectory = path.dirname(import.meta.dirname);
const outputDirectory = path.join(rootDirectory, 'build/server');

// The contract is bundled, so its dependencies replace it.
const dependencies = Object.fromEntries(
  Object.entries({ ...serverManifest.dependencies, ...contractManifest.dependencies }).filter(
    ([name]) => name !== contractManifest.name,
  ),
);

const manifest = {
  name: serverManifest.name,
  version: serverManifest.version,
  private: true,
  type: 'module',
  // Without `exec`, the server's parent is a shell, which does not forward SIGTERM.
  scripts: { 'server:start': 'exec node main.js', 'club:create': 'node createClubCommand.js' },
  dependencies,
  overrides: { 'light-my-request': rootManifest.overrides['light-my-request'] },
  engines: serverManifest.engines,
};

function writeJsonFile(fileName: string, value: object): Promise<void> {
  return writeFile(path.join(outputDirectory, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: rootDirectory,
  entryPoints: [
    'server/src/main.ts',
    'server/src/importWorker.ts',
    'server/src/createClubCommand.ts',
    'server/src/modules/files/imageEncoder.js',
  ],
  entryNames: '[name]',
  outdir: outputDirectory,
  bundle: true,
  external: Object.keys(dependencies),
  platform: 'node',
  format: 'esm',
  target: 'node20',
});
const lockfileText = await readFile(path.join(rootDirectory, 'package-lock.json'), 'utf8');
const lockfile = extractLockfile(JSON.parse(lockfileText) as Lockfile, 'server', manifest);
await writeJsonFile('package.json', manifest);
await writeJsonFile('package-lock.json', lockfile);
await copyFile(
  path.join(rootDirectory, '.env.example'),
  path.join(outputDirectory, '.env.example'),
);
console.log('Built build/server. Deploy that directory, and run `npm ci --omit=dev` in it.');
