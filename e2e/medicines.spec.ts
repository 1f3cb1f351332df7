import { buildCycle } from '@test/factories';
import {
  chooseOption,
  fillField,
  getText,
  pickDateTime,
  pressButton,
  pressTab,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

test("acceptance check 7: a dose ticked at 21:05 is done, and shows on the partner's calendar", async ({
  openPhone,
}) => {
  const { patient, partner } = await TestAccount.createCouple();
  await patient.writeRecords([buildCycle({ startDate: '2026-03-02' })]);
  const phone = await openPhone(patient, { now: '2026-03-05T12:00:00+09:00' });
  const partnerPhone = await openPhone(partner, { now: '2026-03-05T21:05:00+09:00' });
  await pressTab(partnerPhone, 'Calendar');
  await pressTab(phone, 'Medicines');
  await pressButton(phone, 'Add a medicine');
  await fillField(phone, 'Name', 'Gonal-f');
  await fillField(phone, 'Dose', '150 IU');
  await chooseOption(phone, 'Pen');
  await pickDateTime(phone, 'Time', '21:00');
  await pressButton(phone, 'Save medicine');
  await expect.poll(() => patient.getRecords('medicationPlan')).toMatchObject([{ reminder: true }]);

  await phone.clock.setFixedTime('2026-03-05T21:05:00+09:00');
  await phone.getByRole('checkbox', { name: 'Gonal-f 150 IU, 21:00' }).click();

  await expect
    .poll(() => patient.getRecords('doseLog'))
    .toMatchObject([
      { state: 'done', doneBy: patient.user.id, doneAt: '2026-03-05T12:05:00.000Z' },
    ]);
  await expect(partnerPhone.getByRole('checkbox', { name: 'Gonal-f 150 IU, 21:00' })).toBeChecked();
  await expect(getText(partnerPhone, '21:00 · Done by Aoi at 21:05').last()).toBeVisible();
});
