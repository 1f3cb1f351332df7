import { screen } from '@testing-library/react-native';
import { openScreen, renderApp, type RenderAppOptions, type TestApp } from '@test/renderApp';
import { pressButton, runAndFlush } from '@test/userActions';

async function openSubscription(options?: RenderAppOptions): Promise<TestApp> {
  const app = await renderApp(options);
  openScreen('Subscription');
  await screen.findByText('Tomoni Plus');
  return app;
}

describe('SubscriptionScreen', () => {
  it('lists the paid and the free features on the free tier', async () => {
    await openSubscription();

    expect(screen.getByText('You’re on the free plan')).toBeOnTheScreen();
    expect(screen.getByText('Reminders for your partner')).toBeOnTheScreen();
    expect(screen.getByText('Your own reminders')).toBeOnTheScreen();
  });

  it.each(['Get Plus', 'Restore purchase'])('activates the tier after "%s"', async (label) => {
    await openSubscription();

    await pressButton(label);

    expect(await screen.findByText('Active')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Plus' })).toBeNull();
  });

  it('shows the end date of a tier that the partner bought', async () => {
    const { server, partner } = await openSubscription();

    await runAndFlush(() => server.setPaidTier(partner, true, '2027-02-10T16:00:00.000Z'));

    expect(await screen.findByText('Active until Feb 11, 2027')).toBeOnTheScreen();
  });

  it('offers the purchase again once proUntil has passed', async () => {
    await openSubscription({
      arrange: ({ server, user }) => server.setPaidTier(user, true, '2027-01-05T00:00:00.000Z'),
    });

    expect(screen.getByText('Ended on Jan 5, 2027')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Get Plus' })).toBeOnTheScreen();
  });

  it('offers no second purchase while one is pending', async () => {
    const { services } = await openSubscription();
    services.billing.outcome = 'pending';

    await pressButton('Get Plus');

    expect(await screen.findByText(/waiting for approval/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get Plus' })).toBeNull();
  });

  it('says when purchases are unavailable', async () => {
    const { services } = await openSubscription();
    services.billing.outcome = 'unavailable';

    await pressButton('Get Plus');

    expect(await screen.findByText(/Purchases aren’t available/)).toBeOnTheScreen();
  });

  it('says why a purchase failed', async () => {
    const { services } = await openSubscription();
    await runAndFlush(() => services.connectivity.setOnline(false));

    await pressButton('Get Plus');

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
  });

  it('says when there is no purchase to restore', async () => {
    const { services } = await openSubscription();
    jest
      .spyOn(services.billing, 'restorePurchase')
      .mockResolvedValue({ outcome: 'completed', status: { proActive: false, proUntil: null } });

    await pressButton('Restore purchase');

    expect(await screen.findByText(/no active purchase/)).toBeOnTheScreen();
  });

  it('tells a solo user that the tier needs a partner', async () => {
    await openSubscription({ isLinked: false });

    expect(screen.getByRole('button', { name: /needs a linked partner/ })).toBeOnTheScreen();
  });
});
