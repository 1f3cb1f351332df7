import { nanoid } from 'nanoid';
import type { components } from '@api/schema';

type Schemas = components['schemas'];

export type SyncRecord = Schemas['SyncPage']['records'][number];
export type RecordType = SyncRecord['recordType'];

type RecordsByType = { [Entry in SyncRecord as Entry['recordType']]: Entry };
export type RecordOf<Type extends RecordType> = RecordsByType[Type];

export type RecordFields<Type extends RecordType> = Omit<
  RecordOf<Type>,
  'recordType' | 'id' | 'updatedAt' | 'updatedBy' | 'revision'
>;

export type Cycle = RecordOf<'cycle'>;
export type Cost = RecordOf<'cost'>;
export type Visit = RecordOf<'visit'>;
export type Follicle = RecordOf<'follicle'>;
export type LabValue = RecordOf<'labValue'>;
export type SemenAnalysis = RecordOf<'semenAnalysis'>;
export type IvfRecord = RecordOf<'ivfRecord'>;
export type Embryo = RecordOf<'embryo'>;
export type PregnancyTest = RecordOf<'pregnancyTest'>;
export type CalendarEvent = RecordOf<'calendarEvent'>;
export type MedicationPlan = RecordOf<'medicationPlan'>;
export type MedicationSchedule = RecordOf<'medicationSchedule'>;
export type DoseLog = RecordOf<'doseLog'>;
export type Claim = RecordOf<'claim'>;
export type Role = Cost['recipientRole'];

export const RECORD_TYPES = [
  'cycle',
  'visit',
  'cost',
  'follicle',
  'labValue',
  'semenAnalysis',
  'ivfRecord',
  'embryo',
  'pregnancyTest',
  'calendarEvent',
  'medicationPlan',
  'medicationSchedule',
  'doseLog',
  'claim',
] as const satisfies readonly RecordType[];

/** A `create` whose `id` exists replaces that record's fields. */
export type RecordChange<Type extends RecordType = RecordType> = Type extends RecordType
  ? | { operation: 'create'; recordType: Type; id: string; fields: RecordFields<Type> }
    | { operation: 'update'; recordType: Type; id: string; fields: Partial<RecordFields<Type>> }
    | { operation: 'delete'; recordType: Type; id: string }
  : never;

export interface RecordIdentity {
  recordType: RecordType;
  id: string;
}

export type RecordsGetter = <Type extends RecordType>(
  recordType: Type,
) => readonly RecordOf<Type>[];

export interface RecordSource {
  getRecords: RecordsGetter;
  getRecord: <Type extends RecordType>(recordType: Type, id: string) => RecordOf<Type> | undefined;
}

export function createRecordId(): string {
  return nanoid();
}

/** Returns a key that is unique across record types. */
export function getRecordKey({ recordType, id }: RecordIdentity): string {
  return `${recordType}/${id}`;
}

export function getFieldValue(record: Readonly<Record<string, unknown>>, field: string): unknown {
  return record[field];
}
