import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build } from 'vite';
import type { TestProject } from 'vitest/node';

import { createViteConfig } from '@dev/preview/createViteConfig';

/** Builds the preview into a temporary directory. */
export async function buildPreview(): Promise<{ directory: string; remove: () => Promise<void> }> {
  const directory = await mkdtemp(path.join(tmpdir(), 'stickside-preview-'));
  await build({ ...createViteConfig(), build: { outDir: directory, minify: false } });
  return { directory, remove: () => rm(directory, { recursive: true }) };
}

/** Vitest global setup: builds the preview once for all end-to-end files. */
export default async function setUpPreviewBuild(
  project: TestProject,
): Promise<() => Promise<void>> {
  const { directory, remove } = await buildPreview();
  project.provide('previewDirectory', directory);
  return remove;
}
