import { parseArgs } from 'node:util';

import { sceneVariants, type VariantName } from './openScene';
import type { Scene } from './Scene';

export interface SceneSelection {
  scenes: Scene[];
  variantNames: VariantName[];
}

function parseVariantName(name: string): VariantName {
  if (Object.hasOwn(sceneVariants, name)) return name as VariantName;
  throw new Error(
    `--variant must be one of ${Object.keys(sceneVariants).join(', ')}, received "${name}"`,
  );
}

/** Applies the command-line arguments `[--variant NAME]... [scene name prefix]...`. */
export function selectScenes(args: string[], defaults: SceneSelection): SceneSelection {
  const { values, positionals: prefixes } = parseArgs({
    args,
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  for (const prefix of prefixes) {
    if (!defaults.scenes.some(({ name }) => name.startsWith(prefix)))
      throw new Error(`No scene name has the prefix "${prefix}"`);
  }
  return {
    scenes: defaults.scenes.filter(
      ({ name }) => prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix)),
    ),
    variantNames: values.variant?.map(parseVariantName) ?? defaults.variantNames,
  };
}
