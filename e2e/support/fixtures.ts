import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { TestAccount } from './TestAccount';

interface PhoneOptions extends BrowserContextOptions {
  /** The path to open, such as `/join/CODE`. */
  path?: string;
  /** Starts the phone's clock at this instant. */
  now?: Date | string;
}

export type OpenPhone = (account: TestAccount | null, options?: PhoneOptions) => Promise<Page>;

/** `openPhone` opens the app in a browser context of its own, signed in unless `account` is null. */
export const test = base.extend<{ openPhone: OpenPhone }>({
  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, { path = '/', now, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      if (now) {
        await page.clock.install({ time: now });
      }
      await page.goto(account ? `${path}?login=${encodeURIComponent(account.user.email)}` : path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from '@playwright/test';
