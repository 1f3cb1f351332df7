import isEqual from 'fast-deep-equal';
import { getRecordKey, type RecordIdentity } from '@domain/records';
import type { QueuedMutation, RejectedMutation } from './mutations';
import { QUEUE_GROUPS, REJECTED_GROUPS } from './storageKeys';
import {
  StoredCollection,
  type CollectionChange,
  type PreparedWrite,
  type StoredValues,
} from './StoredCollection';

export interface QueueChange {
  pending?: CollectionChange<QueuedMutation>;
  rejected?: CollectionChange<RejectedMutation>;
}

/** The unsent mutations in the order of saving, and those that the server refused. */
export class MutationQueue {
  private readonly pendingCollection = new StoredCollection<QueuedMutation>({
    ...QUEUE_GROUPS,
    getItemKey: ({ id }) => id,
  });
  private readonly rejectedCollection = new StoredCollection<RejectedMutation>({
    ...REJECTED_GROUPS,
    getItemKey: ({ id }) => id,
  });
  private pending: readonly QueuedMutation[] = [];
  private rejected: readonly RejectedMutation[] = [];
  private unsentRecordKeys = new Set<string>();

  load(values: StoredValues): void {
    this.pendingCollection.load(values);
    this.rejectedCollection.load(values);
    this.readCollections();
  }

  getPending(): readonly QueuedMutation[] {
    return this.pending;
  }

  /** The array keeps its identity until the list changes. */
  getRejected(): readonly RejectedMutation[] {
    return this.rejected;
  }

  isUnsent(identity: RecordIdentity): boolean {
    return this.unsentRecordKeys.has(getRecordKey(identity));
  }

  prepareWrite({ pending = {}, rejected = {} }: QueueChange): PreparedWrite {
    const pendingWrite = this.pendingCollection.prepareWrite(pending);
    const rejectedWrite = this.rejectedCollection.prepareWrite(rejected);
    return {
      entries: { ...pendingWrite.entries, ...rejectedWrite.entries },
      commit: () => {
        pendingWrite.commit();
        rejectedWrite.commit();
        this.readCollections();
      },
    };
  }

  private readCollections(): void {
    this.pending = this.pendingCollection.getItems();
    this.unsentRecordKeys = new Set(this.pending.map(({ change }) => getRecordKey(change)));
    const rejected = this.rejectedCollection.getItems();
    if (!isEqual(rejected, this.rejected)) {
      this.rejected = rejected;
    }
  }
}
