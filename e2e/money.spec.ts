import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { buildClaim, buildCost, buildCycle } from '@test/factories';
import { chooseOption, fillField, getText, pressButton, pressTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

const UTF8_BOM = Buffer.from([0xef, 0xbb, 0xbf]);

async function addCost(phone: Page, amount: string): Promise<void> {
  await pressButton(phone, 'Add a cost or claim');
  await pressButton(phone, /^Cost/);
  await fillField(phone, 'Amount', amount);
  await pressButton(phone, 'Save cost');
}

async function openDeductionYear(phone: Page, year: string): Promise<void> {
  await pressTab(phone, 'Money');
  await pressButton(phone, /^Deduction list/);
  await pressButton(phone, year);
}

/** The preview downloads the file that a phone would hand to the share sheet. */
async function readSharedFile(phone: Page, rowName: RegExp): Promise<Buffer> {
  await pressButton(phone, 'Share as CSV');
  const downloadPromise = phone.waitForEvent('download');
  await pressButton(phone, rowName);
  return readFile(await (await downloadPromise).path());
}

function encodeCsv(lines: string[]): Buffer {
  return Buffer.concat([UTF8_BOM, Buffer.from(`${lines.join('\r\n')}\r\n`)]);
}

test('acceptance check 9: the net cost is the cumulative total less the paid claims', async ({
  openPhone,
}) => {
  const { patient, partner } = await TestAccount.createCouple();
  await patient.writeRecords([buildCycle()]);
  const phone = await openPhone(patient);
  await pressTab(phone, 'Money');

  await addCost(phone, '300000');
  await addCost(phone, '50000');
  await pressButton(phone, 'Add a cost or claim');
  await pressButton(phone, /^Claim/);
  await fillField(phone, 'Name', 'Surgery benefit');
  await chooseOption(phone, 'Paid');
  await fillField(phone, 'Received amount', '100000');
  await pressButton(phone, 'All of this cycle');
  await pressButton(phone, 'Save claim');
  const partnerPhone = await openPhone(partner);
  await pressTab(partnerPhone, 'Money');

  for (const page of [phone, partnerPhone]) {
    await expect(getText(page, '¥350,000Spent')).toBeVisible();
    await expect(getText(page, 'Out of pocket, all cycles¥250,000')).toBeVisible();
  }
});

test('acceptance check 11: the CSV holds only the chosen year and a total', async ({
  openPhone,
}) => {
  const account = await TestAccount.create('Aoi');
  await account.writeRecords([
    buildCost({ date: '2024-06-10', amountYen: 70_000 }),
    buildCost({ date: '2025-03-04', amountYen: 12_000, payee: 'さくら薬局, "本店"' }),
    buildCost({ date: '2025-09-18', amountYen: 30_000, payee: '=1+1' }),
  ]);
  const phone = await openPhone(account);
  await openDeductionYear(phone, '2025');

  const bytes = await readSharedFile(phone, /^Full list/);

  expect(bytes).toEqual(
    encodeCsv([
      '"Date","Payee","Amount (yen)","Category","Who was treated","Deductible","Note"',
      '"2025-03-04","さくら薬局, ""本店""",12000,"Consultation","Aoi","Yes",',
      '"2025-09-18","\u200B=1+1",30000,"Consultation","Aoi","Yes",',
      '"Total",,42000,,,,',
    ]),
  );
});

test('the tax form file is shared offline', async ({ openPhone }) => {
  const account = await TestAccount.create('Aoi');
  const cost = buildCost({ date: '2025-03-04', amountYen: 300_000 });
  const claim = buildClaim({ status: 'paid', amountReceivedYen: 100_000, costIds: [cost.id] });
  await account.writeRecords([cost, claim]);
  const phone = await openPhone(account);
  await openDeductionYear(phone, '2025');
  await phone.context().setOffline(true);

  const bytes = await readSharedFile(phone, /^Tax agency form/);

  expect(bytes.toString().split('\r\n')[1]).toBe(
    '"Aoi","Sakura Clinic","該当する",,,,300000,100000,"2025/03/04"',
  );
});

for (const timezoneId of ['Pacific/Kiritimati', 'Asia/Tokyo', 'UTC', 'Pacific/Pago_Pago']) {
  test(`31 December and 1 January stay in their own years in ${timezoneId}`, async ({
    openPhone,
  }) => {
    const account = await TestAccount.create('Aoi');
    await account.writeRecords([
      buildCost({ date: '2024-12-31', amountYen: 1 }),
      buildCost({ date: '2025-01-01', amountYen: 20 }),
      buildCost({ date: '2025-12-31', amountYen: 300 }),
      buildCost({ date: '2026-01-01', amountYen: 4000 }),
    ]);
    const phone = await openPhone(account, { timezoneId });

    await openDeductionYear(phone, '2025');

    await expect(phone.getByRole('button', { name: /^Sakura Clinic/ })).toHaveText([
      /Jan 1 .*¥20$/,
      /Dec 31 .*¥300$/,
    ]);
  });
}

test('a claim covers a thousand costs', async ({ openPhone }) => {
  const account = await TestAccount.create('Aoi');
  const costs = Array.from({ length: 1000 }, () => buildCost({ amountYen: 1000 }));
  await account.writeRecords([buildClaim(), ...costs]);
  const phone = await openPhone(account);
  await pressTab(phone, 'Money');
  await pressButton(phone, /^City subsidy/);

  await pressButton(phone, 'Covered costs');
  await phone.getByRole('checkbox', { name: 'Select all: No cycle' }).click();
  await pressButton(phone, 'Done');
  await pressButton(phone, 'Save claim');

  const secondPhone = await openPhone(account);
  await pressTab(secondPhone, 'Money');
  await pressButton(secondPhone, /^City subsidy/);
  await expect(getText(secondPhone, '1000 costs · ¥1,000,000')).toBeVisible();
});

for (const amountYen of [-1, 12.5, 10_000_001]) {
  test(`the server refuses the amount ${amountYen}`, async () => {
    const account = await TestAccount.create('Aoi');

    await expect(account.writeRecords([buildCost({ amountYen })])).rejects.toThrow(
      /validation_failed.*amountYen|amountYen.*validation_failed/,
    );
  });
}
