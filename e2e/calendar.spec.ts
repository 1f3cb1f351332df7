import type { Page } from '@playwright/test';
import { buildCalendarEvent, buildCycle, buildVisit } from '@test/factories';
import { chooseOption, getText, pickDateTime, pressButton, pressTab } from './support/actions';
import { getDay, getDayDots } from './support/calendarDays';
import { expect, test, type OpenPhone } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

const NOW = '2027-01-11T09:41:00+09:00';

async function openVisitFromCalendar(openPhone: OpenPhone): Promise<Page> {
  const account = await TestAccount.create('Aoi');
  const cycle = buildCycle();
  const visit = buildVisit({ cycleId: cycle.id, date: '2027-01-13', clinic: 'Sakura Clinic' });
  await account.writeRecords([cycle, visit]);
  const phone = await openPhone(account, { now: NOW });
  await pressTab(phone, 'Calendar');
  await getDay(phone, 'January 13').click();
  await pressButton(phone, /^Sakura Clinic/);
  return phone;
}

test('acceptance check 1: an empty start shows day 1 and the expected period in red', async ({
  openPhone,
}) => {
  const phone = await openPhone(await TestAccount.create('Aoi'), { now: NOW });

  await pressButton(phone, 'Start new');
  await chooseOption(phone, 'IVF / ICSI');
  await pressButton(phone, 'Start cycle');

  await expect(phone.getByLabel('Cycle day 1', { exact: true })).toBeVisible();
  await expect(getText(phone, 'IVF / ICSI')).toBeVisible();
  await pressTab(phone, 'Calendar');
  await pressButton(phone, 'Next month');
  await expect(getDay(phone, 'February 8')).toHaveAccessibleName(/Period \(expected\)$/);
  await expect(getDayDots(phone, 'February 8')).toHaveCSS('background-color', 'rgb(217, 45, 75)');
});

test('moving a visit moves its calendar item', async ({ openPhone }) => {
  const phone = await openVisitFromCalendar(openPhone);

  await pickDateTime(phone, 'Date', '2027-01-15');
  await pressButton(phone, 'Save appointment');

  await expect(getDay(phone, 'January 15')).toHaveAccessibleName(/Visit$/);
  await expect(getDayDots(phone, 'January 13')).toHaveCount(0);
});

test('deleting a visit removes its calendar item', async ({ openPhone }) => {
  const phone = await openVisitFromCalendar(openPhone);

  await pressButton(phone, /^Delete this visit/);
  await pressButton(phone, 'Delete');

  await expect(getText(phone, 'Nothing on this day')).toBeVisible();
  await expect(getDayDots(phone, 'January 13')).toHaveCount(0);
});

test('a swipe to the left shows the next month', async ({ openPhone }) => {
  const phone = await openPhone(await TestAccount.create('Aoi'), { now: NOW });
  await pressTab(phone, 'Calendar');

  await getDay(phone, 'January 15').dragTo(getDay(phone, 'January 11'), { steps: 10 });

  await expect(getText(phone, 'February 2027')).toBeVisible();
});

test('an event on 1 January stays on 1 January in Los Angeles', async ({ openPhone }) => {
  const account = await TestAccount.create('Aoi');
  await account.writeRecords([buildCalendarEvent({ date: '2027-01-01' })]);
  const phone = await openPhone(account, { now: NOW, timezoneId: 'America/Los_Angeles' });

  await pressTab(phone, 'Calendar');

  await expect(getDay(phone, 'January 1')).toHaveAccessibleName('Friday, January 1, Other');
});
