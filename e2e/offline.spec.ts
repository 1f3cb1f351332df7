import { buildCycle } from '@test/factories';
import { fillField, getText, pressButton, pressText } from './support/actions';
import { expect, test } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

test('acceptance check 10: a cost added offline reaches the partner after reconnecting', async ({
  openPhone,
}) => {
  const { patient, partner } = await TestAccount.createCouple();
  await patient.writeRecords([buildCycle()]);
  const phone = await openPhone(patient);
  const partnerPhone = await openPhone(partner);
  await pressText(phone, 'This cycle’s costs');
  await phone.context().setOffline(true);

  await pressButton(phone, 'Add a cost');
  await fillField(phone, 'Amount', '6,840');
  await pressButton(phone, 'Save cost');
  await expect(getText(phone, 'Saved on this phone')).toBeVisible();
  await expect(getText(partnerPhone, '¥0')).toBeVisible();
  await phone.context().setOffline(false);

  await expect(getText(partnerPhone, '¥6,840')).toBeVisible();
});
