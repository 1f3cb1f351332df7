import { createNetwork } from '@api/createNetwork';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { trigger as triggerHaptic } from 'react-native-haptic-feedback';
import { getLocales, getTimeZone } from 'react-native-localize';
import type { AppServices, DeviceLocale } from '../AppServices';
import { createServerBilling } from '../createServerBilling';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createConnectivity } from './createConnectivity';
import { createCrashReporter } from './createCrashReporter';
import { createNotifications } from './createNotifications';
import { createSharing } from './createSharing';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keychainTokenStorage } from './keychainTokenStorage';
import { loadCrashlytics } from './loadCrashlytics';

/** Call once, at the top level of the entry point: notifee needs its handlers before any render. */
export function createNativeServices(apiUrl: string): AppServices {
  const storage = createAsyncStorage('tomoni');
  const network = createNetwork(apiUrl);
  const locale: DeviceLocale = {
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    getTimeZone,
  };

  return {
    billing: createServerBilling(network, keychainTokenStorage),
    clipboard: { setText: (text) => Clipboard.setString(text) },
    clock: { getNow: () => new Date() },
    connectivity: createConnectivity(),
    crashReporter: createCrashReporter(loadCrashlytics()),
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    deviceInfo: { getAppVersion: getVersion },
    haptics: {
      triggerSuccess: () => triggerHaptic('notificationSuccess'),
      triggerSelection: () => triggerHaptic('selection'),
    },
    locale,
    network,
    notifications: createNotifications(storage, locale),
    sharing: createSharing(),
    storage,
    tokenStorage: keychainTokenStorage,
  };
}
