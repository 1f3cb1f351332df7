import { buildCalendarEvent, buildCycle, buildVisit } from '@test/factories';
import { getText, pressButton, pressTab, pressText } from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

test('the calendar', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await getText(phone, 'Second retrieval').waitFor();
  await pressTab(phone, t('common.tabs.Calendar'));
  await capture(phone, 'calendar');

  await pressButton(phone, t('calendar.previousMonth'));
  await capture(phone, 'calendar-previous-month');
  await pressButton(phone, t('common.today'));

  await pressButton(phone, t('calendar.add.label'));
  await capture(phone, 'calendar-add-sheet');
  await pressText(phone, t('calendar.add.event'));
  await pressButton(phone, t('calendar.event.save'));
  await capture(phone, 'calendar-event-editor-error');
});

test('an empty calendar', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await TestAccount.create('Aoi'));
  await pressTab(phone, t('common.tabs.Calendar'));
  await capture(phone, 'calendar-empty');
});

test('a full day with long text', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  const cycle = buildCycle({ startDate: '2027-01-04' });
  const date = '2027-01-18';
  await account.writeRecords([
    cycle,
    buildVisit({
      cycleId: cycle.id,
      date,
      clinic: 'Higashi-Shinjuku Reproductive Medicine Centre',
    }),
    buildCalendarEvent({ date, kind: 'retrieval', title: 'Retrieval', time: '09:00' }),
    buildCalendarEvent({ date, kind: 'transfer', title: 'Transfer' }),
    buildCalendarEvent({
      date,
      title: 'Hand in the subsidy forms at the ward office, third floor',
    }),
  ]);
  const phone = await openPhone(account, { now: `${date}T08:00:00+09:00` });
  await pressTab(phone, t('common.tabs.Calendar'));
  await getText(phone, 'Retrieval').last().waitFor();
  await capture(phone, 'calendar-full-day');
});
