import type { Locator, Page } from 'playwright-core';

import type { NotificationTarget } from '@stickside/contract';

import { waitForStablePage } from './waitForStablePage';

type Role = Parameters<Page['getByRole']>[0];

interface FilePayload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** The preview in one browser context, operated as a user would. Locators skip covered content. */
export class Phone {
  /** Uncaught errors and React's warnings. */
  readonly pageErrors: string[] = [];

  constructor(
    readonly page: Page,
    readonly pushToken: string,
  ) {
    page.on('pageerror', error => this.pageErrors.push(error.message));
    page.on('console', message => {
      const isFailedRequest = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isFailedRequest) this.pageErrors.push(message.text());
    });
  }

  /** A string matches the whole accessible name. */
  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    const visibleElements = this.page.locator(':not([aria-hidden="true"] *):visible');
    return this.page.getByText(text, { exact: true }).and(visibleElements);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.getText(text).first().waitFor();
  }

  /** Presses the first matching control. */
  async press(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).first().click();
  }

  /** Holds the first matching control until a sheet opens. */
  async longPress(name: string | RegExp, role: Role): Promise<void> {
    await this.getControl(name, role).first().hover();
    await this.page.mouse.down();
    await this.page.getByRole('dialog').waitFor();
    await this.page.mouse.up();
  }

  async openTab(name: string): Promise<void> {
    await this.press(name, 'tab');
  }

  /** Presses a tab of a detail screen, and waits until its scroll animation ends. */
  async scrollToSection(tabName: string): Promise<void> {
    // react-native-web measures the header and the headings asynchronously.
    await waitForStablePage(this.page);
    const scroll = await this.page.evaluateHandle(() => {
      const state = { hasEnded: false };
      document.addEventListener('scrollend', () => (state.hasEnded = true), { capture: true });
      return state;
    });
    await this.openTab(tabName);
    await this.page.waitForFunction(({ hasEnded }) => hasEnded, scroll);
  }

  async enterText(label: string | RegExp, text: string): Promise<void> {
    await this.getControl(label, 'textbox')
      .or(this.getControl(label, 'searchbox'))
      .last()
      .fill(text);
  }

  /** Sets a date (YYYY-MM-DD) or a time (HH:mm) through the button with `name`. */
  async pickDateTime(name: string | RegExp, text: string): Promise<void> {
    await this.press(name);
    await this.page.getByLabel('Picked value').fill(text);
    await this.page.getByRole('dialog').getByRole('button').first().click();
  }

  /** Presses the button with `name`, and picks `file` in the picker that opens. */
  async pickFile(name: string | RegExp, file: FilePayload): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.press(name),
    ]);
    await fileChooser.setFiles(file);
  }

  async confirmDialog(): Promise<void> {
    await this.page.getByRole('alertdialog').getByRole('button').last().click();
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await this.page.evaluate(
      value => window.previewServices.network.setConnected(value),
      isConnected,
    );
  }

  /** Lets the next request to `url` reach the server, and aborts it before its response. */
  async dropNextResponse(url: Parameters<Page['route']>[0]): Promise<void> {
    await this.page.route(
      url,
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
  }

  async openNotification(target: NotificationTarget): Promise<void> {
    await this.page.evaluate(value => window.previewServices.push.openNotification(value), target);
  }

  /** Waits until the stored query cache contains `text`; the cache is written at most once a second. */
  async waitForCachedText(text: string): Promise<void> {
    await this.page.waitForFunction(
      value => localStorage.getItem('stickside-query-cache')?.includes(value),
      text,
    );
  }
}

/** Returns a file for `Phone.pickFile`. */
export function buildCsvFile(name: string, lines: string[]): FilePayload {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}
