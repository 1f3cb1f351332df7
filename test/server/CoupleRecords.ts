import type { BatchMutation, SyncPage, Tombstone } from '@api/types';
import { listDescendants } from '@domain/listDescendants';
import { deleteRecord, findMissingParent, upsertRecord } from '@domain/recordEffects';
import { getRecordKey, RECORD_TYPES, type RecordIdentity, type SyncRecord } from '@domain/records';
import { RecordTable } from '@sync/RecordTable';
import { HttpError } from './HttpError';

const PAGE_SIZE = 1_000;
const MAX_CLOCK_LEAD_MS = 60_000;

/** One couple's records under the sync protocol. It validates no field but `updatedAt`. */
export class CoupleRecords extends RecordTable {
  private revision = 0;
  private readonly tombstones = new Map<string, Tombstone>();
  private readonly appliedMutationIds = new Set<string>();

  override setRecord(record: SyncRecord): void {
    this.revision += 1;
    super.setRecord({ ...record, revision: this.revision });
  }

  override removeRecord({ recordType, id }: RecordIdentity): void {
    this.revision += 1;
    const tombstone = { recordType, id, revision: this.revision };
    this.tombstones.set(getRecordKey(tombstone), tombstone);
    super.removeRecord(tombstone);
  }

  listAll(): SyncRecord[] {
    return RECORD_TYPES.flatMap<SyncRecord>((recordType) => this.getRecords(recordType));
  }

  readPage(since: number): Pick<SyncPage, 'records' | 'tombstones' | 'hasMore'> & {
    revision: number;
  } {
    const changes = [...this.listAll(), ...this.tombstones.values()]
      .filter(({ revision }) => revision > since)
      .sort((left, right) => left.revision - right.revision);
    const page = changes.slice(0, PAGE_SIZE);
    return {
      records: page.filter((change): change is SyncRecord => 'updatedAt' in change),
      tombstones: page.filter((change) => !('updatedAt' in change)),
      hasMore: changes.length > PAGE_SIZE,
      revision: page.at(-1)?.revision ?? since,
    };
  }

  applyMutation(mutation: BatchMutation, userId: string, now: Date): SyncRecord | null {
    const { recordType, id, mutationId } = mutation;
    if (mutationId && this.appliedMutationIds.has(mutationId)) {
      return null;
    }
    const fields = mutation.operation === 'upsert' ? mutation.record : mutation;
    const updatedAt = String(fields.updatedAt);
    if (Date.parse(updatedAt) > now.getTime() + MAX_CLOCK_LEAD_MS) {
      throw new HttpError('validation_failed', { fields: { updatedAt: 'is in the future' } });
    }

    const write = { recordType, id, updatedAt, updatedBy: userId };
    if (mutation.operation === 'upsert') {
      this.applyUpsert({ ...fields, ...write } as SyncRecord, mutation.baseRevision ?? null);
    } else {
      this.applyDeletion(write);
    }
    if (mutationId) {
      this.appliedMutationIds.add(mutationId);
    }
    return this.getRecord(recordType, id) ?? null;
  }

  private applyUpsert(record: SyncRecord, baseRevision: number | null): void {
    const missingParent = findMissingParent(this, record);
    if ([record, missingParent].some((key) => key && this.tombstones.has(getRecordKey(key)))) {
      throw new HttpError('record_deleted');
    }
    if (missingParent) {
      throw new HttpError('parent_not_found');
    }
    const currentRecord = this.getRecord(record.recordType, record.id);
    const hasOtherRevision =
      baseRevision !== null && baseRevision !== (currentRecord?.revision ?? 0);
    if (hasOtherRevision || (currentRecord && isStale(record, currentRecord))) {
      throw new HttpError('stale_write', { currentRecord });
    }
    upsertRecord(this, record);
  }

  private applyDeletion(write: RecordIdentity & WriteStamp): void {
    const currentRecord = this.getRecord(write.recordType, write.id);
    if (this.tombstones.has(getRecordKey(write))) {
      return;
    }
    const records = currentRecord ? [currentRecord, ...listDescendants(write, this.getRecords)] : [];
    if (records.some((record) => isStale(write, record))) {
      throw new HttpError('stale_write', { currentRecord });
    }
    deleteRecord(this, write);
  }
}

type WriteStamp = Pick<SyncRecord, 'updatedAt' | 'updatedBy'>;

function isStale(write: WriteStamp, record: WriteStamp): boolean {
  return write.updatedAt === record.updatedAt
    ? write.updatedBy !== record.updatedBy
    : write.updatedAt < record.updatedAt;
}
