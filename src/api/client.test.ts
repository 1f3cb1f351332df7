import { FakeConnectivity } from '@test/fakes/FakeConnectivity';
import { InMemoryServer } from '@test/server/InMemoryServer';
import { createApiClient } from './client';

function arrangeClient() {
  const server = new InMemoryServer();
  const user = server.createUser();
  const token = server.createSession(user);
  const connectivity = new FakeConnectivity();
  const onUnauthorized = jest.fn();
  const client = createApiClient(server.createNetwork(connectivity), () => token, onUnauthorized);
  return { server, user, connectivity, onUnauthorized, client };
}

test("a refusal has the server's code", async () => {
  const { client } = arrangeClient();

  await expect(client.post('/couple/unlink')).rejects.toMatchObject({
    name: 'ApiError',
    code: 'not_linked',
    status: 409,
  });
});

test('a request with no response is a network error', async () => {
  const { connectivity, client } = arrangeClient();
  connectivity.setOnline(false);

  await expect(client.get('/account')).rejects.toMatchObject({ code: 'network_error' });
});

test.each([200, 502])("a proxy's HTML with status %i is a server error", async (status) => {
  const { server, client } = arrangeClient();
  server.failRequests(status);

  await expect(client.get('/account')).rejects.toMatchObject({
    code: 'server_error',
    message: `The HTTP ${status} response has no API body.`,
  });
});

test('a revoked token calls onUnauthorized', async () => {
  const { server, user, onUnauthorized, client } = arrangeClient();
  server.revokeSessions(user);

  await expect(client.get('/account')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a proxy's 401 does not call onUnauthorized", async () => {
  const { server, onUnauthorized, client } = arrangeClient();
  server.failRequests(401);

  await expect(client.get('/account')).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});
