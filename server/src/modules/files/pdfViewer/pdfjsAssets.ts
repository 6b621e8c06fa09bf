import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { requireFound } from '../../../errors';
import type { RouteContext } from '../../../http/legacyContext';
import { immutableCacheControl } from '../responseHeaders';
import { buildContentSecurityPolicy } from './contentSecurityPolicy';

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

export function getPdfViewerAsset({
  params,
  reply,
}: RouteContext<'getPdfViewerAsset'>): Promise<Buffer> {
  const assetPath = requireFound(
    params.version === pdfjsVersion ? assetPathsByName.get(params.name) : undefined,
    `pdf.js ${params.version} asset ${params.name}`,
  );
  reply.headers({
    'content-type': mediaTypesByExtension[path.extname(assetPath)] ?? 'application/octet-stream',
    'cache-control': immutableCacheControl,
    // A worker takes its policy from its own script's response.
    'content-security-policy': buildContentSecurityPolicy(),
  });
  return readFile(path.join(packageDirectory, assetPath));
}
