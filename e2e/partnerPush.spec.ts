import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Locator, Page } from '@playwright/test';
import { buildCycle, buildMedicationPlan, buildMedicationSchedule } from '@test/factories';
import { getText, pressButton } from './support/actions';
import { expect, test, type OpenPhone } from './support/fixtures';
import { DATABASE_URL, ROOT_DIRECTORY } from './support/settings';
import { TestAccount } from './support/TestAccount';

// Tomorrow lies within the tier that the development server grants from today.
const DOSE_DATE = new Date(Date.now() + 24 * 3_600_000).toISOString().slice(0, 10);

/** Runs the real worker and sender in a process of their own, with the clock at `time` in Tokyo. */
async function runWorkerPass(time: string): Promise<void> {
  await promisify(execFile)(
    'poetry',
    ['run', 'python', '-m', 'dev', 'run-worker-pass', `${DOSE_DATE}T${time}+09:00`],
    { cwd: path.join(ROOT_DIRECTORY, 'server'), env: { ...process.env, DATABASE_URL } },
  );
}

/** Creates a couple whose patient has a dose at 21:00, and returns the partner's phone. */
async function openPartnerPhone(openPhone: OpenPhone): Promise<Page> {
  const { patient, partner } = await TestAccount.createCouple();
  await patient.writeRecords([
    buildCycle({ id: 'cycle-1' }),
    buildMedicationPlan({ id: 'plan-1' }),
    buildMedicationSchedule({
      effectiveAt: new Date().toISOString(),
      startDate: DOSE_DATE,
      endDate: DOSE_DATE,
    }),
  ]);
  const phone = await openPhone(partner, { now: `${DOSE_DATE}T21:00+09:00` });
  await pressButton(phone, 'Settings');
  await pressButton(phone, /^Permission/);
  await pressButton(phone, /^Subscription/);
  return phone;
}

function getNotifications(phone: Page): Locator {
  return phone.getByLabel('System notifications').locator('strong');
}

test('acceptance check 8: only the paid tier pushes a pending dose to the partner', async ({
  openPhone,
}) => {
  test.slow();
  const freePhone = await openPartnerPhone(openPhone);
  const paidPhone = await openPartnerPhone(openPhone);
  await pressButton(paidPhone, 'Get Plus');
  await expect(getText(paidPhone, /^Active until/)).toBeVisible();

  await runWorkerPass('21:00');
  await expect(getNotifications(paidPhone)).toHaveText(['Time for Aoi’s 21:00 medicine']);

  await runWorkerPass('21:30');
  await expect(getNotifications(paidPhone)).toHaveText(['Aoi’s 21:00 medicine isn’t checked off']);
  await expect(getNotifications(freePhone)).toHaveCount(0);

  await getNotifications(paidPhone).click();
  await expect(paidPhone.getByRole('heading', { name: 'Dose', exact: true })).toBeVisible();
});
