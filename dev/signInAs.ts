import { createApiClient } from '@api/client';
import type { SignInResponse } from '@api/types';
import type { AppServices } from '@services/AppServices';
import { createSessionStore } from '@store/sessionStore';
import { DEMO_ACCOUNTS } from './demoAccounts';

/**
 * Stores a session for `email` without an emailed code, so that the app starts signed in. The
 * development server creates the user, named `displayName`, if it does not exist.
 */
export async function signInAs(
  services: AppServices,
  email: string,
  displayName: string | null,
): Promise<void> {
  const demoAccount = DEMO_ACCOUNTS.find((account) => account.email === email);
  const apiClient = createApiClient(services.network, () => null);
  const response = await apiClient.post<SignInResponse>('/dev/sessions', {
    email,
    displayName: displayName ?? demoAccount?.displayName ?? 'Test user',
  });
  await createSessionStore(services).getState().startSession(response.data);
}
