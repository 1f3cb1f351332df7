import { getDateInZone, getTimeInZone } from '@domain/dates';
import { getFieldValue, type SyncRecord } from '@domain/records';
import type { RejectedMutation } from '@hooks/queries/useRejectedMutations';
import { unsavedChanges } from '@i18n/en/unsavedChanges';
import { formatDate, formatNumber, formatTime, formatYen, joinDetails } from '@i18n/format';
import { i18n } from '@i18n/i18n';

type FieldName = keyof typeof unsavedChanges.fields;

export interface FieldDescription {
  label: string;
  value: string;
}

/** Where the translations of each enum field are, by `recordType.field`. */
const ENUM_KEY_PREFIXES: Record<string, string> = {
  'calendarEvent.kind': 'calendar.kinds',
  'claim.kind': 'claims.kinds',
  'claim.status': 'claims.statuses',
  'cost.category': 'costs.categories',
  'cost.recipientRole': 'common.roles',
  'cycle.outcome': 'cycles.outcomes',
  'cycle.status': 'cycles.statuses',
  'cycle.step': 'cycles.steps',
  'doseLog.state': 'unsavedChanges.doseStates',
  'embryo.stage': 'embryos.stages',
  'embryo.status': 'embryos.statuses',
  'follicle.side': 'visits.ultrasound.sides',
  'ivfRecord.method': 'embryos.record.methods',
  'medicationPlan.ownerRole': 'common.roles',
  'medicationPlan.type': 'medicines.types',
  'pregnancyTest.heartbeat': 'pregnancyTests.heartbeats',
  'pregnancyTest.kind': 'pregnancyTests.kinds',
  'pregnancyTest.urineResult': 'pregnancyTests.results',
  'visit.purpose': 'visits.purposes',
};
const NAME_FIELDS = ['label', 'name', 'title', 'payee', 'clinic', 'grade'] as const;
const DATE_FIELDS = ['date', 'startDate', 'retrievalDate', 'scheduledAt'] as const;
const DATE_FIELD_PATTERN = /^date$|Date$|^appliedOn$|^expected(Ovulation|Period)$/;

/** The name and date by which the user knows `record`. */
export function describeRecord(record: SyncRecord, timeZone: string): string {
  return joinDetails(
    [...NAME_FIELDS, ...DATE_FIELDS].map(
      (name) => Boolean(getFieldValue(record, name)) && formatField(record, name, timeZone),
    ),
  );
}

/** What the user entered: the changed fields of an update, or the filled ones of a new record. */
export function describeFields(
  { change, record }: RejectedMutation,
  timeZone: string,
): FieldDescription[] {
  if (change.operation === 'delete' || record === null) {
    return [];
  }
  return Object.keys(unsavedChanges.fields)
    .filter(isFieldName)
    .filter((name) => name in change.fields)
    .filter((name) => change.operation === 'update' || getFieldValue(record, name) !== null)
    .map((name) => ({
      label: i18n.t(`unsavedChanges.fields.${name}`),
      value: formatField(record, name, timeZone),
    }));
}

function isFieldName(name: string): name is FieldName {
  return name in unsavedChanges.fields;
}

function formatField(record: SyncRecord, name: FieldName, timeZone: string): string {
  const value = getFieldValue(record, name);
  const enumKeyPrefix = ENUM_KEY_PREFIXES[`${record.recordType}.${name}`];
  if (record.recordType === 'medicationSchedule' && name === 'times') {
    return (
      joinDetails(record.times.map(({ time }) => formatTime(time))) ||
      i18n.t('unsavedChanges.stopped')
    );
  }
  if (Array.isArray(value)) {
    return formatNumber(value.length);
  }
  if (typeof value === 'boolean') {
    return i18n.t(value ? 'unsavedChanges.yes' : 'unsavedChanges.no');
  }
  if (typeof value === 'number') {
    return name.endsWith('Yen') ? formatYen(value) : formatNumber(value);
  }
  if (typeof value !== 'string' || value === '') {
    return i18n.t('common.notSet');
  }
  if (enumKeyPrefix) {
    return i18n.t(`${enumKeyPrefix}.${value}`, { defaultValue: value });
  }
  if (name.endsWith('At')) {
    const instant = new Date(value);
    return `${formatDate(getDateInZone(instant, timeZone), 'full')} ${formatTime(getTimeInZone(instant, timeZone))}`;
  }
  return DATE_FIELD_PATTERN.test(name) ? formatDate(value, 'full') : value;
}
