import { randomUUID } from 'node:crypto';
import { fillField, getText, pressButton } from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

test('signing in', async ({ openPhone, request, capture, t }) => {
  const email = `aoi.${randomUUID().slice(0, 6)}@example.com`;
  const phone = await openPhone(null);
  await getText(phone, 'Tomoni').waitFor();
  await capture(phone, 'welcome');

  await fillField(phone, t('auth.welcome.email'), email);
  await pressButton(phone, t('auth.welcome.sendCode'));
  await fillField(phone, t('auth.code.label'), '123');
  await pressButton(phone, t('auth.code.signIn'));
  await capture(phone, 'sign-in-code-error');

  const response = await request.get('/dev/sign-in-code', { params: { email } });
  await fillField(phone, t('auth.code.label'), ((await response.json()) as { code: string }).code);
  await getText(phone, t('auth.name.title')).waitFor();
  await capture(phone, 'display-name');
});

test('a slow first sync', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(null);
  const { user } = await TestAccount.create('Aoi');
  await phone.route('**/sync*', () => undefined);
  await phone.goto(`/?login=${user.email}`);
  await getText(phone, t('common.loading')).waitFor();
  await capture(phone, 'startup-loading');
});

test('a failed first sync', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(null);
  const { user } = await TestAccount.create('Aoi');
  await phone.route('**/sync*', (route) => route.fulfill({ status: 502 }));
  await phone.goto(`/?login=${user.email}`);
  await getText(phone, t('common.loadFailed.title')).waitFor();
  await capture(phone, 'startup-error');
});
