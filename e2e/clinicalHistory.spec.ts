import type { Page } from '@playwright/test';
import type { CycleOutcome, CycleStep } from '@domain/cycles';
import { i18n } from '@i18n/i18n';
import { chooseOption, fillField, getText, pressButton, pressTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

const t = i18n.getFixedT('ja');

function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text}`);
}

async function enterDate(phone: Page, label: string, date: string): Promise<void> {
  await pressButton(phone, label);
  await phone.getByLabel(`${label} picker`).fill(date);
  await pressButton(phone, t('common.done'));
}

async function startCycle(
  phone: Page,
  cycle: { step: CycleStep; startDate: string; previousOutcome?: CycleOutcome },
): Promise<void> {
  await pressTab(phone, t('common.tabs.Home'));
  if (cycle.previousOutcome) {
    await pressButton(phone, matchPrefix(t('cycles.editor.allCycles')));
  }
  await pressButton(phone, t('cycles.startNew'));
  await chooseOption(phone, t(`cycles.steps.${cycle.step}`));
  await enterDate(phone, t('cycles.editor.startDate'), cycle.startDate);
  await pressButton(phone, t('cycles.editor.start'));
  if (cycle.previousOutcome) {
    await chooseOption(phone, t(`cycles.outcomes.${cycle.previousOutcome}`));
    await pressButton(phone, t('cycles.closing.confirm'));
    await expect(getText(phone, t('cycles.editor.newTitle'))).toBeHidden();
    await pressButton(phone, t('common.back'));
  }
  await pressTab(phone, t('common.tabs.Records'));
}

async function openEditor(
  phone: Page,
  option: 'visit' | 'ivfRecord' | 'transfer' | 'pregnancyTest',
): Promise<void> {
  await pressButton(phone, t('records.add.title'));
  await getText(phone, t(`records.add.${option}Detail`)).click();
}

async function addScan(phone: Page, date: string, sizes: string[]): Promise<void> {
  await openEditor(phone, 'visit');
  await enterDate(phone, t('common.date'), date);
  await pressButton(phone, t('visits.ultrasound.addFollicle.right'));
  await phone.keyboard.type(sizes.join('\n'));
  await pressButton(phone, t('visits.save'));
}

async function addAih(phone: Page, date: string): Promise<void> {
  await openEditor(phone, 'visit');
  await enterDate(phone, t('common.date'), date);
  await pressButton(phone, t('visits.purposes.aih'));
  await pressButton(phone, t('visits.semen.title'));
  await fillField(phone, t('visits.semen.fields.motilityPct'), '４６％');
  await pressButton(phone, t('visits.save'));
}

async function addRetrieval(phone: Page, date: string, grades: string[]): Promise<void> {
  await openEditor(phone, 'ivfRecord');
  await enterDate(phone, t('embryos.record.date'), date);
  await fillField(phone, t('embryos.record.counts.retrieved'), '８個');
  for (const grade of grades) {
    await pressButton(phone, matchPrefix(t('embryos.embryo.add')));
    await phone.keyboard.type(grade);
  }
  await pressButton(phone, t('embryos.record.save'));
}

async function addTransfer(phone: Page, date: string, grade: string): Promise<void> {
  await openEditor(phone, 'transfer');
  await enterDate(phone, t('embryos.transfer.date'), date);
  await phone.getByRole('checkbox', { name: matchPrefix(grade) }).click();
  await pressButton(phone, t('embryos.transfer.save'));
}

async function addBloodTest(phone: Page, date: string, hcg: string): Promise<void> {
  await openEditor(phone, 'pregnancyTest');
  await enterDate(phone, t('common.date'), date);
  await chooseOption(phone, t('pregnancyTests.kinds.blood'));
  await fillField(phone, t('pregnancyTests.hcg'), hcg);
  await pressButton(phone, t('pregnancyTests.save'));
}

test('five cycles are entered in Japanese from an empty account', async ({ openPhone }) => {
  test.slow();
  const account = await TestAccount.create('Aoi');
  const phone = await openPhone(account, { locale: 'ja-JP', now: '2027-01-11T09:00:00+09:00' });

  await startCycle(phone, { step: 'timing', startDate: '2026-08-04' });
  await addScan(phone, '2026-08-15', ['18']);
  await startCycle(phone, {
    step: 'aih',
    startDate: '2026-09-02',
    previousOutcome: 'not_pregnant',
  });
  await addAih(phone, '2026-09-14');
  await startCycle(phone, {
    step: 'ivf',
    startDate: '2026-10-05',
    previousOutcome: 'not_pregnant',
  });
  await addRetrieval(phone, '2026-10-18', ['4aa', '3bb']);
  await startCycle(phone, { step: 'ivf', startDate: '2026-11-24', previousOutcome: 'freeze_all' });
  await addTransfer(phone, '2026-12-13', '4AA');
  await addBloodTest(phone, '2026-12-22', '＜０．５');
  await startCycle(phone, {
    step: 'ivf',
    startDate: '2027-01-03',
    previousOutcome: 'not_pregnant',
  });
  await addScan(phone, '2027-01-11', ['16', '14.5']);

  await expect.poll(() => account.getRecords('follicle')).toHaveLength(3);
  const cycles = await account.getRecords('cycle');
  const cycleId = cycles.find(({ startDate }) => startDate === '2026-11-24')?.id;
  expect(await account.getRecords('semenAnalysis')).toMatchObject([{ motilityPct: 46 }]);
  expect(await account.getRecords('embryo')).toMatchObject([
    { grade: '3BB', status: 'frozen' },
    { grade: '4AA', status: 'transferred', transferCycleId: cycleId },
  ]);
  expect(await account.getRecords('pregnancyTest')).toMatchObject([{ cycleId, hcg: 0 }]);
});
