import { createContext } from 'react';
import { useStore } from 'zustand';
import type { SessionState, SessionStore } from '@store/sessionStore';
import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<SessionStore | null>(null);
SessionContext.displayName = 'SessionContext';

export function useSessionState<Slice>(selectSlice: (state: SessionState) => Slice): Slice {
  return useStore(useRequiredContext(SessionContext), selectSlice);
}
