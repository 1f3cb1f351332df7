import { nanoid } from 'nanoid';
import { createApiClient, type ApiClient } from '@api/client';
import { createNetwork } from '@api/createNetwork';
import { authService } from '@api/services/authService';
import { inviteService } from '@api/services/inviteService';
import type { SignInResponse } from '@api/types';
import type { Clock, Network } from '@services/AppServices';
import { InMemoryServer } from '../server/InMemoryServer';
import { SyncPhone } from '../SyncPhone';
import { API_URL } from './environment';

interface Backend {
  name: string;
  network: Network;
  getSignInCode(email: string): Promise<string>;
  /** Creates the user if absent. */
  createSession(email: string): Promise<SignInResponse>;
}

export interface TestUser extends SignInResponse {
  client: ApiClient;
}

const realNetwork = createNetwork(API_URL);
const devClient = createApiClient(realNetwork, () => null);

export const realBackend: Backend = {
  name: 'the real server',
  network: realNetwork,
  getSignInCode: async (email) =>
    (await devClient.get<{ code: string }>('/dev/sign-in-code', { params: { email } })).data.code,
  createSession: async (email) =>
    (await devClient.post<SignInResponse>('/dev/sessions', { email, displayName: 'Aoi' })).data,
};

export function createInMemoryBackend(): Backend {
  const server = new InMemoryServer({ now: new Date() });
  return {
    name: 'the in-memory server',
    network: server.createNetwork(),
    getSignInCode: (email) => Promise.resolve(server.getSignInCode(email)),
    createSession: (email) => {
      const user = server.findUser(email) ?? server.createUser({ email });
      return Promise.resolve({ token: server.createSession(user), user: { ...user } });
    },
  };
}

export function createEmail(): string {
  return `user${nanoid().toLowerCase()}@example.com`;
}

export async function signUp(backend: Backend, email = createEmail()): Promise<TestUser> {
  const session = await backend.createSession(email);
  return { ...session, client: createApiClient(backend.network, () => session.token) };
}

export async function requestSignInCode(backend: Backend, email: string): Promise<string> {
  const client = createApiClient(backend.network, () => null);
  await authService.requestSignInCode(client, { email, language: 'en' });
  return backend.getSignInCode(email);
}

export async function signUpCouple(
  backend: Backend,
): Promise<{ patient: TestUser; partner: TestUser }> {
  const [patient, partner] = await Promise.all([signUp(backend), signUp(backend)]);
  const { code } = await inviteService.createInvite(patient.client, { inviterRole: 'patient' });
  const user = await inviteService.joinCouple(partner.client, code, { soloData: null });
  return { patient, partner: { ...partner, user } };
}

const systemClock: Clock = { getNow: () => new Date() };

/** Returns a phone of `user` on the real server, after its first sync. */
export async function connectPhone({ token }: TestUser): Promise<SyncPhone> {
  const phone = new SyncPhone(realNetwork, token, systemClock);
  await phone.sync();
  return phone;
}
