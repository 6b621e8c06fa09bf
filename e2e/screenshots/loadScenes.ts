import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Scene } from './Scene';

/** Returns the `scenes` of every file in the scenes directory. */
export async function loadScenes(): Promise<Scene[]> {
  const directory = path.join(import.meta.dirname, 'scenes');
  const fileNames = await readdir(directory);
  const modules = await Promise.all(
    fileNames.map(
      fileName => import(path.join(directory, fileName)) as Promise<{ scenes: Scene[] }>,
    ),
  );
  return modules.flatMap(module => module.scenes);
}
