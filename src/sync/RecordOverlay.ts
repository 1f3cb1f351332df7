import isEqual from 'fast-deep-equal';
import type { WritableRecords } from '@domain/recordEffects';
import type {
  RecordIdentity,
  RecordOf,
  RecordSource,
  RecordType,
  SyncRecord,
} from '@domain/records';

/** Null marks a removed record. */
type Overrides = Map<string, SyncRecord | null>;

/** Changes on top of `base`, which stays untouched. Replace the overlay when `base` changes. */
export class RecordOverlay implements WritableRecords {
  private readonly overridesByType = new Map<RecordType, Overrides>();
  private readonly arrayByType = new Map<RecordType, readonly SyncRecord[]>();

  constructor(private readonly base: RecordSource) {}

  // `setRecord` files each record under its own `recordType`, which justifies both assertions.
  getRecord = <Type extends RecordType>(
    recordType: Type,
    id: string,
  ): RecordOf<Type> | undefined => {
    const override = this.overridesByType.get(recordType)?.get(id);
    return override === undefined
      ? this.base.getRecord(recordType, id)
      : ((override ?? undefined) as RecordOf<Type> | undefined);
  };

  getRecords = <Type extends RecordType>(recordType: Type): readonly RecordOf<Type>[] => {
    const records = this.arrayByType.get(recordType) ?? this.mergeRecords(recordType);
    this.arrayByType.set(recordType, records);
    return records as readonly RecordOf<Type>[];
  };

  setRecord(record: SyncRecord): void {
    this.setOverride(record, record);
  }

  removeRecord(identity: RecordIdentity): void {
    this.setOverride(identity, null);
  }

  /** Takes over the records and arrays of `previous` that are equal, to keep their identity. */
  reuseEqualValues(previous: RecordOverlay): void {
    for (const [recordType, overrides] of this.overridesByType) {
      for (const [id, record] of overrides) {
        const previousRecord = previous.overridesByType.get(recordType)?.get(id);
        if (previousRecord && isEqual(previousRecord, record)) {
          this.setRecord(previousRecord);
        }
      }
    }
    for (const [recordType, previousRecords] of previous.arrayByType) {
      if (hasSameElements(previousRecords, this.getRecords(recordType))) {
        this.arrayByType.set(recordType, previousRecords);
      }
    }
  }

  private setOverride({ recordType, id }: RecordIdentity, record: SyncRecord | null): void {
    const overrides = this.overridesByType.get(recordType) ?? new Map<string, SyncRecord | null>();
    this.overridesByType.set(recordType, overrides.set(id, record));
    this.arrayByType.delete(recordType);
  }

  private mergeRecords(recordType: RecordType): readonly SyncRecord[] {
    const baseRecords = this.base.getRecords(recordType);
    const overrides = this.overridesByType.get(recordType);
    if (!overrides) {
      return baseRecords;
    }
    const existingRecords = baseRecords.map((record) =>
      overrides.has(record.id) ? overrides.get(record.id) : record,
    );
    const newRecords = [...overrides.values()].filter(
      (record) => record && !this.base.getRecord(recordType, record.id),
    );
    return existingRecords
      .concat(newRecords)
      .filter((record) => record !== null && record !== undefined);
  }
}

function hasSameElements(left: readonly unknown[], right: readonly unknown[]): boolean {
  return (
    left === right ||
    (left.length === right.length && left.every((element, index) => element === right[index]))
  );
}
