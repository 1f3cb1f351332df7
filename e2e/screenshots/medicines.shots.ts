import type { Page } from '@playwright/test';
import { buildCycle, buildMedicationPlan, buildMedicationSchedule } from '@test/factories';
import {
  chooseOption,
  fillField,
  getText,
  pressButton,
  pressTab,
  pressText,
} from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

async function scrollToText(phone: Page, text: string): Promise<void> {
  await getText(phone, text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('doses and plans', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await getText(phone, t('medicines.agenda.homeTitle')).waitFor();
  await capture(phone, 'medicines-home');
  await pressTab(phone, t('common.tabs.Medicines'));
  await capture(phone, 'medicines-doses');
  await scrollToText(phone, t('medicines.agenda.upcoming'));
  await capture(phone, 'medicines-doses-upcoming');

  await pressText(phone, 'Ovidrel 250 µg');
  await capture(phone, 'medicines-dose');
  await pressButton(phone, t('medicines.dose.markDone'));
  await capture(phone, 'medicines-dose-early');
  await pressButton(phone, t('common.cancel'));
  await pressButton(phone, t('common.back'));

  await pressTab(phone, t('medicines.views.plans'));
  await capture(phone, 'medicines-plans');
  await phone.getByRole('button', { name: /^Gonal-f 187/ }).click();
  await capture(phone, 'medicines-plan');
  await pressText(phone, t('medicines.plan.stop'));
  await capture(phone, 'medicines-plan-stop');
  await pressButton(phone, t('common.cancel'));
  await scrollToText(phone, t('medicines.plan.history'));
  await capture(phone, 'medicines-plan-history');

  await pressButton(phone, t('medicines.plan.edit'));
  await capture(phone, 'medicines-editor');
  await pressButton(phone, t('medicines.editor.addTime'));
  await scrollToText(phone, t('medicines.editor.when'));
  await capture(phone, 'medicines-editor-times');
  await pressButton(phone, t('medicines.editor.removeTime', { number: 2 }));
  await scrollToText(phone, t('medicines.editor.effective'));
  await capture(phone, 'medicines-editor-preview');
});

test('overdue doses, abroad', async ({ openPhone, capture, t }) => {
  const { patient, partner } = await TestAccount.createCouple();
  await patient.writeRecords([
    buildCycle({ id: 'cycle-1' }),
    buildMedicationPlan({ id: 'plan-1', name: 'Utrogestan vaginal capsules', type: 'vaginal' }),
    buildMedicationSchedule({ dose: '200 mg', times: [{ id: 'time-1', time: '07:00' }] }),
  ]);
  const phone = await openPhone(partner, {
    now: '2027-01-16T12:00:00+09:00',
    timezoneId: 'Asia/Bangkok',
  });
  await getText(phone, t('medicines.agenda.overdue')).waitFor();
  await capture(phone, 'medicines-home-overdue');
  await pressTab(phone, t('common.tabs.Medicines'));
  await getText(phone, t('medicines.agenda.upcoming')).waitFor();
  await capture(phone, 'medicines-overdue');

  await pressButton(phone, t('medicines.agenda.older', { count: 4 }));
  await capture(phone, 'medicines-older');
  await getText(phone, 'Utrogestan vaginal capsules 200 mg').last().click();
  await capture(phone, 'medicines-dose-overdue');
  await pressButton(phone, t('medicines.dose.markDone'));
  await pressText(phone, t('medicines.dose.correct'));
  await capture(phone, 'medicines-dose-correction');
});

test('a plan that both partners changed', async ({ openPhone, capture, t }) => {
  const { patient, partner } = await TestAccount.createCouple();
  await patient.writeRecords([
    buildCycle({ id: 'cycle-1' }),
    buildMedicationPlan({ id: 'plan-1' }),
    buildMedicationSchedule(),
  ]);
  await patient.writeRecords([
    buildMedicationSchedule({ effectiveAt: '2027-01-11T01:00:00.000Z', dose: '75 IU' }),
  ]);
  await partner.writeRecords([
    buildMedicationSchedule({
      effectiveAt: '2027-01-11T02:00:00.000Z',
      times: [{ id: 'time-1', time: '22:00' }],
    }),
  ]);
  const phone = await openPhone(patient, { now: '2027-01-11T12:00:00+09:00' });
  await pressTab(phone, t('common.tabs.Medicines'));
  await getText(phone, t('medicines.agenda.upcoming')).waitFor();
  await capture(phone, 'medicines-conflict');

  await phone.context().setOffline(true);
  await phone.clock.setFixedTime('2027-01-11T22:05:00+09:00');
  await phone.getByRole('checkbox').last().click();
  await phone.getByRole('checkbox', { checked: true }).last().waitFor();
  await capture(phone, 'medicines-offline');
  await phone
    .getByRole('button', { name: /Gonal-f.*150 IU (every day at|毎日)/ })
    .last()
    .click();
  await getText(phone, t('medicines.plan.changes')).waitFor();
  await capture(phone, 'medicines-plan-conflict');
});

test('a trigger shot after midnight', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  await account.writeRecords([buildCycle()]);
  const phone = await openPhone(account, { now: '2027-01-11T11:00:00+09:00' });
  await pressTab(phone, t('common.tabs.Medicines'));
  await pressButton(phone, t('medicines.add'));
  await fillField(phone, t('medicines.editor.name'), 'Ovidrel');
  await chooseOption(phone, t('medicines.types.injection_syringe'));
  await chooseOption(phone, t('medicines.editor.repeats.once'));
  await pressButton(phone, t('common.time'));
  await phone.getByLabel(`${t('common.time')} picker`).fill('00:30');
  await pressButton(phone, t('common.done'));
  await scrollToText(phone, t('medicines.editor.when'));
  await capture(phone, 'medicines-editor-once');
  await pressButton(phone, t('medicines.editor.save'));
  await getText(phone, t('medicines.editor.passed.title')).waitFor();
  await capture(phone, 'medicines-editor-passed');
});

test('a first medicine', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  const phone = await openPhone(account);
  await pressTab(phone, t('common.tabs.Medicines'));
  await capture(phone, 'medicines-empty');
  await pressButton(phone, t('medicines.add'));
  await capture(phone, 'medicines-no-cycle');

  await account.writeRecords([buildCycle()]);
  await fillField(phone, t('medicines.editor.name'), 'Estrana tape');
  await chooseOption(phone, t('medicines.editor.repeats.interval'));
  await pressButton(phone, t('medicines.editor.save'));
  await getText(phone, t('validation.choiceRequired')).waitFor();
  await capture(phone, 'medicines-editor-error');
});
