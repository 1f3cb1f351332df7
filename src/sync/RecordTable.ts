import type { WritableRecords } from '@domain/recordEffects';
import type { RecordIdentity, RecordOf, RecordType, SyncRecord } from '@domain/records';

/** Records by type and id. A type's array keeps its identity until one of its records changes. */
export class RecordTable implements WritableRecords {
  private readonly recordsByType = new Map<RecordType, Map<string, SyncRecord>>();
  private readonly arrayByType = new Map<RecordType, readonly SyncRecord[]>();

  // `setRecord` files each record under its own `recordType`, which justifies both assertions.
  getRecord = <Type extends RecordType>(recordType: Type, id: string): RecordOf<Type> | undefined =>
    this.recordsByType.get(recordType)?.get(id) as RecordOf<Type> | undefined;

  getRecords = <Type extends RecordType>(recordType: Type): readonly RecordOf<Type>[] => {
    const records = this.arrayByType.get(recordType) ?? [
      ...(this.recordsByType.get(recordType)?.values() ?? []),
    ];
    this.arrayByType.set(recordType, records);
    return records as readonly RecordOf<Type>[];
  };

  setRecord(record: SyncRecord): void {
    const records = this.recordsByType.get(record.recordType) ?? new Map<string, SyncRecord>();
    this.recordsByType.set(record.recordType, records.set(record.id, record));
    this.arrayByType.delete(record.recordType);
  }

  removeRecord({ recordType, id }: RecordIdentity): void {
    if (this.recordsByType.get(recordType)?.delete(id)) {
      this.arrayByType.delete(recordType);
    }
  }

  clear(): void {
    this.recordsByType.clear();
    this.arrayByType.clear();
  }
}
