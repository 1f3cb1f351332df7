import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import {
  loadPreferencesStore,
  type Preferences,
  type PreferencesStore,
} from '@store/preferencesStore';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const PreferencesContext = createContext<PreferencesStore | null>(null);
PreferencesContext.displayName = 'PreferencesContext';

/** Renders `children` once the preferences are loaded, so the first frame has the right theme. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { storage, crashReporter } = useServices();
  const [store, setStore] = useState<PreferencesStore | null>(null);

  useEffect(() => {
    void loadPreferencesStore(storage).then(setStore);
  }, [storage]);

  useEffect(() => {
    if (store) {
      crashReporter.setEnabled(store.getState().isCrashReportingEnabled);
      return store.subscribe((state) => crashReporter.setEnabled(state.isCrashReportingEnabled));
    }
  }, [crashReporter, store]);

  return store && <PreferencesContext value={store}>{children}</PreferencesContext>;
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useRequiredContext(PreferencesContext), (preferences) => preferences[key]);
}

export function useUpdatePreferences(): (preferences: Partial<Preferences>) => void {
  return useRequiredContext(PreferencesContext).setState;
}
