import { ApiError } from '@api/ApiError';
import type { RecordChange, RecordSource, RecordsGetter } from '@domain/records';
import type { AppServices, Unsubscribe } from '@services/AppServices';
import {
  mergeAccountState,
  parseAccountState,
  serializeAccountState,
  type Account,
  type AccountState,
} from './accountState';
import type { MutationResult } from './BatchSender';
import { MutationQueue, type QueueChange } from './MutationQueue';
import {
  applyMutation,
  createMutation,
  isEmptyUpdate,
  rejectMutation,
  type QueuedMutation,
  type RejectedMutation,
} from './mutations';
import { Mutex } from './Mutex';
import type { Pull } from './pullChanges';
import { RecordOverlay } from './RecordOverlay';
import { RecordStore, type RecordDelta } from './RecordStore';
import { RecordTable } from './RecordTable';
import { settleQueue } from './settleQueue';
import { ACCOUNT_STATE_KEY, listAccountKeys } from './storageKeys';
import type { PreparedWrite } from './StoredCollection';

type StoreServices = Pick<AppServices, 'storage' | 'clock'> & {
  notifications: Pick<AppServices['notifications'], 'cancelAll'>;
};

const NO_RECORDS: RecordDelta = { isReplacement: true, records: [], tombstones: [] };

/**
 * One user's local data. Each change is one storage transaction, and reaches memory only after it
 * is written. `getRecords` and `getRecord` read the confirmed records with the queue applied.
 */
export class AccountStore implements RecordSource {
  readonly confirmed = new RecordStore();
  readonly queue = new MutationQueue();
  private view = new RecordOverlay(this.confirmed);
  /** Describes an edit from a form that was still open when its record was deleted. */
  private readonly deletedRecords = new RecordTable();
  private state: AccountState | null = null;
  private isLoaded = false;
  private isClosed = false;
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly services: StoreServices) {}

  getRecords: RecordsGetter = (recordType) => this.view.getRecords(recordType);
  getRecord: RecordSource['getRecord'] = (recordType, id) => this.view.getRecord(recordType, id);

  /** Null until the store has loaded and the couple's first pull has completed. */
  getState = (): AccountState | null => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads storage, unless an earlier call has. */
  load(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.assertOpen();
      if (this.isLoaded) {
        return;
      }
      const { storage } = this.services;
      const values = await storage.getMany(await listAccountKeys(storage));
      const state = parseAccountState(values[ACCOUNT_STATE_KEY]);
      this.confirmed.load(values);
      this.queue.load(values);
      this.rebuildView();
      this.state = state;
      this.isLoaded = true;
      this.notifyListeners();
    });
  }

  /** Resolves after the pending writes. Every later load or write rejects. */
  close(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  /** Queues all of `changes` or none. Rejects if the user is no longer in `coupleId`. */
  saveChanges(coupleId: string, changes: readonly RecordChange[]): Promise<void> {
    return this.mutex.runExclusive(() => this.enqueueChanges(coupleId, changes, []));
  }

  retryRejectedMutations(coupleId: string, ids: readonly string[]): Promise<void> {
    return this.mutex.runExclusive(() => {
      const retried = this.queue.getRejected().filter(({ id }) => ids.includes(id));
      const changes = retried.map(({ change }) => change);
      return this.enqueueChanges(coupleId, changes, retried);
    });
  }

  dismissRejectedMutations(ids: readonly string[]): Promise<void> {
    return this.mutex.runExclusive(() =>
      this.write([this.queue.prepareWrite({ rejected: { removedKeys: ids } })]),
    );
  }

  /** Stores the records and cursor of `pull` and dequeues the `results` that preceded it. */
  applyPull(pull: Pull, results: readonly MutationResult[]): Promise<void> {
    const { user, couple, cursor, serverTime } = pull;
    const clockOffsetMs = Date.parse(serverTime) - this.services.clock.getNow().getTime();
    const state = { user, couple, cursor, clockOffsetMs };
    return this.mutex.runExclusive(() => {
      if (this.state && this.state.couple.id !== couple.id) {
        return this.replaceCouple(state, pull);
      }
      for (const { recordType, id } of pull.tombstones) {
        const record = this.getRecord(recordType, id);
        if (record) {
          this.deletedRecords.setRecord(record);
        }
      }
      const queueChange = settleQueue(this.queue.getPending(), results, pull, this.confirmed);
      return this.writeSnapshot(mergeAccountState(this.state, state), pull, queueChange);
    });
  }

  /** Stores a user or couple that the server returned. A user in another couple erases the data. */
  updateAccount(getUpdate: (account: Account) => Partial<Account>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.state) {
        return;
      }
      const state = mergeAccountState(this.state, { ...this.state, ...getUpdate(this.state) });
      if (state.user.coupleId !== this.state.couple.id) {
        await this.replaceCouple(null, NO_RECORDS);
      } else if (state.couple.id === this.state.couple.id) {
        await this.write([this.prepareState(state)]);
      }
    });
  }

  private async enqueueChanges(
    coupleId: string,
    changes: readonly RecordChange[],
    retried: readonly RejectedMutation[],
  ): Promise<void> {
    if (this.state?.couple.id !== coupleId) {
      throw new ApiError('couple_changed', `The user is no longer in couple ${coupleId}.`);
    }
    const now = this.services.clock.getNow().getTime() + this.state.clockOffsetMs;
    const draft = new RecordOverlay(this.view);
    const pending: QueuedMutation[] = [];
    const rejected: RejectedMutation[] = [];

    for (const change of changes) {
      const mutation = createMutation(change, draft, { userId: this.state.user.id, now });
      if (change.operation === 'update' && !mutation.baseRecord) {
        const baseRecord =
          retried.find((entry) => entry.change === change)?.record ??
          this.confirmed.getRecord(change.recordType, change.id) ??
          this.deletedRecords.getRecord(change.recordType, change.id) ??
          null;
        rejected.push(
          rejectMutation({ ...mutation, baseRecord }, 'record_deleted', mutation.updatedAt),
        );
      } else if (!isEmptyUpdate(mutation)) {
        applyMutation(draft, mutation);
        pending.push(mutation);
      }
    }

    const queueWrite = this.queue.prepareWrite({
      pending: { items: pending },
      rejected: { items: rejected, removedKeys: retried.map(({ id }) => id) },
    });
    await this.write([queueWrite], () =>
      pending.forEach((mutation) => applyMutation(this.view, mutation)),
    );
  }

  private async replaceCouple(state: AccountState | null, delta: RecordDelta): Promise<void> {
    await this.services.notifications.cancelAll();
    this.deletedRecords.clear();
    await this.writeSnapshot(state, delta, {
      pending: { isReplacement: true },
      rejected: { isReplacement: true },
    });
  }

  private writeSnapshot(
    state: AccountState | null,
    delta: RecordDelta,
    queueChange: QueueChange,
  ): Promise<void> {
    const writes = [
      this.prepareState(state),
      this.confirmed.prepareWrite(delta),
      this.queue.prepareWrite(queueChange),
    ];
    return this.write(writes, () => this.rebuildView());
  }

  private prepareState(state: AccountState | null): PreparedWrite {
    return {
      entries: state === this.state ? {} : { [ACCOUNT_STATE_KEY]: serializeAccountState(state) },
      commit: () => {
        this.state = state;
      },
    };
  }

  private async write(writes: PreparedWrite[], updateView?: () => void): Promise<void> {
    this.assertOpen();
    const entries = writes.flatMap((write) => Object.entries(write.entries));
    if (entries.length === 0) {
      return;
    }
    await this.services.storage.setMany(Object.fromEntries(entries));
    writes.forEach((write) => write.commit());
    updateView?.();
    this.notifyListeners();
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new Error('The account store is closed.');
    }
  }

  private rebuildView(): void {
    const view = new RecordOverlay(this.confirmed);
    this.queue.getPending().forEach((mutation) => applyMutation(view, mutation));
    view.reuseEqualValues(this.view);
    this.view = view;
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
