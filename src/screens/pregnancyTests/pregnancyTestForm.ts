import { z } from 'zod';
import { dateSchema, optionalNumberSchema, toNumberText } from '@components/form/fieldSchemas';
import { normalizeWidth } from '@domain/numberInput';
import type { PregnancyTest } from '@domain/records';
import { i18n } from '@i18n/i18n';

export const TEST_KINDS = ['urine', 'blood', 'ultrasound'] as const;
export const URINE_RESULTS = ['positive', 'negative', 'unclear'] as const;
export const HEARTBEAT_RESULTS = ['yes', 'no', 'unchecked'] as const;
export const HCG_UNIT = 'mIU/mL';

const hcgSchema = z
  .string()
  .refine((text) => !normalizeWidth(text).startsWith('<'), {
    error: () => i18n.t('pregnancyTests.hcgBelowLimit'),
  })
  .pipe(optionalNumberSchema({ max: 10_000_000, units: [HCG_UNIT] }));

const fieldsSchema = z.object({
  cycleId: z
    .string()
    .nullable()
    .pipe(z.string({ error: () => i18n.t('validation.choiceRequired') })),
  date: dateSchema,
  kind: z.enum(TEST_KINDS),
  urineResult: z.enum(URINE_RESULTS).nullable(),
  hcg: hcgSchema,
  sacMm: optionalNumberSchema({ max: 100, units: ['mm'] }),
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
