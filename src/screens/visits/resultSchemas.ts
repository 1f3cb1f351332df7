import { z } from 'zod';
import { MILLIMETRE_RULES, optionalLabResultSchema } from '@components/form/clinicalSchemas';
import {
  optionalNumberSchema,
  textSchema,
  toNumberText,
  type NumberRules,
} from '@components/form/fieldSchemas';
import { findLabPreset } from '@domain/labValues';
import type { Follicle, LabValue, SemenAnalysis } from '@domain/records';
import { FOLLICLE_SIDES } from '@domain/visits';
import { i18n } from '@i18n/i18n';
import { formatLabValue } from '@i18n/visitText';

// The rows of the visit form. A row with no measurement is valid, and is not saved.

const PERCENT_RULES: NumberRules = { max: 100, units: ['%'] };
const getRequiredMessage = (): string => i18n.t('validation.required');

export const follicleRowSchema = z.object({
  id: z.string(),
  side: z.enum(FOLLICLE_SIDES),
  sizeMm: optionalNumberSchema(MILLIMETRE_RULES),
});

export const labValueRowSchema = z
  .object({
    id: z.string(),
    name: textSchema(40).transform((name) => findLabPreset(name)?.name ?? name),
    value: optionalLabResultSchema(),
    unit: textSchema(20),
  })
  .refine(({ name, value }) => value === null || name !== '', {
    path: ['name'],
    error: getRequiredMessage,
  })
  // Dropping a row whose name the user typed would lose that text.
  .refine(({ name, value }) => value !== null || name === '' || findLabPreset(name), {
    path: ['value'],
    error: getRequiredMessage,
  });

export const semenAnalysisRowSchema = z.object({
  id: z.string(),
  volumeMl: optionalNumberSchema({ max: 100, units: ['mL'] }),
  concentrationMPerMl: optionalNumberSchema({ max: 10_000 }),
  motilityPct: optionalNumberSchema(PERCENT_RULES),
  morphologyPct: optionalNumberSchema(PERCENT_RULES),
});

export type FollicleRow = z.input<typeof follicleRowSchema>;
type LabValueRow = z.input<typeof labValueRowSchema>;
type SemenAnalysisRow = z.input<typeof semenAnalysisRowSchema>;

export function toFollicleRow({ id, side, sizeMm }: Follicle): FollicleRow {
  return { id, side, sizeMm: toNumberText(sizeMm) };
}

export function toLabValueRow(labValue: LabValue): LabValueRow {
  const { id, name, unit } = labValue;
  return { id, name, value: formatLabValue(labValue), unit };
}

export function toSemenAnalysisRow(analysis: SemenAnalysis): SemenAnalysisRow {
  return {
    id: analysis.id,
    volumeMl: toNumberText(analysis.volumeMl),
    concentrationMPerMl: toNumberText(analysis.concentrationMPerMl),
    motilityPct: toNumberText(analysis.motilityPct),
    morphologyPct: toNumberText(analysis.morphologyPct),
  };
}

export function createSemenAnalysisRow(id: string): SemenAnalysisRow {
  return { id, volumeMl: '', concentrationMPerMl: '', motilityPct: '', morphologyPct: '' };
}
