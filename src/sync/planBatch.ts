import isEqual from 'fast-deep-equal';
import type { BatchMutation } from '@api/types';
import { isActiveCycle, isReferenceTarget } from '@domain/recordEffects';
import { getFieldValue, getRecordKey, type RecordSource, type SyncRecord } from '@domain/records';
import { advancePast, mergeMutation, type QueuedMutation } from './mutations';

export interface PlannedMutation {
  mutation: QueuedMutation;
  request: BatchMutation;
  /** Whether the server may change other records too. */
  hasSideEffects: boolean;
}

const MAX_BATCH_SIZE = 500;
/** In UTF-16 code units of JSON, each at most 3 bytes of the server's 1 MB request limit. */
const MAX_BATCH_LENGTH = 300_000;

/**
 * Builds the requests for the head of the queue from the freshly pulled records. No mutation in a
 * batch changes a record that another one is built on, so each can fail or be repeated alone.
 */
export function planBatch(
  mutations: readonly QueuedMutation[],
  confirmed: RecordSource,
): PlannedMutation[] {
  const batch: PlannedMutation[] = [];
  const recordKeys = new Set<string>();
  let batchLength = 0;

  for (const mutation of mutations.slice(0, MAX_BATCH_SIZE)) {
    const planned = planMutation(mutation, confirmed);
    const recordKey = getRecordKey(mutation.change);
    batchLength += JSON.stringify(planned.request).length;
    const needsNewBatch =
      planned.hasSideEffects ||
      batch[0]?.hasSideEffects ||
      recordKeys.has(recordKey) ||
      batchLength > MAX_BATCH_LENGTH;
    if (batch.length > 0 && needsNewBatch) {
      break;
    }
    batch.push(planned);
    recordKeys.add(recordKey);
  }
  return batch;
}

function planMutation(mutation: QueuedMutation, confirmed: RecordSource): PlannedMutation {
  const { operation, recordType, id } = mutation.change;
  const target = { mutationId: mutation.id, recordType, id };
  if (operation === 'delete') {
    return {
      mutation,
      request: { ...target, operation, updatedAt: mutation.updatedAt },
      hasSideEffects: isReferenceTarget(recordType),
    };
  }

  // Without a pulled record, the server decides: it refuses a deleted id, and otherwise creates
  // the record, which a restore from a backup has lost.
  const currentRecord = confirmed.getRecord(recordType, id);
  const record = mergeMutation(currentRecord ?? mutation.baseRecord, mutation);
  if (!record) {
    throw new Error(`The queued update ${mutation.id} has no baseRecord.`);
  }
  // A conflict keeps its own `updatedAt`, so the later write wins. Anything else must land.
  const updatedAt =
    currentRecord && !hasConflict(mutation, currentRecord)
      ? advancePast(mutation.updatedAt, currentRecord.updatedAt)
      : mutation.updatedAt;
  return {
    mutation,
    request: {
      ...target,
      operation: 'upsert',
      baseRevision: currentRecord?.revision ?? 0,
      record: { ...record, updatedAt },
    },
    hasSideEffects: isActiveCycle(record) && !(currentRecord && isActiveCycle(currentRecord)),
  };
}

/** Whether another write gave one of the mutation's fields a value that the user has not seen. */
function hasConflict({ change, baseRecord }: QueuedMutation, currentRecord: SyncRecord): boolean {
  const fields = change.operation === 'delete' ? {} : change.fields;
  return Object.entries(fields).some(([field, value]) => {
    const currentValue = getFieldValue(currentRecord, field);
    const isUnchanged = baseRecord && isEqual(currentValue, getFieldValue(baseRecord, field));
    return !isUnchanged && !isEqual(currentValue, value);
  });
}
