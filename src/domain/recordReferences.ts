import { getFieldValue, type RecordFields, type RecordType, type SyncRecord } from './records';

/** A field of `recordType` that holds the id, or a list of ids, of `targetType` records. */
export type RecordReference = {
  [Type in RecordType]: {
    recordType: Type;
    field: keyof RecordFields<Type>;
    targetType: RecordType;
  };
}[RecordType];

/** Deleting the target deletes the record. */
export const PARENT_REFERENCES: readonly RecordReference[] = [
  { recordType: 'cost', field: 'cycleId', targetType: 'cycle' },
  { recordType: 'visit', field: 'cycleId', targetType: 'cycle' },
  { recordType: 'ivfRecord', field: 'cycleId', targetType: 'cycle' },
  { recordType: 'pregnancyTest', field: 'cycleId', targetType: 'cycle' },
  { recordType: 'calendarEvent', field: 'cycleId', targetType: 'cycle' },
  { recordType: 'medicationPlan', field: 'cycleId', targetType: 'cycle' },
  { recordType: 'follicle', field: 'visitId', targetType: 'visit' },
  { recordType: 'labValue', field: 'visitId', targetType: 'visit' },
  { recordType: 'semenAnalysis', field: 'visitId', targetType: 'visit' },
  { recordType: 'embryo', field: 'ivfRecordId', targetType: 'ivfRecord' },
  { recordType: 'medicationSchedule', field: 'planId', targetType: 'medicationPlan' },
  { recordType: 'doseLog', field: 'planId', targetType: 'medicationPlan' },
];

/** Deleting the target clears the field. */
export const LINK_REFERENCES: readonly RecordReference[] = [
  { recordType: 'cost', field: 'visitId', targetType: 'visit' },
  { recordType: 'embryo', field: 'transferCycleId', targetType: 'cycle' },
  { recordType: 'claim', field: 'cycleId', targetType: 'cycle' },
  { recordType: 'claim', field: 'costIds', targetType: 'cost' },
];

export function listTargetIds(record: SyncRecord, { field }: RecordReference): string[] {
  return [getFieldValue(record, field)].flat().filter((id) => typeof id === 'string');
}
