import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { MILLIMETRE_RULES } from '@components/form/clinicalSchemas';
import {
  dateSchema,
  optionalNumberSchema,
  optionalTextSchema,
  timeSchema,
  toNumberText,
} from '@components/form/fieldSchemas';
import { VISIT_PURPOSES, type VisitDetails } from '@domain/visits';
import { costFormSchema, toCostFormValues } from '@screens/costs/costForm';
import {
  follicleRowSchema,
  labValueRowSchema,
  semenAnalysisRowSchema,
  toFollicleRow,
  toLabValueRow,
  toSemenAnalysisRow,
} from './resultSchemas';

export const visitFormSchema = z.object({
  cycleId: z.string(),
  date: dateSchema,
  time: timeSchema.nullable(),
  clinic: optionalTextSchema(100),
  purpose: z.enum(VISIT_PURPOSES).nullable(),
  purposeText: optionalTextSchema(60),
  endometriumMm: optionalNumberSchema(MILLIMETRE_RULES),
  smallFollicleCount: optionalNumberSchema({ max: 200, isInteger: true, units: ['個'] }),
  note: optionalTextSchema(2000),
  follicles: z.array(follicleRowSchema),
  labValues: z.array(labValueRowSchema),
  semenAnalyses: z.array(semenAnalysisRowSchema),
  costs: z.array(z.object({ id: z.string(), fields: costFormSchema })),
});

export type VisitFormValues = z.input<typeof visitFormSchema>;
export type VisitFormOutput = z.output<typeof visitFormSchema>;
export type VisitFormControl = Control<VisitFormValues, unknown, VisitFormOutput>;

export function createVisitFormValues(
  defaults: Pick<VisitFormValues, 'cycleId' | 'date' | 'clinic'>,
): VisitFormValues {
  return {
    ...defaults,
    time: null,
    purpose: null,
    purposeText: '',
    endometriumMm: '',
    smallFollicleCount: '',
    note: '',
    follicles: [],
    labValues: [],
    semenAnalyses: [],
    costs: [],
  };
}

export function toVisitFormValues({ visit, ...children }: VisitDetails): VisitFormValues {
  return {
    cycleId: visit.cycleId,
    date: visit.date,
    time: visit.time,
    clinic: visit.clinic ?? '',
    purpose: visit.purpose,
    purposeText: visit.purposeText ?? '',
    endometriumMm: toNumberText(visit.endometriumMm),
    smallFollicleCount: toNumberText(visit.smallFollicleCount),
    note: visit.note ?? '',
    follicles: children.follicles.map(toFollicleRow),
    labValues: children.labValues.map(toLabValueRow),
    semenAnalyses: children.semenAnalyses.map(toSemenAnalysisRow),
    costs: children.costs.map((cost) => ({ id: cost.id, fields: toCostFormValues(cost) })),
  };
}

export function hasResults(values: VisitFormValues): boolean {
  const { endometriumMm, smallFollicleCount, follicles, labValues, semenAnalyses } = values;
  return [endometriumMm, smallFollicleCount, follicles, labValues, semenAnalyses].some(
    ({ length }) => length > 0,
  );
}
