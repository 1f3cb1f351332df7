import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import type { User } from '@api/types';
import type { Role, SyncRecord } from '@domain/records';
import { navigationRef } from '@navigation/navigationRef';
import type { MainStackParamList } from '@navigation/types';
import { App } from '../src/App';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { signInPhone } from './fakes/signInPhone';
import { InMemoryServer } from './server/InMemoryServer';

export interface TestApp {
  server: InMemoryServer;
  services: FakeServices;
  /** Aoi, the signed-in user. */
  user: User;
  /** Ren, who is in the user's couple unless `isLinked` is false. */
  partner: User;
}

export interface RenderAppOptions {
  /** Stored on the server before the app starts, parents first. */
  records?: SyncRecord[];
  isLinked?: boolean;
  role?: Role;
  now?: string;
  /** Runs before the app starts. */
  arrange?: (app: TestApp) => unknown;
}

/** Renders the whole app against the in-memory server, and resolves once Home shows. */
export async function renderApp({
  records = [],
  isLinked = true,
  role = 'patient',
  now,
  arrange,
}: RenderAppOptions = {}): Promise<TestApp> {
  const server = new InMemoryServer({ now });
  const services = createFakeServices({ server, now });
  const user = server.createUser({ displayName: 'Aoi' });
  const partner = server.createUser({ displayName: 'Ren' });
  if (isLinked) {
    server.linkUsers(role === 'patient' ? user : partner, role === 'patient' ? partner : user);
  }
  server.writeRecords(user, records);
  await signInPhone(services, server, user);
  const app = { server, services, user, partner };
  await arrange?.(app);
  await startApp(services);
  return app;
}

/** Starts the app again on a signed-in phone, with whatever its storage holds. */
export async function restartApp(services: FakeServices): Promise<void> {
  screen.unmount();
  await startApp(services);
}

async function startApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await screen.findAllByRole('tab');
}

export function openScreen<Name extends keyof MainStackParamList>(
  name: Name,
  params?: MainStackParamList[Name],
): void {
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
}
