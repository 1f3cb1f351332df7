import { getRecordKey, type RecordSource } from '@domain/records';
import type { MutationResult } from './BatchSender';
import type { QueueChange } from './MutationQueue';
import { rejectMutation, resetFutureMutations, type QueuedMutation } from './mutations';
import type { Pull } from './pullChanges';

/** Returns the queue's change for the `results` of a batch and the `pull` that followed it. */
export function settleQueue(
  pending: readonly QueuedMutation[],
  results: readonly MutationResult[],
  pull: Pull,
  confirmed: RecordSource,
): QueueChange {
  const pulledRevisions = new Map(
    pull.records.map((record) => [getRecordKey(record), record.revision]),
  );
  // The record changed between the pull and the request, so the next batch merges it again.
  const needsMerge = ({ request, errorCode }: MutationResult): boolean =>
    errorCode === 'stale_write' &&
    request.operation === 'upsert' &&
    (pulledRevisions.get(getRecordKey(request)) ?? request.baseRevision) !== request.baseRevision;

  const finalResults = results.filter((result) => !needsMerge(result));
  const settledIds = new Set(finalResults.map(({ mutation }) => mutation.id));
  return {
    pending: {
      removedKeys: [...settledIds],
      items: resetFutureMutations(
        pending.filter(({ id }) => !settledIds.has(id)),
        pull.serverTime,
      ),
    },
    rejected: {
      items: finalResults.flatMap(({ mutation, errorCode }) =>
        errorCode && !(errorCode === 'stale_write' && isRedundantLog(mutation, confirmed))
          ? [rejectMutation(mutation, errorCode, pull.serverTime)]
          : [],
      ),
    },
  };
}

/** Whether the mutation logs a dose with the state that it already has, so that losing it is no loss. */
function isRedundantLog({ change }: QueuedMutation, confirmed: RecordSource): boolean {
  return (
    change.operation === 'create' &&
    change.recordType === 'doseLog' &&
    change.fields.state === confirmed.getRecord('doseLog', change.id)?.state
  );
}
