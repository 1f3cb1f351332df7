import { z } from 'zod';
import {
  dateSchema,
  optionalNumberSchema,
  timeSchema,
  toNumberText,
  type NumberRules,
} from '@components/form/fieldSchemas';
import { sumBy } from '@domain/collections';
import { sortEmbryos } from '@domain/embryos';
import { i18n } from '@i18n/i18n';
import { embryoFormSchema, toEmbryoFormValues } from './embryoForm';

export const COUNT_RULES: NumberRules = { max: 200, isInteger: true, units: ['個'] };
export const EGG_COUNT_NAMES = ['retrieved', 'mature', 'immature', 'degenerated'] as const;
export const FERTILISATION_METHODS = ['conventional', 'icsi', 'split'] as const;

const countSchema = optionalNumberSchema(COUNT_RULES);

const eggCountsSchema = z.object({
  retrieved: countSchema,
  mature: countSchema,
  immature: countSchema,
  degenerated: countSchema,
});

const fieldsSchema = z.object({
  retrievalDate: dateSchema,
  retrievalTime: timeSchema.nullable(),
  ...eggCountsSchema.shape,
  method: z.enum(FERTILISATION_METHODS).nullable(),
  fertilised: countSchema,
  frozen: countSchema,
  embryos: z.array(embryoFormSchema),
});

export type IvfRecordFormValues = z.input<typeof fieldsSchema>;
export type IvfRecordFormOutput = z.output<typeof fieldsSchema>;

export const ivfRecordFormSchema = fieldsSchema.superRefine((counts, context) => {
  const errors = {
    retrieved: getEggSumError(counts),
    fertilised: getFertilisedError(counts),
    frozen: getLimitError(counts.frozen, counts.fertilised, 'aboveFertilised'),
  };
  for (const [name, message] of Object.entries(errors)) {
    if (message) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  }
});

/** The error of the egg sum for the texts in the form, or null unless all four are valid counts. */
export function findEggSumError(values: z.input<typeof eggCountsSchema>): string | null {
  const { data } = eggCountsSchema.safeParse(values);
  return data ? getEggSumError(data) : null;
}

function getEggSumError(counts: z.output<typeof eggCountsSchema>): string | null {
  const { retrieved, mature, immature, degenerated } = counts;
  const sum = sumBy([mature, immature, degenerated], (count) => count ?? 0);
  return retrieved !== null && sum > retrieved
    ? i18n.t('embryos.record.errors.eggSum', { sum, count: retrieved })
    : null;
}

function getFertilisedError(counts: IvfRecordFormOutput): string | null {
  const { fertilised, retrieved, mature, method } = counts;
  return (
    getLimitError(fertilised, retrieved, 'aboveRetrieved') ??
    (method === 'icsi' ? getLimitError(fertilised, mature, 'aboveMature') : null)
  );
}

function getLimitError(
  count: number | null,
  limit: number | null,
  errorKey: 'aboveRetrieved' | 'aboveMature' | 'aboveFertilised',
): string | null {
  return count !== null && limit !== null && count > limit
    ? i18n.t(`embryos.record.errors.${errorKey}`, { limit })
    : null;
}

export function createIvfRecordFormValues(retrievalDate: string): IvfRecordFormValues {
  return {
    retrievalDate,
    retrievalTime: null,
    retrieved: '',
    mature: '',
    immature: '',
    degenerated: '',
    method: null,
    fertilised: '',
    frozen: '',
    embryos: [],
  };
}

export function toIvfRecordFormValues(fields: IvfRecordFormOutput): IvfRecordFormValues {
  return {
    retrievalDate: fields.retrievalDate,
    retrievalTime: fields.retrievalTime,
    retrieved: toNumberText(fields.retrieved),
    mature: toNumberText(fields.mature),
    immature: toNumberText(fields.immature),
    degenerated: toNumberText(fields.degenerated),
    method: fields.method,
    fertilised: toNumberText(fields.fertilised),
    frozen: toNumberText(fields.frozen),
    embryos: sortEmbryos(fields.embryos).map(toEmbryoFormValues),
  };
}
