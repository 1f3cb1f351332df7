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

/** Whether the stored log already has the mutation's state and dose, so that nothing is lost. */
function isRedundantLog({ change }: QueuedMutation, confirmed: RecordSource): boolean {
  if (change.operation !== 'create' || change.recordType !== 'doseLog') {
    return false;
  }
  const storedLog = confirmed.getRecord('doseLog', change.id);
  return change.fields.state === storedLog?.state && change.fields.dose === storedLog.dose;
}
