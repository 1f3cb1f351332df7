import type { CrashReporter } from '../AppServices';

export interface CrashlyticsClient {
  setCollectionEnabled(isEnabled: boolean): Promise<unknown>;
  deleteUnsentReports(): Promise<void>;
  recordError(error: Error): void;
}

/** Keeps the error's type and stack frames. Its message and properties can quote a record. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error('A value that is not an Error was thrown.');
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}

/** A fatal JavaScript error becomes a native crash, whose report includes the error's message. */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handleError(__DEV__ ? error : redactError(error), isFatal),
  );
}

export function createCrashReporter(
  pendingClient: Promise<CrashlyticsClient | null>,
): CrashReporter {
  let isReportingEnabled = false;

  function callClient(action: (client: CrashlyticsClient) => unknown): void {
    // A failure to report must not cause another error.
    pendingClient.then((client) => client && action(client)).catch(() => {});
  }

  // Runs after Crashlytics has installed its own handler, so that it receives redacted errors.
  callClient(redactUncaughtErrors);

  return {
    setEnabled(isEnabled) {
      isReportingEnabled = isEnabled;
      callClient(async (client) => {
        await client.setCollectionEnabled(isEnabled);
        if (!isEnabled) {
          // Crashlytics stores reports while disabled, and would send them once enabled.
          await client.deleteUnsentReports();
        }
      });
    },

    recordError(error) {
      if (isReportingEnabled) {
        callClient((client) => client.recordError(redactError(error)));
      }
    },
  };
}
