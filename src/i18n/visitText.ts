import { sortLabTests, type LabResult } from '@domain/labValues';
import type { Follicle, LabValue, Visit } from '@domain/records';
import type { SemenField } from '@domain/visits';
import { formatNumber, joinDetails } from './format';
import { i18n } from './i18n';

/** The visit's purpose, or else its clinic, or else a generic title. */
export function getVisitTitle({ purpose, purposeText, clinic }: Visit): string {
  if (purpose !== null && purpose !== 'other') {
    return i18n.t(purpose === 'scan' ? 'visits.scanTitle' : `visits.purposes.${purpose}`);
  }
  return purposeText ?? clinic ?? i18n.t('visits.title');
}

/** The follicle count and the first lab value, as in `9 follicles · E2 842 pg/mL`. */
export function getVisitSummary(
  follicles: readonly Follicle[],
  labValues: readonly LabValue[],
): string {
  const [labValue] = sortLabTests(labValues);
  return joinDetails([
    follicles.length > 0 && i18n.t('visits.ultrasound.follicleCount', { count: follicles.length }),
    labValue && `${labValue.name} ${formatLabValueWithUnit(labValue)}`,
  ]);
}

/** The number with its comparator, as in `<0.5`. */
export function formatLabValue({ comparator, value }: LabResult): string {
  return `${comparator ?? ''}${formatNumber(value)}`;
}

export function formatLabValueWithUnit(labValue: LabValue): string {
  return `${formatLabValue(labValue)} ${labValue.unit}`.trim();
}

export function formatSemenValue(field: SemenField, value: number): string {
  const unit = i18n.t(`visits.semen.units.${field}`);
  return `${formatNumber(value)}${unit === '%' ? '' : ' '}${unit}`;
}
