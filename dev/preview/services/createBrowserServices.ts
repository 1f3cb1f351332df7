import { createNetwork } from '@api/createNetwork';
import type { AppServices } from '@services/AppServices';
import { version } from '../../../package.json';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserNotifications } from './browserNotifications';
import { browserSharing } from './browserSharing';
import { browserStorage } from './browserStorage';
import { browserTokenStorage } from './browserTokenStorage';
import { createBrowserBilling } from './createBrowserBilling';

export function createBrowserServices(): AppServices {
  // Vite proxies the API and the socket, so both are on the page's own origin.
  const network = createNetwork(location.origin);
  return {
    billing: createBrowserBilling(network),
    clipboard: { setText: (text) => void navigator.clipboard.writeText(text) },
    clock: { getNow: () => new Date() },
    connectivity: browserConnectivity,
    crashReporter: { setEnabled: () => {}, recordError: (error) => console.error(error) },
    DateTimePicker: BrowserDateTimePicker,
    deviceInfo: { getAppVersion: () => version },
    haptics: { triggerSuccess: () => {}, triggerSelection: () => {} },
    locale: {
      getLanguageTags: () => [...navigator.languages],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    network,
    notifications: browserNotifications,
    sharing: browserSharing,
    storage: browserStorage,
    tokenStorage: browserTokenStorage,
  };
}
