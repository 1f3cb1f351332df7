import {
  createRecordId,
  type RecordChange,
  type RecordFields,
  type RecordOf,
  type RecordType,
  type SyncRecord,
} from '@domain/records';

type Factory<Type extends RecordType> = (overrides?: Partial<RecordOf<Type>>) => RecordOf<Type>;

/** Each record gets a new id. A required parent defaults to `cycle-1`, `visit-1` and so on. */
function createFactory<Type extends RecordType>(
  recordType: Type,
  fields: RecordFields<Type>,
): Factory<Type> {
  const metadata = { updatedAt: '2027-01-01T00:00:00.000Z', updatedBy: null, revision: 1 };
  return (overrides) =>
    ({ recordType, id: createRecordId(), ...metadata, ...fields, ...overrides }) as RecordOf<Type>;
}

export function toCreateChange(record: SyncRecord): RecordChange {
  const { recordType, id, updatedAt, updatedBy, revision, ...fields } = record;
  return { operation: 'create', recordType, id, fields } as RecordChange;
}

export const buildCycle = createFactory('cycle', {
  step: 'ivf',
  startDate: '2027-01-04',
  label: null,
  status: 'active',
  outcome: null,
  expectedOvulation: null,
  expectedPeriod: null,
});

export const buildCost = createFactory('cost', {
  cycleId: null,
  visitId: null,
  date: '2027-01-08',
  category: 'consultation',
  payee: 'Sakura Clinic',
  amountYen: 5_000,
  note: null,
  recipientRole: 'patient',
  isDeductible: true,
});

export const buildVisit = createFactory('visit', {
  cycleId: 'cycle-1',
  date: '2027-01-08',
  time: null,
  clinic: null,
  purpose: null,
  purposeText: null,
  endometriumMm: null,
  smallFollicleCount: null,
  note: null,
});

export const buildFollicle = createFactory('follicle', {
  visitId: 'visit-1',
  side: 'left',
  sizeMm: 14,
});

export const buildLabValue = createFactory('labValue', {
  visitId: 'visit-1',
  name: 'E2',
  value: 250,
  unit: 'pg/mL',
  comparator: null,
});

export const buildSemenAnalysis = createFactory('semenAnalysis', {
  visitId: 'visit-1',
  volumeMl: null,
  concentrationMPerMl: null,
  motilityPct: null,
  morphologyPct: null,
});

export const buildIvfRecord = createFactory('ivfRecord', {
  cycleId: 'cycle-1',
  retrievalDate: '2027-01-09',
  retrievalTime: null,
  retrieved: null,
  mature: null,
  immature: null,
  degenerated: null,
  method: null,
  fertilised: null,
  frozen: null,
});

export const buildEmbryo = createFactory('embryo', {
  ivfRecordId: 'ivfRecord-1',
  day: 5,
  stage: 'blastocyst',
  grade: '4AB',
  status: 'frozen',
  transferDate: null,
  transferCycleId: null,
});

export const buildPregnancyTest = createFactory('pregnancyTest', {
  cycleId: 'cycle-1',
  date: '2027-01-10',
  kind: 'urine',
  urineResult: null,
  hcg: null,
  sacMm: null,
  heartbeat: 'unchecked',
});

export const buildCalendarEvent = createFactory('calendarEvent', {
  cycleId: null,
  date: '2027-01-15',
  time: null,
  kind: 'other',
  title: 'Counselling',
  expected: false,
});

export const buildMedicationPlan = createFactory('medicationPlan', {
  cycleId: 'cycle-1',
  type: 'injection_pen',
  name: 'Gonal-f',
  reminder: true,
  ownerRole: 'patient',
  timeZone: 'Asia/Tokyo',
  isTimeCritical: false,
});

export const buildMedicationSchedule = createFactory('medicationSchedule', {
  planId: 'plan-1',
  effectiveAt: '2027-01-10T15:00:00.000Z',
  dose: '150 IU',
  times: [{ id: 'time-1', time: '21:00' }],
  startDate: '2027-01-11',
  endDate: null,
  intervalDays: 1,
});

const buildDoseLogFields = createFactory('doseLog', {
  planId: 'plan-1',
  scheduledAt: '2027-01-11T12:00:00.000Z',
  dose: '150 IU',
  state: 'done',
  doneBy: null,
  doneAt: '2027-01-11T12:05:00.000Z',
});

/** The default id is that of the first dose of `buildMedicationSchedule`. */
export const buildDoseLog: Factory<'doseLog'> = (overrides) =>
  buildDoseLogFields({ id: `${overrides?.planId ?? 'plan-1'}:2027-01-11:time-1`, ...overrides });

export const buildClaim = createFactory('claim', {
  cycleId: null,
  kind: 'public_subsidy',
  name: 'City subsidy',
  status: 'planned',
  appliedOn: null,
  amountExpectedYen: null,
  amountReceivedYen: 0,
  costIds: [],
});
