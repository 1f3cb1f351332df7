import { createFakeServices } from '@test/fakes/createFakeServices';
import { signInPhone } from '@test/fakes/signInPhone';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { createServerBilling } from './createServerBilling';

async function arrangeBilling() {
  const server = new InMemoryServer();
  const services = createFakeServices({ server });
  const user = server.createUser();
  await signInPhone(services, server, user);
  return { server, user, billing: createServerBilling(services.network, services.tokenStorage) };
}

test("getStatus returns the couple's paid tier from the server", async () => {
  const { server, user, billing } = await arrangeBilling();
  server.setPaidTier(user, true, '2099-01-01T00:00:00.000Z');

  expect(await billing.getStatus()).toEqual({
    proActive: true,
    proUntil: '2099-01-01T00:00:00.000Z',
  });
});

test.each(['purchaseSubscription', 'restorePurchase'] as const)(
  '%s is unavailable',
  async (methodName) => {
    const { billing } = await arrangeBilling();

    expect(await billing[methodName]()).toEqual({ outcome: 'unavailable' });
  },
);
