import { randomUUID } from 'node:crypto';
import { fillField, getText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a new user signs in with an emailed code and reaches the empty Home', async ({
  openPhone,
  request,
}) => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone(null);

  await fillField(phone, 'Email', ` ${email.toUpperCase()} `);
  await pressButton(phone, 'Send me a sign-in code');
  await getText(phone, 'Check your email').waitFor();
  const response = await request.get('/dev/sign-in-code', { params: { email } });
  const { code } = (await response.json()) as { code: string };
  await fillField(phone, 'Sign-in code', code);
  await fillField(phone, 'Your name', 'Aoi');
  await pressButton(phone, 'Continue');

  await expect(getText(phone, 'Begin with this cycle')).toBeVisible();
});
