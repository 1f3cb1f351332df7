import type { Cycle } from '@domain/records';
import {
  buildCycle,
  buildEmbryo,
  buildIvfRecord,
  buildPregnancyTest,
  buildVisit,
} from '@test/factories';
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

const TRANSFER_DAY = '2026-12-20T09:00:00+09:00';
const TEST_DAY = '2026-12-29T09:00:00+09:00';

async function createAccountAfterTransfer(overrides: Partial<Cycle> = {}): Promise<TestAccount> {
  const account = await TestAccount.create('Aoi');
  const cycle = buildCycle({ startDate: '2026-12-02', label: 'First retrieval', ...overrides });
  const cycleId = cycle.id;
  const counts = { retrieved: 8, mature: 6, immature: 1, degenerated: 1, fertilised: 5, frozen: 2 };
  const ivfRecord = buildIvfRecord({
    cycleId,
    retrievalDate: '2026-12-15',
    method: 'icsi',
    ...counts,
  });
  const ivfRecordId = ivfRecord.id;
  await account.writeRecords([
    cycle,
    ivfRecord,
    buildEmbryo({ ivfRecordId, grade: '4AB' }),
    buildEmbryo({ ivfRecordId, grade: '3BB', day: 6 }),
    buildEmbryo({
      ivfRecordId,
      grade: '4AA',
      status: 'transferred',
      transferDate: '2026-12-20',
      transferCycleId: cycleId,
    }),
    buildPregnancyTest({ cycleId, date: '2026-12-29', kind: 'blood', hcg: 182 }),
    buildVisit({
      cycleId,
      date: '2027-01-05',
      time: '09:00',
      purpose: 'scan',
      clinic: 'Sakura Clinic',
    }),
  ]);
  return account;
}

test('the IVF lab record', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await createAccountAfterTransfer(), {
    now: '2026-12-15T12:00:00+09:00',
  });
  await pressTab(phone, t('common.tabs.Calendar'));
  await pressButton(phone, new RegExp(`^${t('calendar.eggRetrieval')}`));
  await fillField(phone, t('embryos.record.counts.immature'), '2');
  await capture(phone, 'ivf-record-error');

  await fillField(phone, t('embryos.record.counts.immature'), '1');
  await getText(phone, t('embryos.record.delete')).scrollIntoViewIfNeeded();
  await capture(phone, 'ivf-record-embryos');
  await pressText(phone, t('embryos.embryo.add'));
  await fillField(phone, t('embryos.embryo.grade'), '4AD');
  await pressButton(phone, t('embryos.record.save'));
  await getText(phone, t('embryos.embryo.remove')).scrollIntoViewIfNeeded();
  await capture(phone, 'ivf-record-embryo-fields');
});

test('scheduling a retrieval and a transfer', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  await account.writeRecords([buildCycle({ startDate: '2026-12-10' })]);
  const phone = await openPhone(account, { now: TRANSFER_DAY });
  await pressTab(phone, t('common.tabs.Calendar'));
  await pressText(phone, '25');
  for (const [title, name] of [
    [t('calendar.eggRetrieval'), 'ivf-record-scheduled'],
    [t('embryos.transfer.title'), 'transfer-scheduled'],
  ] as const) {
    await pressButton(phone, t('calendar.add.label'));
    await pressButton(phone, title);
    await capture(phone, name);
    await pressButton(phone, t('common.back'));
  }
});

test('the embryos and a transfer', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await createAccountAfterTransfer(), { now: TRANSFER_DAY });
  await pressTab(phone, t('common.tabs.Calendar'));
  await pressButton(phone, new RegExp(`^${t('embryos.transfer.title')}`));
  await capture(phone, 'transfer-editor');
  await pressText(phone, t('embryos.transfer.undo'));
  await capture(phone, 'transfer-undo');
  await pressButton(phone, t('common.cancel'));

  await pressButton(phone, t('common.back'));
  await pressTab(phone, t('common.tabs.Records'));
  await pressTab(phone, t('embryos.title'));
  await capture(phone, 'embryos');
});

test('a transfer dated before its retrieval', async ({ openPhone, capture, t }) => {
  const account = await createAccountAfterTransfer();
  const phone = await openPhone(account, { now: '2026-12-01T09:00:00+09:00' });
  await pressTab(phone, t('common.tabs.Records'));
  await pressTab(phone, t('embryos.title'));
  await pressButton(phone, t('embryos.transfer.start'));
  await phone.getByRole('checkbox').first().click();
  await pressButton(phone, t('embryos.transfer.save'));
  await capture(phone, 'transfer-editor-error');
});

test('a pregnancy test', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await createAccountAfterTransfer(), { now: TEST_DAY });
  await getText(phone, 'BT9').waitFor();
  await capture(phone, 'home-after-transfer');

  await pressTab(phone, t('common.tabs.Calendar'));
  await pressText(phone, t('pregnancyTests.titles.blood'));
  await capture(phone, 'pregnancy-test-blood');
  await fillField(phone, t('pregnancyTests.hcg'), '<0.5');
  await capture(phone, 'pregnancy-test-below-limit');
  await chooseOption(phone, t('pregnancyTests.kinds.ultrasound'));
  await capture(phone, 'pregnancy-test-ultrasound');
  await chooseOption(phone, t('pregnancyTests.kinds.urine'));
  await capture(phone, 'pregnancy-test-urine');
});

test('Home after a cycle is closed as pregnant', async ({ openPhone, capture, t }) => {
  const account = await createAccountAfterTransfer({ status: 'closed', outcome: 'pregnant' });
  const phone = await openPhone(account, { now: TEST_DAY });
  await getText(phone, t('cycles.startNew')).waitFor();
  await capture(phone, 'home-gestational-age');
});
