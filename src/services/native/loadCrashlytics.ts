import { TurboModuleRegistry } from 'react-native';
import type { CrashlyticsClient } from './createCrashReporter';

/** Returns null in a build without Firebase's config file, which does not link Crashlytics. */
export async function loadCrashlytics(): Promise<CrashlyticsClient | null> {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return null;
  }
  // The package requires its native module on import, so it loads only after the check.
  const sdk = await import('@react-native-firebase/crashlytics');
  const crashlytics = sdk.getCrashlytics();
  return {
    setCollectionEnabled: (isEnabled) =>
      sdk.setCrashlyticsCollectionEnabled(crashlytics, isEnabled),
    deleteUnsentReports: () => sdk.deleteUnsentReports(crashlytics),
    recordError: (error) => sdk.recordError(crashlytics, error),
  };
}
