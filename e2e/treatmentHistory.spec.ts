import type { Locator, Page } from '@playwright/test';
import { chooseOption, fillField, pickDateTime, pressButton, pressTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

// The server refuses an `updatedAt` in the future, so the phones' clocks start in the past.
const NOW = '2026-06-12T12:00:00+09:00';

interface CycleInput {
  step: string;
  startDate: string;
  label: string;
}

async function submitCycle(phone: Page, { step, startDate, label }: CycleInput): Promise<void> {
  await pressButton(phone, 'Start new');
  await chooseOption(phone, step);
  await pickDateTime(phone, 'Start date', startDate);
  await fillField(phone, 'Label', label);
  await pressButton(phone, 'Start cycle');
}

async function startNextCycle(
  phone: Page,
  { previousOutcome, ...cycle }: CycleInput & { previousOutcome: string },
): Promise<void> {
  await pressTab(phone, 'Home');
  await pressButton(phone, /Start new, switch or look back/);
  await submitCycle(phone, cycle);
  await chooseOption(phone, previousOutcome);
  await pressButton(phone, 'Close cycle');
  await expect(getRow(phone, new RegExp(`^${cycle.label}.*Active`))).toBeVisible();
  await pressButton(phone, 'Back');
}

async function openNewRecord(phone: Page, rowName: RegExp): Promise<void> {
  await pressTab(phone, 'Records');
  await pressButton(phone, 'Add a record');
  await phone.getByRole('dialog').getByRole('button', { name: rowName }).click();
}

async function addScan(phone: Page, date: string, follicleSizes: string[]): Promise<void> {
  await openNewRecord(phone, /^Clinic visit/);
  await pickDateTime(phone, 'Date', date);
  await pressButton(phone, 'Add a right follicle');
  await phone.keyboard.type(follicleSizes.join('\n'));
  await pressButton(phone, 'Save visit');
}

async function showCycle(phone: Page, label: string): Promise<void> {
  await pressButton(phone, /^Cycle: /);
  await chooseOption(phone, label);
}

function getRow(phone: Page, name: RegExp): Locator {
  return phone.getByRole('button', { name });
}

test('five cycles of treatment are entered through the UI and reach the partner', async ({
  openPhone,
}) => {
  const { patient, partner } = await TestAccount.createCouple();
  const phone = await openPhone(patient, { now: NOW });

  await test.step('a timed cycle', async () => {
    await submitCycle(phone, { step: 'Timing', startDate: '2026-01-08', label: 'Timed cycle' });
    await addScan(phone, '2026-01-19', ['18.5']);
  });

  await test.step('AIH with a semen analysis', async () => {
    await startNextCycle(phone, {
      previousOutcome: 'Not pregnant',
      step: 'AIH',
      startDate: '2026-02-06',
      label: 'First AIH',
    });
    await openNewRecord(phone, /^Clinic visit/);
    await pickDateTime(phone, 'Date', '2026-02-19');
    await pressButton(phone, 'AIH');
    await pressButton(phone, 'Semen analysis');
    await fillField(phone, 'Concentration', '45');
    await fillField(phone, 'Motility', '48');
    await pressButton(phone, 'Save visit');
  });

  await test.step('a retrieval that freezes everything', async () => {
    await startNextCycle(phone, {
      previousOutcome: 'Not pregnant',
      step: 'IVF / ICSI',
      startDate: '2026-04-08',
      label: 'First retrieval',
    });
    await openNewRecord(phone, /^IVF lab record/);
    await pickDateTime(phone, 'Retrieval date', '2026-04-21');
    await fillField(phone, 'Eggs retrieved', '9');
    await fillField(phone, 'Mature', '7');
    await chooseOption(phone, 'ICSI');
    await fillField(phone, 'Fertilised', '5');
    await fillField(phone, 'Frozen', '2');
    for (const grade of ['4AA', '3BB']) {
      await pressButton(phone, /^Add embryo/);
      await fillField(phone, 'Grade', grade);
    }
    await pressButton(phone, 'Save record');
  });

  await test.step('a frozen transfer in a later cycle, with a negative test', async () => {
    await startNextCycle(phone, {
      previousOutcome: 'All embryos frozen',
      step: 'IVF / ICSI',
      startDate: '2026-05-04',
      label: 'Frozen transfer',
    });
    await openNewRecord(phone, /^Embryo transfer/);
    await pickDateTime(phone, 'Transfer date', '2026-05-23');
    await phone.getByRole('checkbox', { name: /^4AA/ }).click();
    await pressButton(phone, 'Save transfer');
    await openNewRecord(phone, /^Pregnancy test/);
    await pickDateTime(phone, 'Date', '2026-06-02');
    await chooseOption(phone, 'Urine');
    await chooseOption(phone, 'Negative');
    await pressButton(phone, 'Save test');
  });

  await test.step('a second retrieval under way', async () => {
    await startNextCycle(phone, {
      previousOutcome: 'Not pregnant',
      step: 'IVF / ICSI',
      startDate: '2026-06-04',
      label: 'Second retrieval',
    });
    await addScan(phone, '2026-06-12', ['14', '12', '11']);
    await openNewRecord(phone, /^IVF lab record/);
    await pickDateTime(phone, 'Retrieval date', '2026-06-17');
    await pressButton(phone, 'Save record');
  });

  await test.step('the partner reads every cycle', async () => {
    const partnerPhone = await openPhone(partner, { now: NOW });
    await pressTab(partnerPhone, 'Records');
    await expect(getRow(partnerPhone, /^Egg retrieval Jun 17.*Scheduled/)).toBeVisible();
    await expect(getRow(partnerPhone, /3 Follicles 14 Largest/)).toBeVisible();

    await showCycle(partnerPhone, 'Frozen transfer');
    await expect(getRow(partnerPhone, /^Embryo transfer May 23.*4AA/)).toBeVisible();
    await expect(getRow(partnerPhone, /^Urine test Jun 2.*Negative/)).toBeVisible();

    await showCycle(partnerPhone, 'First retrieval');
    await expect(
      getRow(partnerPhone, /9 retrieved.*7 mature.*5 fertilised.*2 frozen/),
    ).toBeVisible();

    await showCycle(partnerPhone, 'First AIH');
    await expect(getRow(partnerPhone, /^AIH Feb 19.*45 M\/mL Motility 48%/)).toBeVisible();

    await showCycle(partnerPhone, 'Timed cycle');
    await expect(getRow(partnerPhone, /Jan 19.*18\.5 Largest/)).toBeVisible();
  });

  expect(await patient.getRecords('cycle')).toMatchObject([
    { label: 'Timed cycle', outcome: 'not_pregnant' },
    { label: 'First AIH', outcome: 'not_pregnant' },
    { label: 'First retrieval', outcome: 'freeze_all' },
    { label: 'Frozen transfer', outcome: 'not_pregnant' },
    { label: 'Second retrieval', status: 'active' },
  ]);
});
