import type { ApiClient } from '@api/client';
import type { Account } from './accountState';
import type { AccountStore } from './AccountStore';
import { BatchSender, type MutationResult } from './BatchSender';
import { Mutex } from './Mutex';
import { pullChanges } from './pullChanges';

/**
 * Pulls, then sends a batch and pulls again until the queue is empty, one request at a time.
 * Confirmed records come only from pulls, so they always equal one snapshot of the server.
 */
export class SyncEngine {
  private readonly mutex = new Mutex();
  private readonly sender: BatchSender;
  private nextSync: Promise<void> | null = null;
  /** The results of the last batch, until the pull that holds its effects is stored with them. */
  private unsettledResults: MutationResult[] = [];

  constructor(
    private readonly store: AccountStore,
    private readonly apiClient: ApiClient,
  ) {
    this.sender = new BatchSender(apiClient);
  }

  /** Resolves after a sync that starts after this call. Callers that wait together share it. */
  sync(): Promise<void> {
    this.nextSync ??= this.mutex.runExclusive(() => {
      this.nextSync = null;
      return this.drainQueue();
    });
    return this.nextSync;
  }

  /** Waits for the running sync, whose response may be older than the update. */
  updateAccount(getUpdate: (account: Account) => Partial<Account>): Promise<void> {
    return this.mutex.runExclusive(() => this.store.updateAccount(getUpdate));
  }

  private async drainQueue(): Promise<void> {
    const { store, sender } = this;
    await store.load();
    let coupleId = await this.pull();
    while (store.queue.getPending().length > 0) {
      const pending = store.queue.getPending();
      this.unsettledResults = await sender.sendNextBatch(coupleId, pending, store.confirmed);
      coupleId = await this.pull();
    }
  }

  /** Returns the id of the user's couple. */
  private async pull(): Promise<string> {
    const state = this.store.getState();
    const pull = await pullChanges(this.apiClient, state?.cursor ?? null);
    await this.store.applyPull(pull, state ? this.unsettledResults : []);
    this.unsettledResults = [];
    return pull.couple.id;
  }
}
