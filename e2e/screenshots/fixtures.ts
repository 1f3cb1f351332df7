import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { i18n } from '@i18n/i18n';
import { test as base } from '../support/fixtures';
import { ROOT_DIRECTORY } from '../support/settings';
import { TestAccount } from '../support/TestAccount';

interface ScreenshotFixtures {
  /** Translates into the project's language, so that one script finds controls in both. */
  t: TFunction;
  /** A new couple that holds a copy of the demo history. */
  demoCouple: { patient: TestAccount; partner: TestAccount };
  /** Saves `output/screenshots/<project>/<name>.png`. */
  capture: (phone: Page, name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale?.slice(0, 2) ?? 'en')),

  demoCouple: async ({}, provide) => {
    const demoAccount = await TestAccount.create('Aoi', 'aoi@example.com');
    const couple = await TestAccount.createCouple();
    const records = (await demoAccount.getAllRecords()).map((record) =>
      record.recordType === 'doseLog' ? { ...record, doneBy: couple.patient.user.id } : record,
    );
    await couple.patient.writeRecords(records);
    await provide(couple);
  },

  capture: ({}, provide, { project }) =>
    provide(async (phone, name) => {
      // Two frames, so that layout measurements and the renders that they cause are complete.
      await phone.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
      );
      await phone.screenshot({
        path: path.join(ROOT_DIRECTORY, 'output/screenshots', project.name, `${name}.png`),
      });
    }),
});
