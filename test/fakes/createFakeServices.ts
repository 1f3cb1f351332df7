import { createApiClient } from '@api/client';
import type { AppServices } from '@services/AppServices';
import type { InMemoryServer } from '../server/InMemoryServer';
import {
  FakeClipboard,
  FakeCrashReporter,
  FakeHaptics,
  FakeLocale,
  FakeSharing,
} from './deviceFakes';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeNotifications } from './FakeNotifications';
import { FakeStorage, FakeTokenStorage } from './FakeStorage';

export interface FakeServices extends AppServices {
  billing: FakeBilling;
  clipboard: FakeClipboard;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  haptics: FakeHaptics;
  locale: FakeLocale;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  storage: FakeStorage;
  tokenStorage: FakeTokenStorage;
}

interface FakeServicesOptions {
  server: InMemoryServer;
  /** The phone's time. The server keeps its own clock. */
  now?: Date | string;
}

/** Returns one phone. `connectivity.setOnline(false)` also cuts its requests and its socket. */
export function createFakeServices({ server, now }: FakeServicesOptions): FakeServices {
  const connectivity = new FakeConnectivity();
  const network = server.createNetwork(connectivity);
  const tokenStorage = new FakeTokenStorage();
  return {
    billing: new FakeBilling(
      createApiClient(network, () => tokenStorage.getToken()),
      (coupleId) => server.setPaidTier({ coupleId }, true),
    ),
    clipboard: new FakeClipboard(),
    clock: new FakeClock(now),
    connectivity,
    crashReporter: new FakeCrashReporter(),
    DateTimePicker: FakeDateTimePicker,
    deviceInfo: { getAppVersion: () => '1.0.0' },
    haptics: new FakeHaptics(),
    locale: new FakeLocale(),
    network,
    notifications: new FakeNotifications(),
    sharing: new FakeSharing(),
    storage: new FakeStorage(),
    tokenStorage,
  };
}
