import type { User } from '@api/types';
import type { AppServices } from '@services/AppServices';
import { writeStoredSession } from '@store/storedSession';
import type { InMemoryServer } from '../server/InMemoryServer';

/** Stores a session of `user` on the phone, so that the app starts signed in. */
export async function signInPhone(
  services: AppServices,
  server: InMemoryServer,
  user: User,
): Promise<void> {
  await services.tokenStorage.setToken(server.createSession(user));
  await writeStoredSession(services.storage, { userId: user.id, email: user.email });
}
