import type { TestProject } from 'vitest/node';

import { buildPreview } from './previewBuild';

/** Vitest global setup: builds the preview once for all end-to-end files. */
export default async function setUpPreviewBuild(
  project: TestProject,
): Promise<() => Promise<void>> {
  const { directory, remove } = await buildPreview();
  project.provide('previewDirectory', directory);
  return remove;
}
