import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@i18n/languages';
import type { KeyValueStorage } from '@services/AppServices';

/** Settings of this phone, which outlive a sign-out. */
export interface Preferences {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
  isCrashReportingEnabled: boolean;
}

export type PreferencesStore = StoreApi<Preferences>;

const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  appearance: 'system',
  isCrashReportingEnabled: false,
};

export async function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  const store = createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await storage.getMany([key]))[key] ?? null,
        setItem: (key, value) => storage.setMany({ [key]: value }),
        removeItem: (key) => storage.removeMany([key]),
      })),
    }),
  );
  await store.persist.rehydrate();
  return store;
}
