import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { NOTIFICATION_STORAGE_KEY } from '../../dev/preview/services/notificationState';
import { PURCHASE_OUTCOME_STORAGE_KEY } from '../../dev/preview/services/purchaseOutcome';
import { getText, pressButton, pressText } from '../support/actions';
import { TestAccount } from '../support/TestAccount';
import { test } from './fixtures';

async function openSubscription(phone: Page, t: TFunction): Promise<void> {
  await pressButton(phone, t('settings.title'));
  await pressText(phone, t('settings.subscription'));
  await getText(phone, t('subscription.tagline')).waitFor();
}

test('Subscription', async ({ openPhone, capture, t }) => {
  const phone = await openPhone((await TestAccount.createCouple()).patient);
  await openSubscription(phone, t);
  await capture(phone, 'subscription-free');

  await pressButton(phone, t('subscription.restore'));
  await getText(phone, t('subscription.results.notFound')).waitFor();
  await capture(phone, 'subscription-not-found');

  await pressButton(phone, t('subscription.purchase'));
  await getText(phone, t('subscription.restore')).waitFor({ state: 'hidden' });
  await capture(phone, 'subscription-active');
});

for (const outcome of ['pending', 'unavailable'] as const) {
  test(`Subscription, purchase ${outcome}`, async ({ openPhone, capture, t }) => {
    const phone = await openPhone((await TestAccount.createCouple()).patient);
    await openSubscription(phone, t);
    await phone.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: PURCHASE_OUTCOME_STORAGE_KEY,
      value: outcome,
    });
    await pressButton(phone, t('subscription.purchase'));
    await getText(phone, t(`subscription.results.${outcome}`)).waitFor();
    await capture(phone, `subscription-${outcome}`);
  });
}

test('Subscription, solo and offline', async ({ openPhone, capture, t }) => {
  const phone = await openPhone(await TestAccount.create('Aoi'));
  await openSubscription(phone, t);
  await phone.context().setOffline(true);
  await pressButton(phone, t('subscription.purchase'));
  await getText(phone, t('common.errors.network_error')).waitFor();
  await capture(phone, 'subscription-solo-failed');
});

for (const [name, permissions] of [
  ['denied', { status: 'denied', canScheduleExactAlarms: true }],
  ['inexact', { status: 'granted', canScheduleExactAlarms: false }],
] as const) {
  test(`the reminder banner: ${name}`, async ({ openPhone, demoCouple, capture, t }) => {
    const phone = await openPhone(demoCouple.patient);
    await getText(phone, 'Second retrieval').waitFor();
    await phone.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: NOTIFICATION_STORAGE_KEY,
      value: JSON.stringify({ permissions }),
    });
    await phone.reload();
    await getText(phone, t(`reminders.banner.${name}`)).waitFor();
    await capture(phone, `reminder-banner-${name}`);
  });
}
