import { preview } from 'vite';

import { createViteConfig } from '@dev/preview/createViteConfig';
import type { TestServer } from '@dev/testing/TestServer';

import { launchChromium } from './launchChromium';
import { openPhone, type PhoneOptions } from './openPhone';
import type { Phone } from './Phone';

export interface PhoneHost {
  openPhone: (options?: PhoneOptions) => Promise<Phone>;
  stop: () => Promise<void>;
}

/** Serves the built preview with a proxy to `server`, and starts the browser that runs the phones. */
export async function startPhoneHost(
  server: TestServer,
  previewDirectory: string,
): Promise<PhoneHost> {
  const browser = await launchChromium();
  const previewServer = await preview({
    ...createViteConfig(server.url),
    build: { outDir: previewDirectory },
  });
  const previewUrl = previewServer.resolvedUrls?.local[0];
  if (!previewUrl)
    throw new Error(`Vite resolved no local URL for previewDirectory "${previewDirectory}"`);
  return {
    openPhone: (options = {}) => openPhone(browser, previewUrl, server, options),
    async stop() {
      await browser.close();
      await previewServer.close();
    },
  };
}
