import {
  RECORD_TYPES,
  type RecordChange,
  type RecordSource,
  type SyncRecord,
} from '@domain/records';
import {
  buildCost,
  buildCycle,
  buildDoseLog,
  buildMedicationPlan,
  buildVisit,
  toCreateChange,
} from '../../factories';
import type { Edit } from './steps';

/** Every edit writes a text of its own to these, so a value identifies its edit. */
export const TEXT_FIELDS: Partial<Record<SyncRecord['recordType'], string[]>> = {
  cycle: ['label'],
  visit: ['clinic', 'note'],
  cost: ['payee', 'note'],
  medicationPlan: ['name'],
  doseLog: ['dose'],
};

export const INITIAL_RECORDS = [
  buildCycle({ id: 'cycle-1' }),
  buildVisit({ id: 'visit-1' }),
  buildCost({ id: 'cost-1', cycleId: 'cycle-1', visitId: 'visit-1' }),
  buildMedicationPlan({ id: 'plan-1' }),
];

/** Sorted, so that a seed picks the same records on every run. */
export function listRecords(source: RecordSource): SyncRecord[] {
  return RECORD_TYPES.flatMap<SyncRecord>((recordType) => source.getRecords(recordType)).sort(
    (left, right) => left.id.localeCompare(right.id),
  );
}

/** Returns undefined when `source` has no record that `edit` applies to. `text` is unique. */
export function buildChange(
  { kind, choice }: Edit,
  source: RecordSource,
  text: string,
): RecordChange | undefined {
  const pick = <Item>(items: readonly Item[]): Item | undefined => items[choice % items.length];
  const records = listRecords(source);
  const record = pick(records);
  const cycleId = pick(records.filter(({ recordType }) => recordType === 'cycle'))?.id;

  function updateCycle(status: 'active' | 'closed'): RecordChange | undefined {
    const fields = { status, outcome: status === 'closed' ? ('cancelled' as const) : null };
    return cycleId ? { operation: 'update', recordType: 'cycle', id: cycleId, fields } : undefined;
  }

  switch (kind) {
    case 'createCycle':
      return toCreateChange(buildCycle({ id: text }));
    case 'createChild': {
      const visitId = source.getRecord('visit', 'visit-1')?.id ?? null;
      return toCreateChange(
        cycleId && choice % 2 === 0
          ? buildVisit({ id: text, cycleId })
          : buildCost({ id: text, cycleId: cycleId ?? null, visitId }),
      );
    }
    case 'editText': {
      const fields = (record && TEXT_FIELDS[record.recordType]) ?? [];
      const field = fields[Math.floor(choice / records.length) % fields.length] ?? '';
      return (
        record && {
          operation: 'update',
          recordType: record.recordType,
          id: record.id,
          fields: { [field]: text },
        }
      );
    }
    case 'activateCycle':
      return updateCycle('active');
    case 'closeCycle':
      return updateCycle('closed');
    case 'logDose':
      return toCreateChange(buildDoseLog({ dose: text }));
    case 'deleteRecord':
      return record && { operation: 'delete', recordType: record.recordType, id: record.id };
  }
}
