import { z } from 'zod';
import { splitComparator, type LabResult } from '@domain/labValues';
import { i18n } from '@i18n/i18n';
import { optionalNumberSchema, type NumberRules } from './fieldSchemas';

export const MILLIMETRE_RULES: NumberRules = { max: 100, units: ['mm'] };

export const requiredCycleIdSchema = z
  .string()
  .nullable()
  .pipe(z.string({ error: () => i18n.t('validation.choiceRequired') }));

/** A number that may have a comparator, as in `<0.5`, and one of `units`. */
export function optionalLabResultSchema(
  units: readonly string[] = [],
): z.ZodType<LabResult | null, string> {
  const numberSchema = optionalNumberSchema({ max: 10_000_000, units });
  return z.string().transform((text, context) => {
    const { comparator, numberText } = splitComparator(text);
    const { data: value = null, error } = numberSchema.safeParse(numberText);
    if (error || (comparator !== null && value === null)) {
      const message = error?.issues[0]?.message ?? i18n.t('validation.notNumber');
      context.addIssue({ code: 'custom', message });
    }
    return value === null ? null : { value, comparator };
  });
}
