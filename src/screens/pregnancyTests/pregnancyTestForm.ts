import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import {
  MILLIMETRE_RULES,
  optionalLabResultSchema,
  requiredCycleIdSchema,
} from '@components/form/clinicalSchemas';
import { dateSchema, optionalNumberSchema, toNumberText } from '@components/form/fieldSchemas';
import { HCG } from '@domain/labValues';
import type { PregnancyTest } from '@domain/records';
import { TEST_KINDS, toHcgValue } from '@domain/testResults';

export const URINE_RESULTS = ['positive', 'negative', 'unclear'] as const;
export const HEARTBEAT_RESULTS = ['yes', 'no', 'unchecked'] as const;

export const hcgResultSchema = optionalLabResultSchema([HCG.unit]);

const fieldsSchema = z.object({
  cycleId: requiredCycleIdSchema,
  date: dateSchema,
  kind: z.enum(TEST_KINDS),
  urineResult: z.enum(URINE_RESULTS).nullable(),
  hcg: hcgResultSchema.transform((result) => result && toHcgValue(result)),
  sacMm: optionalNumberSchema(MILLIMETRE_RULES),
  heartbeat: z.enum(HEARTBEAT_RESULTS),
});

export type PregnancyTestFormValues = z.input<typeof fieldsSchema>;
export type PregnancyTestFormOutput = z.output<typeof fieldsSchema>;

/** The fields of the other kinds are hidden, so they are neither validated nor saved. */
function clearHiddenFields(values: PregnancyTestFormValues): PregnancyTestFormValues {
  return {
    ...values,
    ...(values.kind !== 'urine' && { urineResult: null }),
    ...(values.kind !== 'blood' && { hcg: '' }),
    ...(values.kind !== 'ultrasound' && { sacMm: '', heartbeat: 'unchecked' }),
  };
}

/** Whether saving `values` would discard a result that was entered for another kind. */
export function hasHiddenResult(values: PregnancyTestFormValues): boolean {
  return !isEqual(values, clearHiddenFields(values));
}

export const pregnancyTestFormSchema = z
  .custom<PregnancyTestFormValues>()
  .transform(clearHiddenFields)
  .pipe(fieldsSchema);

export function createPregnancyTestFormValues(
  date: string,
  cycleId: string | null,
): PregnancyTestFormValues {
  return {
    cycleId,
    date,
    kind: 'urine',
    urineResult: null,
    hcg: '',
    sacMm: '',
    heartbeat: 'unchecked',
  };
}

export function toPregnancyTestFormValues(test: PregnancyTest): PregnancyTestFormValues {
  const { cycleId, date, kind, urineResult, hcg, sacMm, heartbeat } = test;
  return {
    cycleId,
    date,
    kind,
    urineResult,
    hcg: toNumberText(hcg),
    sacMm: toNumberText(sacMm),
    heartbeat,
  };
}
