import { ApiError } from '@api/ApiError';
import { FakeCrashReporter } from '@test/fakes/deviceFakes';
import { FakeConnectivity } from '@test/fakes/FakeConnectivity';
import { InMemorySocket } from '@test/server/InMemorySocket';
import { SyncScheduler } from './SyncScheduler';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function startScheduler({ canConnect = true } = {}) {
  const sync = jest.fn(() => Promise.resolve());
  const socket = new InMemorySocket('token', () => canConnect);
  const services = { connectivity: new FakeConnectivity(), crashReporter: new FakeCrashReporter() };
  const scheduler = new SyncScheduler({ sync }, socket, services);
  const stop = scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  sync.mockClear();

  async function failSyncs(error: Error = new ApiError('network_error', '')) {
    sync.mockImplementation(() => Promise.reject(error));
    scheduler.requestSync();
    await jest.advanceTimersByTimeAsync(0);
    sync.mockClear();
  }
  return { ...services, sync, socket, scheduler, stop, failSyncs };
}

test('a change event starts a sync', async () => {
  const { socket, sync } = await startScheduler();

  socket.sendEvent('changed');
  await jest.advanceTimersByTimeAsync(0);

  expect(sync).toHaveBeenCalledTimes(1);
});

test('nothing polls while the socket is connected', async () => {
  const { sync } = await startScheduler();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sync).not.toHaveBeenCalled();
});

test('polls every 5 seconds while the socket is down', async () => {
  const { sync } = await startScheduler({ canConnect: false });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(sync).toHaveBeenCalledTimes(3);
});

test('reconnects a socket that was closed', async () => {
  const { socket } = await startScheduler();
  const handleConnect = jest.fn();
  socket.on('connect', handleConnect);

  socket.disconnect();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(handleConnect).toHaveBeenCalledTimes(1);
});

test.each([
  { random: 1, expectedDelays: [1, 2, 4, 8, 16, 32, 60, 60] },
  { random: 0, expectedDelays: [0.5, 1, 2, 4, 8, 16, 30, 30] },
])('retries with capped backoff at jitter $random', async ({ random, expectedDelays }) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);
  const { failSyncs } = await startScheduler();
  await failSyncs();

  const delays = [];
  while (delays.length < expectedDelays.length) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push((Date.now() - startTime) / 1_000);
  }

  expect(delays).toEqual(expectedDelays);
});

test('a successful retry clears the failure', async () => {
  const { scheduler, sync, failSyncs } = await startScheduler();
  await failSyncs();
  sync.mockResolvedValue();

  await jest.advanceTimersByTimeAsync(1_000);

  expect(scheduler.status.getState().lastFailure).toBeNull();
});

test('coming online syncs without waiting for the backoff', async () => {
  const { connectivity, sync, failSyncs } = await startScheduler();
  connectivity.setOnline(false);
  await failSyncs();

  connectivity.setOnline(true);

  expect(sync).toHaveBeenCalledTimes(1);
});

test('a recurring failure that is not a request error is reported once', async () => {
  const { crashReporter, failSyncs } = await startScheduler();

  await failSyncs(new Error('Storage is failing.'));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(crashReporter.recordedErrors).toHaveLength(1);
});

test('a stopped scheduler syncs no more', async () => {
  const { sync, stop } = await startScheduler({ canConnect: false });

  stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sync).not.toHaveBeenCalled();
});
