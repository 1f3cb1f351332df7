import { buildCycle } from '@test/factories';
import { getText, pressButton, pressText } from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

test('adding a past cycle', async ({ openPhone, capture, t }) => {
  const account = await TestAccount.create('Aoi');
  // Any default start date precedes this one.
  await account.writeRecords([buildCycle({ startDate: '2099-01-01' })]);
  const phone = await openPhone(account);

  await pressText(phone, t('cycles.editor.allCycles'));
  await pressButton(phone, t('cycles.startNew'));
  await getText(phone, t('cycles.outcomes.unknown')).scrollIntoViewIfNeeded();
  await capture(phone, 'cycle-editor-past');
});
