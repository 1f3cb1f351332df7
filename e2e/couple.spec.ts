import { buildCycle } from '@test/factories';
import { chooseOption, fillField, getText, pressButton, pressText } from './support/actions';
import { expect, test } from './support/fixtures';
import { TestAccount } from './support/TestAccount';

test('acceptance check 2: a partner joins by code, and their edit reaches the inviter', async ({
  openPhone,
}) => {
  const inviter = await TestAccount.create('Aoi');
  await inviter.writeRecords([buildCycle({ label: 'First retrieval' })]);
  const inviterPhone = await openPhone(inviter);
  const inviteePhone = await openPhone(await TestAccount.create('Ren'));

  await pressButton(inviterPhone, 'Partner');
  await chooseOption(inviterPhone, 'I do');
  await pressButton(inviterPhone, 'Create invite');
  const code = await getText(inviterPhone, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
  await pressButton(inviterPhone, 'Back');
  await pressText(inviteePhone, 'Join your partner');
  await fillField(inviteePhone, 'Invite code', code);
  await pressButton(inviteePhone, 'Continue');
  await pressButton(inviteePhone, 'Join Aoi');
  await pressText(inviteePhone, 'First retrieval');
  await fillField(inviteePhone, 'Label', 'Renamed by Ren');
  await pressButton(inviteePhone, 'Save cycle');

  await expect(getText(inviterPhone, 'Renamed by Ren')).toBeVisible();
});

test('acceptance check 3: a used invite is refused', async ({ openPhone }) => {
  const inviter = await TestAccount.create('Aoi');
  const { code } = await inviter.createInvite();
  await (await TestAccount.create('Ren')).joinCouple(code);
  const thirdUser = await TestAccount.create('Mika');
  const phone = await openPhone(thirdUser);

  await pressText(phone, 'Join your partner');
  await fillField(phone, 'Invite code', code);
  await pressButton(phone, 'Continue');

  await expect(getText(phone, 'This pair is already complete')).toBeVisible();
  expect(await thirdUser.sendRequest('GET', '/account')).toMatchObject({
    coupleId: thirdUser.user.coupleId,
  });
});

test('an invite link opens the confirmation', async ({ openPhone }) => {
  const { code } = await (await TestAccount.create('Aoi')).createInvite();

  const phone = await openPhone(await TestAccount.create('Ren'), { path: `/join/${code}` });

  await expect(getText(phone, 'Aoi invited you')).toBeVisible();
});

test('an unlink empties the phone of the supporting partner at once', async ({ openPhone }) => {
  const { patient, partner } = await TestAccount.createCouple();
  await patient.writeRecords([buildCycle({ label: 'First retrieval' })]);
  const patientPhone = await openPhone(patient);
  const partnerPhone = await openPhone(partner);
  await getText(partnerPhone, 'First retrieval').waitFor();

  await pressButton(patientPhone, 'Partner');
  await pressText(patientPhone, 'Unlink');
  await pressButton(patientPhone, 'Unlink');

  await expect(getText(partnerPhone, /no longer linked/)).toBeVisible();
});
