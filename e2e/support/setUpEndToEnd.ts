import { beforeAll, expect, inject, onTestFinished } from 'vitest';

import { setUpTestServer } from '@dev/testing/setUpTestServer';
import type { TestServer } from '@dev/testing/TestServer';

import { startPhoneHost, type PhoneHost } from './startPhoneHost';

declare module 'vitest' {
  interface ProvidedContext {
    previewDirectory: string;
  }
}

/** Gives the test file a real server, and phones in Chromium. An error on a phone's page fails the test. */
export function setUpEndToEnd(): {
  server: TestServer;
  openPhone: PhoneHost['openPhone'];
} {
  const server = setUpTestServer();
  let host: PhoneHost;

  beforeAll(async () => {
    host = await startPhoneHost(server, inject('previewDirectory'));
    return host.stop;
  });

  return {
    server,
    async openPhone(options) {
      const phone = await host.openPhone(options);
      onTestFinished(async () => {
        await phone.page.context().close();
        expect(phone.pageErrors).toEqual([]);
      });
      return phone;
    },
  };
}
