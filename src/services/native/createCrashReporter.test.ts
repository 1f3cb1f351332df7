import { createCrashReporter } from './createCrashReporter';

const handleUncaughtError = jest.fn<void, [Error, boolean]>();
let globalHandler: (error: unknown, isFatal: boolean) => void;

function createClient() {
  return {
    setCollectionEnabled: jest.fn().mockResolvedValue(null),
    deleteUnsentReports: jest.fn().mockResolvedValue(undefined),
    recordError: jest.fn<void, [Error]>(),
  };
}

function createErrorWithRecordData() {
  const error = new RangeError('Invalid payee:\n  at Sakura Clinic');
  error.stack = `RangeError: ${error.message}\n    at saveCost (index.bundle:1:2345)`;
  return error;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, {
    __DEV__: false,
    ErrorUtils: {
      getGlobalHandler: () => handleUncaughtError,
      setGlobalHandler: (handler: typeof globalHandler) => (globalHandler = handler),
    },
  });
});

test('records nothing until it is enabled', async () => {
  const client = createClient();

  createCrashReporter(Promise.resolve(client)).recordError(new Error('Failure'));
  await jest.runAllTimersAsync();

  expect(client.recordError).not.toHaveBeenCalled();
});

test("a report holds the error's type and frames, without its message", async () => {
  const client = createClient();
  const reporter = createCrashReporter(Promise.resolve(client));
  reporter.setEnabled(true);

  reporter.recordError(createErrorWithRecordData());
  await jest.runAllTimersAsync();

  expect(client.recordError.mock.lastCall?.[0]).toMatchObject({
    message: 'RangeError',
    stack: 'RangeError\n    at saveCost (index.bundle:1:2345)',
  });
});

test('an uncaught error stays fatal and loses its message', async () => {
  createCrashReporter(Promise.resolve(createClient()));
  await jest.runAllTimersAsync();

  globalHandler(createErrorWithRecordData(), true);

  expect(handleUncaughtError).toHaveBeenCalledWith(new Error('RangeError'), true);
});

test('disabling deletes the unsent reports', async () => {
  const client = createClient();

  createCrashReporter(Promise.resolve(client)).setEnabled(false);
  await jest.runAllTimersAsync();

  expect(client.deleteUnsentReports).toHaveBeenCalledTimes(1);
});

test('a build without Crashlytics keeps the default error handler', async () => {
  const setGlobalHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler');

  createCrashReporter(Promise.resolve(null)).setEnabled(true);
  await jest.runAllTimersAsync();

  expect(setGlobalHandler).not.toHaveBeenCalled();
});
