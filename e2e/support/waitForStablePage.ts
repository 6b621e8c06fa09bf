import type { Page } from 'playwright-core';

const pollingIntervalMs = 150;

/**
 * Waits until fonts and images have loaded, and two consecutive polls find the same DOM. A sheet
 * slides in, and FlashList positions its rows, through inline styles over several frames.
 */
export async function waitForStablePage(page: Page): Promise<void> {
  await page.waitForFunction(
    previous => {
      const html = document.body.innerHTML;
      const isUnchanged = html === previous.html;
      previous.html = html;
      return (
        isUnchanged &&
        document.fonts.status === 'loaded' &&
        [...document.images].every(image => image.complete)
      );
    },
    { html: '' },
    { polling: pollingIntervalMs },
  );
}
