import { buildCycle } from '@test/factories';
import { chooseOption, fillField, getText, pressButton, pressText } from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

test('inviting', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await TestAccount.create('Aoi'));
  await pressButton(phone, t('home.partner'));
  await chooseOption(phone, t('partner.invite.me'));
  await capture(phone, 'partner-unlinked');
  await pressButton(phone, t('partner.invite.create'));
  await getText(phone, t('partner.invite.code')).waitFor();
  await capture(phone, 'partner-invite');
});

test('joining', async ({ openPhone, capture, t }) => {
  const { code } = await (await TestAccount.create('Aoi')).createInvite();
  const invitee = await TestAccount.create('Ren');
  await invitee.writeRecords([buildCycle()]);
  const phone = await openPhone(invitee, { path: '/join/ZZZZZZZZ' });
  await getText(phone, t('common.errors.invite_not_found')).waitFor();
  await capture(phone, 'join-error');
  await fillField(phone, t('partner.invite.code'), code);
  await pressButton(phone, t('partner.join.continue'));
  await getText(phone, t('partner.join.soloData')).waitFor();
  await capture(phone, 'join-confirmation');
});

test('a linked couple and Settings', async ({ openPhone, capture, t }) => {
  const phone = await openPhone((await TestAccount.createCouple()).patient);
  await pressButton(phone, t('home.partner'));
  await capture(phone, 'partner-linked');
  await pressText(phone, t('partner.handOver.label'));
  await capture(phone, 'partner-hand-over');
  await pressButton(phone, t('common.cancel'));
  await pressText(phone, t('partner.unlink.label'));
  await capture(phone, 'partner-unlink');
  await pressButton(phone, t('common.cancel'));
  await pressButton(phone, t('common.back'));

  await pressButton(phone, t('home.settings'));
  await capture(phone, 'settings');
  await pressText(phone, 'Aoi');
  await capture(phone, 'settings-name');
  await pressButton(phone, t('common.save'));
  await pressText(phone, t('settings.display.language'));
  await capture(phone, 'settings-language');
  await phone.getByRole('button', { name: t('common.close') }).click();
  await pressText(phone, t('account.others.label'));
  await capture(phone, 'settings-sign-out-others');
  await pressButton(phone, t('common.cancel'));
  await pressText(phone, t('account.signOut.label'));
  await capture(phone, 'settings-sign-out');
  await pressButton(phone, t('common.cancel'));
  await pressText(phone, t('account.deletion.label'));
  await capture(phone, 'settings-delete-account');
  await pressButton(phone, t('common.cancel'));
  await capture(phone, 'settings-end');
  await pressText(phone, t('settings.privacy.title'));
  await capture(phone, 'privacy');
});

test('unsaved changes', async ({ openPhone, capture, t }) => {
  const { patient, partner } = await TestAccount.createCouple();
  const cycle = buildCycle({ label: 'Second retrieval' });
  await patient.writeRecords([cycle]);
  const phone = await openPhone(patient);
  await pressText(phone, 'Second retrieval');
  await phone.context().setOffline(true);
  await fillField(phone, t('cycles.editor.label'), 'Retrieval at the new clinic');
  await pressButton(phone, t('cycles.editor.save'));
  await getText(phone, t('common.sync.savedLocally')).first().waitFor();
  await partner.writeRecords([{ ...cycle, label: 'January retrieval' }]);
  await phone.context().setOffline(false);

  await pressText(phone, t('common.sync.rejected', { count: 1 }));
  await capture(phone, 'unsaved-changes');
  await pressButton(phone, t('unsavedChanges.applyMine'));
  await getText(phone, t('unsavedChanges.emptyTitle')).waitFor();
  await capture(phone, 'unsaved-changes-empty');
});
