import type { Page } from '@playwright/test';
import { buildCycle, buildVisit } from '@test/factories';
import {
  fillField,
  getField,
  getText,
  pickDateTime,
  pressButton,
  pressTab,
  pressText,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

const cycle = buildCycle({ startDate: '2025-12-28' });
const visit = buildVisit({ cycleId: cycle.id, date: '2026-01-05', clinic: 'Sakura Clinic' });

async function createPatient(): Promise<TestAccount> {
  const account = await TestAccount.create('Aoi');
  await account.writeRecords([cycle]);
  return account;
}

async function openNewVisit(phone: Page): Promise<void> {
  await pressTab(phone, 'Records');
  await pressButton(phone, 'Add a record');
  await pressText(phone, 'Clinic visit');
}

test('ten follicles take ten numbers, and the input keeps the focus', async ({ openPhone }) => {
  const account = await createPatient();
  const phone = await openPhone(account);
  await openNewVisit(phone);
  await pressButton(phone, 'Add a right follicle');

  for (const size of ['10', '11', '12', '13', '14']) {
    await phone.keyboard.type(`${size}\n`);
  }
  for (const size of ['15', '16', '17', '18']) {
    await phone.keyboard.type(size);
    await pressButton(phone, 'Next');
  }
  await phone.keyboard.type('19.5');
  await pressButton(phone, 'Save visit');

  await expect
    .poll(async () => (await account.getRecords('follicle')).map(({ sizeMm }) => sizeMm))
    .toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18, 19.5]);
});

test('<0.5 saves as a lab value, typed with a decimal pad', async ({ openPhone }) => {
  const account = await createPatient();
  const phone = await openPhone(account);
  await openNewVisit(phone);

  await pressButton(phone, 'Add P4');
  await pressButton(phone, 'Less than');
  await phone.keyboard.type('0.5');
  await pressButton(phone, 'Save visit');

  await expect(getText(phone, 'P4 <0.5')).toBeVisible();
  await expect
    .poll(() => account.getRecords('labValue'))
    .toMatchObject([{ name: 'P4', comparator: '<', value: 0.5, unit: 'ng/mL' }]);
});

test('a visit dated 1 January stays on 1 January in Los Angeles', async ({ openPhone }) => {
  const account = await createPatient();
  const phone = await openPhone(account, { timezoneId: 'America/Los_Angeles' });
  await openNewVisit(phone);

  await pickDateTime(phone, 'Date', '2026-01-01');
  await pressButton(phone, 'Save visit');

  await expect.poll(() => account.getRecords('visit')).toMatchObject([{ date: '2026-01-01' }]);
  await expect(phone.getByRole('button', { name: /^Clinic visit Jan 1\b/ })).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Day 5' })).toBeVisible();
});

test('follicles from one partner and an offline semen analysis from the other both survive', async ({
  openPhone,
}) => {
  const { patient, partner } = await TestAccount.createCouple();
  await patient.writeRecords([cycle, visit]);
  const patientPhone = await openPhone(patient);
  const partnerPhone = await openPhone(partner);
  for (const phone of [patientPhone, partnerPhone]) {
    await pressTab(phone, 'Records');
    await pressText(phone, 'Sakura Clinic');
    await expect(getField(phone, 'Clinic')).toBeVisible();
  }

  await partnerPhone.context().setOffline(true);
  await pressButton(patientPhone, 'Add a left follicle');
  await patientPhone.keyboard.type('16.5\n12');
  await pressButton(patientPhone, 'Save visit');
  await expect.poll(() => patient.getRecords('follicle')).toHaveLength(2);
  await pressButton(partnerPhone, 'Semen analysis');
  await fillField(partnerPhone, 'Motility', '52');
  await pressButton(partnerPhone, 'Save visit');
  await expect(getText(partnerPhone, 'Saved on this phone')).toBeVisible();
  await partnerPhone.context().setOffline(false);

  for (const phone of [patientPhone, partnerPhone]) {
    await expect(
      phone.getByRole('button', { name: /2 Follicles 16.5 Largest mm.*Motility 52%/ }),
    ).toBeVisible();
  }
});
