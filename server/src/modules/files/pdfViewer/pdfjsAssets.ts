import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { requireFound } from '../../../errors';

const requireModule = createRequire(import.meta.url);
const manifestPath = requireModule.resolve('pdfjs-dist/package.json');
const packageDirectory = path.dirname(manifestPath);

/** Part of each asset's URL, so that an upgrade replaces the cached assets. */
export const { version: pdfjsVersion } = requireModule(manifestPath) as { version: string };

const mediaTypesByExtension: Record<string, string> = {
  '.js': 'text/javascript; charset=utf-8',
  '.mjs': 'text/javascript; charset=utf-8',
  '.wasm': 'application/wasm',
};

function listPackageFiles(directory: string): string[] {
  return readdirSync(path.join(packageDirectory, directory)).map(name => `${directory}/${name}`);
}

// A request selects from this map and never forms a path. QuickJS runs a PDF's own scripts, so it
// is left out.
const assetPathsByName = new Map(
  [
    'legacy/build/pdf.min.mjs',
    'legacy/build/pdf.worker.min.mjs',
    ...['cmaps', 'iccs', 'standard_fonts', 'wasm'].flatMap(listPackageFiles),
  ]
    .filter(assetPath => !assetPath.includes('quickjs'))
    .map(assetPath => [path.basename(assetPath), assetPath]),
);

/** Throws `notFound` unless `version` is `pdfjsVersion` and `name` is one of its assets. */
export async function readPdfjsAsset(
  version: string,
  name: string,
): Promise<{ mediaType: string; content: Buffer }> {
  const assetPath = requireFound(
    version === pdfjsVersion ? assetPathsByName.get(name) : undefined,
    `pdf.js ${version} asset ${name}`,
  );
  return {
    mediaType: mediaTypesByExtension[path.extname(assetPath)] ?? 'application/octet-stream',
    content: await readFile(path.join(packageDirectory, assetPath)),
  };
}
