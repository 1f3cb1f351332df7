import { z } from 'zod';
import { MAX_DATE, MIN_DATE } from '@domain/dates';
import { parseNumberInput } from '@domain/numberInput';
import { formatNumber } from '@i18n/format';
import { i18n } from '@i18n/i18n';

// Each schema turns what a field holds into what a record stores. Messages are translated when
// validation runs, so schemas can be module constants.

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSUPPORTED_CHARACTER = /[\0\uD800-\uDFFF]/u;

export function textSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, {
      error: () => i18n.t('validation.tooLong', { max: formatNumber(maxLength) }),
    })
    .refine((text) => !UNSUPPORTED_CHARACTER.test(text), {
      error: () => i18n.t('validation.unsupportedCharacter'),
    });
}

export function requiredTextSchema(maxLength: number): z.ZodType<string, string> {
  return textSchema(maxLength).refine((text) => text !== '', {
    error: () => i18n.t('validation.required'),
  });
}

export function optionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return textSchema(maxLength).transform((text) => text || null);
}

export interface NumberRules {
  min?: number;
  max: number;
  isInteger?: boolean;
  /** Symbols that may be typed before or after the number. */
  units?: readonly string[];
}

export const YEN_RULES: NumberRules = {
  max: 10_000_000,
  isInteger: true,
  units: ['¥', '\\', '円', 'yen'],
};

export function optionalNumberSchema(rules: NumberRules): z.ZodType<number | null, string> {
  const { min = 0, max, isInteger = false, units } = rules;
  return z.string().transform((text, context) => {
    function addIssue(message: string): never {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }

    const input = parseNumberInput(text, units);
    if (input.kind === 'empty') {
      return null;
    }
    if (input.kind === 'ambiguous') {
      return addIssue(i18n.t('validation.ambiguousNumber'));
    }
    if (input.kind === 'invalid') {
      return addIssue(i18n.t('validation.notNumber'));
    }
    if (input.value < min || input.value > max) {
      const limits = { min: formatNumber(min), max: formatNumber(max) };
      return addIssue(i18n.t('validation.outOfRange', limits));
    }
    if (isInteger && !Number.isInteger(input.value)) {
      return addIssue(i18n.t('validation.notInteger'));
    }
    return input.value;
  });
}

export function requiredNumberSchema(rules: NumberRules): z.ZodType<number, string> {
  return optionalNumberSchema(rules).pipe(z.number({ error: () => i18n.t('validation.required') }));
}

/** A choice that starts with nothing selected. */
export function requiredChoiceSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value, Value | null> {
  const choiceSchema = z.literal(values, { error: () => i18n.t('validation.choiceRequired') });
  return choiceSchema.nullable().pipe(choiceSchema);
}

const dateError = { error: () => i18n.t('validation.dateOutOfRange') };

export const dateSchema = z.iso
  .date(dateError)
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, dateError);

export const timeSchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: () => i18n.t('validation.invalidTime'),
});

/** The text that a number field shows for a stored value. */
export function toNumberText(value: number | null): string {
  return value === null ? '' : formatNumber(value);
}
