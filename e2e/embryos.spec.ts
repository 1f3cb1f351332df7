import type { Page } from '@playwright/test';
import type { Embryo } from '@domain/records';
import { buildCycle, buildEmbryo, buildIvfRecord } from '@test/factories';
import { fillField, getText, pickDateTime, pressButton, pressTab } from './support/actions';
import { getDay, getDayDots } from './support/calendarDays';
import { expect, test, type OpenPhone } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

/** Opens a stored record of 8 retrieved eggs from the calendar. */
async function openIvfRecord(
  openPhone: OpenPhone,
  embryos: Partial<Embryo>[] = [],
): Promise<{ phone: Page; account: TestAccount }> {
  const account = await TestAccount.create('Aoi');
  const cycle = buildCycle({ startDate: '2026-12-20' });
  const ivfRecord = buildIvfRecord({
    cycleId: cycle.id,
    retrievalDate: '2027-01-02',
    retrieved: 8,
  });
  await account.writeRecords([
    cycle,
    ivfRecord,
    ...embryos.map((embryo) => buildEmbryo({ ...embryo, ivfRecordId: ivfRecord.id })),
  ]);
  const phone = await openPhone(account, { now: '2027-01-11T09:41:00+09:00' });
  await pressTab(phone, 'Calendar');
  await getDay(phone, 'January 2').click();
  await pressButton(phone, /^Egg retrieval/);
  return { phone, account };
}

test('acceptance check 4: egg counts above the retrieved count block saving', async ({
  openPhone,
}) => {
  const { phone, account } = await openIvfRecord(openPhone);

  await fillField(phone, 'Mature', '6');
  await fillField(phone, 'Immature', '2');
  await fillField(phone, 'Degenerated', '1');
  await pressButton(phone, 'Save record');

  await expect(getText(phone, 'These add up to 9, but 8 eggs were retrieved.')).toBeVisible();
  await pressButton(phone, 'Back');
  await expect(getText(phone, 'Discard your changes?')).toBeVisible();
  expect(await account.getRecords('ivfRecord')).toMatchObject([{ mature: null }]);
});

test('acceptance check 5: the grade 4AD is rejected and 4AB saves', async ({ openPhone }) => {
  const { phone, account } = await openIvfRecord(openPhone, [{ day: 5, grade: null }]);
  await pressButton(phone, /^Not graded yet/);

  await fillField(phone, 'Grade', '4AD');
  await pressButton(phone, 'Save record');
  await expect(getText(phone, /^Use a number from 1 to 6/)).toBeInViewport();
  await fillField(phone, 'Grade', '4AB');
  await pressButton(phone, 'Save record');

  await expect.poll(() => account.getRecords('embryo')).toMatchObject([{ grade: '4AB' }]);
});

test('a full-width grade saves as 4AB', async ({ openPhone }) => {
  const { phone, account } = await openIvfRecord(openPhone);

  await pressButton(phone, /^Add embryo/);
  await fillField(phone, 'Grade', '４ａｂ');
  await pressButton(phone, 'Save record');

  await expect.poll(() => account.getRecords('embryo')).toMatchObject([{ grade: '4AB' }]);
});

test('acceptance check 6: a transfer marks one embryo and adds a purple event', async ({
  openPhone,
}) => {
  const { phone, account } = await openIvfRecord(openPhone, [{ grade: '4AA' }, { grade: '3BB' }]);

  await pressButton(phone, /^Transfer embryos/);
  await pickDateTime(phone, 'Transfer date', '2027-01-10');
  await phone.getByRole('checkbox', { name: /^4AA/ }).click();
  await pressButton(phone, 'Save transfer');

  await expect(phone.getByRole('button', { name: /^4AA.*Transferred$/ })).toBeVisible();
  await expect
    .poll(async () =>
      (await account.getRecords('embryo')).map(({ grade, status }) => `${grade} ${status}`).sort(),
    )
    .toEqual(['3BB frozen', '4AA transferred']);
  await pressButton(phone, 'Back');
  await expect(getDay(phone, 'January 10')).toHaveAccessibleName(/Transfer$/);
  await expect(getDayDots(phone, 'January 10')).toHaveCSS('background-color', 'rgb(134, 80, 199)');
});
