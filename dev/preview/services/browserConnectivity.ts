import type { Connectivity } from '@services/AppServices';

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const reportState = () => listener(navigator.onLine);
    const subscription = new AbortController();
    addEventListener('online', reportState, { signal: subscription.signal });
    addEventListener('offline', reportState, { signal: subscription.signal });
    reportState();
    return () => subscription.abort();
  },
};
