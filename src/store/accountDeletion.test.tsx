import { screen, waitFor } from '@testing-library/react-native';
import { listAccountKeys } from '@sync/storageKeys';
import { buildCompleteHistory } from '@test/buildCompleteHistory';
import { renderApp } from '@test/renderApp';
import { runAndFlush } from '@test/userActions';

describe('after the account is deleted on another phone', () => {
  async function receiveAccountDeletion() {
    const { server, services, user } = await renderApp({ records: buildCompleteHistory() });
    await waitFor(() => expect(services.notifications.scheduled).not.toHaveLength(0));
    server.failRequests(401, { code: 'account_deleted' });
    await runAndFlush(() => server.revokeSessions(user));
    await screen.findByText('Send me a sign-in code');
    return services;
  }

  it('erases the records', async () => {
    const { storage } = await receiveAccountDeletion();

    await waitFor(async () => expect(await listAccountKeys(storage)).toEqual([]));
  });

  it('cancels the reminders', async () => {
    const { notifications } = await receiveAccountDeletion();

    await waitFor(() => expect(notifications.scheduled).toEqual([]));
  });
});
