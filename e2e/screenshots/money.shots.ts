import { addDaysToDate } from '@domain/dates';
import { buildClaim, buildCost, buildCycle } from '@test/factories';
import { fillField, getText, pressButton, pressTab, pressText } from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

test('Money and costs', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await pressTab(phone, t('common.tabs.Money'));
  await getText(phone, t('money.summary.net')).waitFor();
  await capture(phone, 'money');

  await pressButton(phone, t('money.add'));
  await capture(phone, 'money-add-sheet');
  await pressText(phone, t('money.addSheet.costDetail'));
  await pressText(phone, t('costs.categories.other'));
  await pressButton(phone, t('costs.save'));
  await capture(phone, 'cost-editor-error');
  await pressButton(phone, t('common.back'));
  await pressButton(phone, t('common.editor.discard'));

  await pressButton(phone, t('costs.list.title'));
  await capture(phone, 'cost-list');
  await pressButton(phone, t('common.back'));
  await pressButton(phone, /^Second retrieval/);
  await capture(phone, 'cost-list-cycle');
});

test('a claim', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await pressTab(phone, t('common.tabs.Money'));
  await pressText(phone, 'City subsidy');
  await capture(phone, 'claim-editor');

  await phone.getByRole('radio', { name: t('claims.statuses.paid') }).click();
  await pressButton(phone, t('claims.save'));
  await getText(phone, t('claims.delete')).scrollIntoViewIfNeeded();
  await capture(phone, 'claim-editor-error');

  await pressButton(phone, t('claims.coveredCosts.label'));
  await capture(phone, 'claim-cost-picker');
  await fillField(phone, t('claims.coveredCosts.search'), 'no such payee');
  await getText(phone, t('claims.coveredCosts.noMatchTitle')).waitFor();
  await capture(phone, 'claim-cost-picker-no-match');
});

test('the deduction list', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await pressTab(phone, t('common.tabs.Money'));
  await pressText(phone, t('money.deduction.title'));
  await capture(phone, 'deduction');

  await getText(phone, t('money.tax.title')).hover();
  await phone.mouse.wheel(0, 900);
  await capture(phone, 'deduction-rows');
  await pressButton(phone, t('money.export.open'));
  await capture(phone, 'deduction-export');
});

test('an empty Money tab', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await TestAccount.create('Aoi'));
  await pressTab(phone, t('common.tabs.Money'));
  await capture(phone, 'money-empty');

  await phone.context().setOffline(true);
  await pressButton(phone, t('money.addFirstCost'));
  await fillField(phone, t('costs.amount'), '4200');
  await getText(phone, t('common.note')).scrollIntoViewIfNeeded();
  await capture(phone, 'cost-editor-solo');
  await pressButton(phone, t('costs.save'));
  await getText(phone, t('common.sync.savedLocally')).first().waitFor();
  await capture(phone, 'money-offline');
});

test('one cycle and a negative net amount', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  const cycle = buildCycle();
  await account.writeRecords([
    cycle,
    buildCost({ cycleId: cycle.id, amountYen: 48_620 }),
    buildClaim({ status: 'paid', amountReceivedYen: 100_000 }),
  ]);
  const phone = await openPhone(account);
  await pressTab(phone, t('common.tabs.Money'));
  await getText(phone, t('money.summary.negativeNote')).waitFor();
  await capture(phone, 'money-negative');

  await pressText(phone, t('money.deduction.title'));
  await capture(phone, 'deduction-waiting');
});

test('thirty cycles and long text', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  const cycles = Array.from({ length: 30 }, (_, index) =>
    buildCycle({
      startDate: addDaysToDate('2024-08-01', index * 30),
      ...(index < 29 && { status: 'closed', outcome: 'not_pregnant' }),
      ...(index === 28 && { label: 'Third retrieval, antagonist protocol, at the new clinic' }),
    }),
  );
  const costs = cycles.map(({ id, startDate }, index) =>
    buildCost({ cycleId: id, date: startDate, amountYen: 24_800 + (index % 4) * 412_300 }),
  );
  const claims = costs.slice(-8).map((cost) =>
    buildClaim({
      name: 'Prefectural subsidy for advanced medical care',
      status: 'approved',
      amountExpectedYen: 150_000,
      costIds: [cost.id],
    }),
  );
  await account.writeRecords([...cycles, ...costs, ...claims]);
  const phone = await openPhone(account);
  await pressTab(phone, t('common.tabs.Money'));
  await getText(phone, t('money.summary.net')).waitFor();
  await capture(phone, 'money-thirty-cycles');

  await getText(phone, t('money.deduction.title')).scrollIntoViewIfNeeded();
  await capture(phone, 'money-many-claims');
});
