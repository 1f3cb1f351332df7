import type { Page } from '@playwright/test';
import { addDaysToDate } from '@domain/dates';
import { buildCost, buildCycle, buildLabValue, buildVisit } from '@test/factories';
import {
  chooseOption,
  fillField,
  getField,
  getText,
  pressButton,
  pressTab,
  pressText,
} from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

async function scrollToText(phone: Page, text: string, block: 'start' | 'end'): Promise<void> {
  await getText(phone, text)
    .first()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}

test('Records', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await pressTab(phone, t('common.tabs.Records'));
  await capture(phone, 'records-timeline');
  await scrollToText(phone, t('records.timeline.largest'), 'start');
  await capture(phone, 'records-timeline-results');
  await pressButton(phone, t('records.add.title'));
  await capture(phone, 'records-add');
  await phone.getByRole('button', { name: t('common.close') }).click({ position: { x: 8, y: 8 } });

  await pressTab(phone, t('records.views.trends'));
  await capture(phone, 'records-trends');
  await scrollToText(phone, t('trends.comparison.detail'), 'end');
  await capture(phone, 'records-trends-end');
  await pressText(phone, t('trends.overlayPicker.title'));
  await capture(phone, 'records-overlay-picker');
  await phone.getByRole('radio').first().click();
  await pressText(phone, t('trends.comparison.title'));
  await capture(phone, 'records-comparison');
  await pressButton(phone, t('common.back'));

  await pressTab(phone, t('records.views.timeline'));
  await pressButton(phone, t('records.picker.label', { title: 'Second retrieval' }));
  await capture(phone, 'records-cycle-picker');
  await chooseOption(phone, 'First AIH');
  await capture(phone, 'records-timeline-aih');
});

test('the visit editor', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await pressTab(phone, t('common.tabs.Records'));
  await pressText(phone, t('records.timeline.largest'));
  await capture(phone, 'visit-editor');

  await pressButton(phone, t('visits.ultrasound.addFollicle.right'));
  await fillField(phone, t('visits.ultrasound.follicles.right'), '145');
  await scrollToText(phone, t('visits.ultrasound.title'), 'start');
  await capture(phone, 'visit-editor-follicle-error');
  await pressButton(phone, t('visits.lab.addOther'));
  await getField(phone, 'E2').focus();
  await scrollToText(phone, t('visits.lab.title'), 'start');
  await capture(phone, 'visit-editor-lab-values');
  await pressButton(phone, t('visits.semen.title'));
  await scrollToText(phone, t('visits.semen.title'), 'start');
  await capture(phone, 'visit-editor-semen-and-costs');
  await pressText(phone, t('visits.delete'));
  await capture(phone, 'visit-deletion');
});

test('Records with nothing in it', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  const phone = await openPhone(account);
  await pressTab(phone, t('common.tabs.Records'));
  await capture(phone, 'records-no-cycle');

  await account.writeRecords([
    buildCycle({ label: 'Third retrieval, antagonist protocol, at the new clinic' }),
  ]);
  await getText(phone, t('records.timeline.emptyTitle')).waitFor();
  await capture(phone, 'records-timeline-empty');
  await pressTab(phone, t('records.views.trends'));
  await capture(phone, 'records-trends-empty');
  await pressTab(phone, t('records.views.embryos'));
  await capture(phone, 'embryos-empty');
  await pressTab(phone, t('records.views.trends'));
  await pressText(phone, t('trends.comparison.title'));
  await capture(phone, 'records-comparison-one-cycle');
  await pressButton(phone, t('common.back'));
  await pressButton(phone, t('trends.addVisit'));
  await capture(phone, 'visit-editor-new');
});

test('Compare cycles with 30 cycles', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  await account.writeRecords(
    Array.from({ length: 30 }, (_, index) => {
      const startDate = addDaysToDate('2024-01-05', index * 30);
      const cycle = buildCycle({ startDate, status: 'closed', outcome: 'freeze_all' });
      const visit = buildVisit({ cycleId: cycle.id, date: startDate, endometriumMm: 10.5 });
      const labValue = buildLabValue({ visitId: visit.id, value: 2400 + index });
      return [cycle, visit, labValue, buildCost({ cycleId: cycle.id, amountYen: 1_234_500 })];
    }).flat(),
  );
  const phone = await openPhone(account);
  await pressTab(phone, t('common.tabs.Records'));
  await pressTab(phone, t('records.views.trends'));
  await capture(phone, 'records-trends-one-visit');
  await pressText(phone, t('trends.comparison.title'));
  await capture(phone, 'records-comparison-30-cycles');
});

test('a new visit on a date that has one, offline', async ({
  openPhone,
  demoCouple,
  capture,
  t,
}) => {
  const phone = await openPhone(demoCouple.partner);
  await pressTab(phone, t('common.tabs.Records'));
  await pressButton(phone, t('records.add.title'));
  await pressText(phone, t('records.add.visitDetail'));
  await capture(phone, 'visit-editor-same-day');

  await phone.context().setOffline(true);
  await fillField(phone, t('visits.clinic'), 'Higashi-Shinjuku Reproductive Medicine Centre');
  await pressButton(phone, t('visits.addNamed', { name: 'hCG' }));
  await fillField(phone, 'hCG', '12,480.5');
  await capture(phone, 'visit-editor-long-value');
  await fillField(
    phone,
    t('common.note'),
    'Bring the consent form and both insurance cards. '.repeat(4),
  );
  await pressButton(phone, t('visits.save'));
  await scrollToText(phone, 'Higashi-Shinjuku Reproductive Medicine Centre', 'start');
  await capture(phone, 'records-timeline-offline');
});

test('an appointment', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await pressTab(phone, t('common.tabs.Records'));
  await pressText(phone, t('visits.appointment'));
  await capture(phone, 'visit-appointment');
});
