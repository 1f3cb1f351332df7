import isEqual from 'fast-deep-equal';
import { nanoid } from 'nanoid';
import type { ApiErrorCode } from '@api/ApiError';
import { listDescendants } from '@domain/listDescendants';
import {
  deleteRecord,
  findMissingParent,
  upsertRecord,
  type WritableRecords,
} from '@domain/recordEffects';
import {
  getFieldValue,
  type RecordChange,
  type RecordSource,
  type SyncRecord,
} from '@domain/records';

export interface QueuedMutation {
  /** The server applies each id once, which makes a replay safe. */
  id: string;
  change: RecordChange;
  /** The record as the user saw it before the change. Conflict detection compares with it. */
  baseRecord: SyncRecord | null;
  updatedAt: string;
  updatedBy: string;
}

export interface RejectedMutation {
  id: string;
  change: RecordChange;
  /** The record as the user last saw it, with the change applied. */
  record: SyncRecord | null;
  code: ApiErrorCode;
  rejectedAt: string;
}

/** The server refuses an `updatedAt` that is further ahead of its own clock. */
const MAX_CLOCK_LEAD_MS = 60_000;

export function createMutation(
  change: RecordChange,
  source: RecordSource,
  author: { userId: string; now: number },
): QueuedMutation {
  const baseRecord = source.getRecord(change.recordType, change.id) ?? null;
  const descendants =
    change.operation === 'delete' ? listDescendants(change, source.getRecords) : [];
  const overwrittenRecords = baseRecord ? [baseRecord, ...descendants] : [];
  return {
    id: nanoid(),
    change: baseRecord ? omitUnchangedFields(change, baseRecord) : change,
    baseRecord,
    updatedAt: overwrittenRecords.reduce(
      (updatedAt, record) => advancePast(updatedAt, record.updatedAt),
      new Date(author.now).toISOString(),
    ),
    updatedBy: author.userId,
  };
}

export function isEmptyUpdate({ change }: QueuedMutation): boolean {
  return change.operation === 'update' && Object.keys(change.fields).length === 0;
}

/** Returns `record` with the mutation's fields, or null for an update that has no `record`. */
export function mergeMutation(
  record: SyncRecord | null,
  { change, updatedAt, updatedBy }: QueuedMutation,
): SyncRecord | null {
  if (change.operation === 'delete' || (change.operation === 'update' && !record)) {
    return record;
  }
  const { recordType, id, fields } = change;
  // TypeScript cannot correlate `fields` with `recordType` across the union.
  return { revision: 0, ...record, ...fields, recordType, id, updatedAt, updatedBy } as SyncRecord;
}

/** Applies the mutation with the server's effects. One that the server would refuse has none. */
export function applyMutation(target: WritableRecords, mutation: QueuedMutation): void {
  const { change } = mutation;
  if (change.operation === 'delete') {
    deleteRecord(target, change);
    return;
  }
  const record = mergeMutation(target.getRecord(change.recordType, change.id) ?? null, mutation);
  if (record && !findMissingParent(target, record)) {
    upsertRecord(target, record);
  }
}

export function rejectMutation(
  mutation: QueuedMutation,
  code: ApiErrorCode,
  rejectedAt: string,
): RejectedMutation {
  const { id, change, baseRecord } = mutation;
  return { id, change, record: mergeMutation(baseRecord, mutation), code, rejectedAt };
}

/** Returns the mutations that are too far ahead of `serverTime`, reset to it in queue order. */
export function resetFutureMutations(
  mutations: readonly QueuedMutation[],
  serverTime: string,
): QueuedMutation[] {
  const serverNow = Date.parse(serverTime);
  return mutations
    .filter(({ updatedAt }) => Date.parse(updatedAt) > serverNow + MAX_CLOCK_LEAD_MS)
    .map((mutation, index) => ({
      ...mutation,
      updatedAt: new Date(serverNow + index).toISOString(),
    }));
}

/** Returns `instant`, or 1 ms after `previousInstant` if that is later. */
export function advancePast(instant: string, previousInstant: string): string {
  return new Date(Math.max(Date.parse(instant), Date.parse(previousInstant) + 1)).toISOString();
}

function omitUnchangedFields(change: RecordChange, record: SyncRecord): RecordChange {
  if (change.operation !== 'update') {
    return change;
  }
  const changedFields = Object.entries(change.fields).filter(
    ([field, value]) => value !== undefined && !isEqual(value, getFieldValue(record, field)),
  );
  return { ...change, fields: Object.fromEntries(changedFields) };
}
