import { createContext } from 'react';
import type { ApiClient } from '@api/client';
import type { Couple, User } from '@api/types';
import type { ServerSocket } from '@services/AppServices';
import type { AccountStore } from '@sync/AccountStore';
import type { SyncEngine } from '@sync/SyncEngine';
import type { SyncScheduler } from '@sync/SyncScheduler';
import { useRequiredContext } from './useRequiredContext';

export interface AccountConnection {
  /** Authenticated as the signed-in user. */
  apiClient: ApiClient;
  socket: ServerSocket;
  store: AccountStore;
  engine: SyncEngine;
  scheduler: SyncScheduler;
  /** Constant for a mounted tree: a change of couple remounts it. */
  coupleId: string;
}

export const AccountContext = createContext<AccountConnection | null>(null);
AccountContext.displayName = 'AccountContext';

export const UserContext = createContext<User | null>(null);
UserContext.displayName = 'UserContext';

export const CoupleContext = createContext<Couple | null>(null);
CoupleContext.displayName = 'CoupleContext';

export function useAccountConnection(): AccountConnection {
  return useRequiredContext(AccountContext);
}
