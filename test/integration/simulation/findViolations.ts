import isEqual from 'fast-deep-equal';
import { isActiveCycle } from '@domain/recordEffects';
import { getFieldValue, getRecordKey, type SyncRecord } from '@domain/records';
import type { QueuedMutation } from '@sync/mutations';
import { listRecords, TEXT_FIELDS } from './buildChange';
import type { History, ScenarioResult } from './runScenario';

/** Describes each invariant that the finished scenario breaks. */
export function findViolations(result: ScenarioResult): string[] {
  return [
    ...findDivergentPhones(result),
    ...(result.serverRecords.filter(isActiveCycle).length > 1 ? ['Two cycles are active.'] : []),
    ...findUnaccountedMutations(result),
    ...listRecordHistories(result.history).flatMap((writes) => findLostValues(writes, result)),
  ];
}

function findDivergentPhones({ phones, serverRecords }: ScenarioResult): string[] {
  return phones.flatMap(({ store }, index) =>
    store.queue.getPending().length === 0 && isEqual(listRecords(store), serverRecords)
      ? []
      : [`Phone ${index} differs from the server.`],
  );
}

/** A mutation is applied or listed. Both would be a false conflict, and neither a silent loss. */
function findUnaccountedMutations({ phones, history }: ScenarioResult): string[] {
  const rejected = phones.flatMap(({ store }) => store.queue.getRejected());
  return history.savedMutations.flatMap(({ id, change }) => {
    const isApplied = history.appliedMutationIds.has(id);
    const isListed = rejected.some((mutation) => mutation.id === id);
    const description = JSON.stringify({ isApplied, isListed, change });
    return isApplied === isListed ? [`A mutation is unaccounted for: ${description}`] : [];
  });
}

interface Write {
  record: SyncRecord;
  mutation: QueuedMutation | undefined;
}

/** Returns each record's writes in the server's order. */
function listRecordHistories({ writes, savedMutations }: History): Write[][] {
  const recordKeys = new Set(writes.map(({ record }) => getRecordKey(record)));
  return [...recordKeys].map((key) =>
    writes
      .filter(({ record }) => getRecordKey(record) === key)
      .sort((left, right) => left.record.revision - right.record.revision)
      .map(({ record, mutationId }) => ({
        record,
        mutation: savedMutations.find(({ id }) => id === mutationId),
      })),
  );
}

/** An applied value stays until an edit of its field, or a deletion, that is later or saw it. */
function findLostValues(writes: Write[], result: ScenarioResult): string[] {
  return writes.flatMap(({ record, mutation }, index) => {
    const key = getRecordKey(record);
    const nextWrite = writes[index + 1];
    const finalRecord = result.serverRecords.find((each) => getRecordKey(each) === key);
    if (!nextWrite && !finalRecord) {
      return hasLaterDeletion(record, result.history) ? [] : [`${key} vanished.`];
    }
    return (TEXT_FIELDS[record.recordType] ?? []).flatMap((field) => {
      const value = getFieldValue(record, field);
      const ownValue = getEditedValue(mutation, field);
      const isApplied = mutation !== undefined && (ownValue === undefined || ownValue === value);
      const nextValue = getFieldValue(nextWrite?.record ?? finalRecord ?? {}, field);
      const isKept = nextValue === value || canOverwrite(nextWrite?.mutation, record, field);
      return isApplied && isKept ? [] : [`${key}.${field} lost ${JSON.stringify(value)}.`];
    });
  });
}

function canOverwrite(
  mutation: QueuedMutation | undefined,
  record: SyncRecord,
  field: string,
): boolean {
  if (!mutation || getEditedValue(mutation, field) === undefined) {
    return false;
  }
  const hasSeenValue =
    getFieldValue(mutation.baseRecord ?? {}, field) === getFieldValue(record, field);
  return hasSeenValue || mutation.updatedAt >= record.updatedAt;
}

function hasLaterDeletion(record: SyncRecord, history: History): boolean {
  const planCycleId = record.recordType === 'doseLog' ? 'cycle-1' : undefined;
  const parentIds = ['cycleId', 'planId'].map((field) => getFieldValue(record, field));
  return history.savedMutations.some(
    ({ id, change, updatedAt }) =>
      change.operation === 'delete' &&
      history.appliedMutationIds.has(id) &&
      [record.id, planCycleId, ...parentIds].includes(change.id) &&
      updatedAt >= record.updatedAt,
  );
}

function getEditedValue(mutation: QueuedMutation | undefined, field: string): unknown {
  const change = mutation?.change;
  return change && change.operation !== 'delete' ? getFieldValue(change.fields, field) : undefined;
}
