import { z } from 'zod';
import {
  dateSchema,
  optionalTextSchema,
  requiredChoiceSchema,
  requiredNumberSchema,
  textSchema,
  toNumberText,
  YEN_RULES,
} from '@components/form/fieldSchemas';
import { COST_CATEGORIES } from '@domain/costs';
import type { Cost, RecordFields } from '@domain/records';
import { i18n } from '@i18n/i18n';

export const costFormSchema = z
  .object({
    amountYen: requiredNumberSchema(YEN_RULES),
    category: requiredChoiceSchema(COST_CATEGORIES),
    /** Asked only for the category `other`; the other categories are always deductible. */
    isDeductible: z.enum(['yes', 'no']).nullable(),
    payee: textSchema(100),
    date: dateSchema,
    recipientRole: z.enum(['patient', 'partner']),
    cycleId: z.string().nullable(),
    note: optionalTextSchema(2000),
  })
  .refine(({ category, isDeductible }) => category !== 'other' || isDeductible !== null, {
    path: ['isDeductible'],
    error: () => i18n.t('validation.choiceRequired'),
  })
  .transform((values): Omit<RecordFields<'cost'>, 'visitId'> => ({
    ...values,
    isDeductible: values.category !== 'other' || values.isDeductible === 'yes',
  }));

export type CostFormValues = z.input<typeof costFormSchema>;

export function createCostFormValues(date: string, cycleId: string | null): CostFormValues {
  return {
    amountYen: '',
    category: 'consultation',
    isDeductible: null,
    payee: '',
    date,
    recipientRole: 'patient',
    cycleId,
    note: '',
  };
}

export function toCostFormValues(cost: Cost): CostFormValues {
  const deductibleAnswer = cost.isDeductible ? 'yes' : 'no';
  return {
    amountYen: toNumberText(cost.amountYen),
    category: cost.category,
    isDeductible: cost.category === 'other' ? deductibleAnswer : null,
    payee: cost.payee,
    date: cost.date,
    recipientRole: cost.recipientRole,
    cycleId: cost.cycleId,
    note: cost.note ?? '',
  };
}
