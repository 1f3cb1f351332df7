import { buildCycle } from '@test/factories';
import { getText, pressButton, pressText } from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

test('Home and cycles', async ({ openPhone, demoCouple, capture, t }) => {
  const phone = await openPhone(demoCouple.patient);
  await getText(phone, 'Second retrieval').waitFor();
  await capture(phone, 'home');

  await pressText(phone, t('cycles.editor.allCycles'));
  await capture(phone, 'cycle-list');
  await pressText(phone, 'Second retrieval');
  await capture(phone, 'cycle-editor');
  await pressText(phone, t('cycles.editor.close'));
  await capture(phone, 'cycle-closing');
  await pressButton(phone, t('common.cancel'));
  await pressText(phone, t('cycles.deletion.label'));
  await capture(phone, 'cycle-deletion');
});

test('an empty Home', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await TestAccount.create('Aoi'));
  await getText(phone, t('home.empty.title')).waitFor();
  await phone.context().setOffline(true);
  await getText(phone, t('common.sync.offline')).waitFor();
  await capture(phone, 'home-empty-offline');

  await pressButton(phone, t('cycles.startNew'));
  await pressButton(phone, t('cycles.editor.start'));
  await capture(phone, 'cycle-editor-error');
});

test('Home with long text', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Alexandria Montgomery-Featherstonehaugh');
  await account.writeRecords([
    buildCycle({ label: 'Third retrieval, antagonist protocol, at the new clinic' }),
  ]);
  const phone = await openPhone(account);
  await getText(phone, t('home.cycleCosts')).waitFor();
  await capture(phone, 'home-long-text');
});
