import {
  getRecordKey,
  type RecordIdentity,
  type RecordSource,
  type SyncRecord,
} from '@domain/records';
import { RecordTable } from './RecordTable';
import { RECORD_GROUPS } from './storageKeys';
import { StoredCollection, type PreparedWrite, type StoredValues } from './StoredCollection';

export interface RecordDelta {
  /** True when `records` is the couple's whole data set. */
  isReplacement: boolean;
  records: readonly SyncRecord[];
  tombstones: readonly RecordIdentity[];
}

/**
 * The server's records as of the last pull. Types and fields that this version does not know are
 * stored too, because the cursor moves past them.
 */
export class RecordStore implements RecordSource {
  private readonly table = new RecordTable();
  private readonly collection = new StoredCollection<SyncRecord>({
    ...RECORD_GROUPS,
    getItemKey: getRecordKey,
  });

  getRecord = this.table.getRecord;
  getRecords = this.table.getRecords;

  load(values: StoredValues): void {
    this.collection.load(values);
    this.updateTable({ isReplacement: true, records: this.collection.getItems(), tombstones: [] });
  }

  prepareWrite(delta: RecordDelta): PreparedWrite {
    const write = this.collection.prepareWrite({
      isReplacement: delta.isReplacement,
      items: delta.records,
      removedKeys: delta.tombstones.map(getRecordKey),
    });
    return {
      entries: write.entries,
      commit: () => {
        write.commit();
        this.updateTable(delta);
      },
    };
  }

  private updateTable({ isReplacement, records, tombstones }: RecordDelta): void {
    if (isReplacement) {
      this.table.clear();
    }
    tombstones.forEach((tombstone) => this.table.removeRecord(tombstone));
    records.forEach((record) => this.table.setRecord(record));
  }
}
