import { z } from 'zod';
import {
  dateSchema,
  optionalTextSchema,
  requiredChoiceSchema,
} from '@components/form/fieldSchemas';
import { CYCLE_OUTCOMES, CYCLE_STEPS, type CycleStep } from '@domain/cycles';
import type { Cycle } from '@domain/records';
import { i18n } from '@i18n/i18n';

export const cycleFormSchema = z
  .object({
    step: requiredChoiceSchema(CYCLE_STEPS),
    startDate: dateSchema,
    label: optionalTextSchema(60),
    outcome: z.enum(CYCLE_OUTCOMES).nullable(),
    expectedOvulation: dateSchema.nullable(),
    expectedPeriod: dateSchema.nullable(),
  })
  .superRefine((values, context) => {
    // A closed cycle shows no predictions, so its form has no field to correct them in.
    if (values.outcome !== null) {
      return;
    }
    for (const name of ['expectedOvulation', 'expectedPeriod'] as const) {
      const date = values[name];
      if (date !== null && date <= values.startDate) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: i18n.t('cycles.editor.beforeStart'),
        });
      }
    }
  });

export type CycleFormValues = z.input<typeof cycleFormSchema>;
export type CycleFormOutput = z.output<typeof cycleFormSchema>;

/** For a cycle with a retrieval or a transfer, which only an IVF cycle can hold. */
export const ivfCycleFormSchema = cycleFormSchema.refine(({ step }) => step === 'ivf', {
  path: ['step'],
  error: () => i18n.t('cycles.editor.hasIvfRecords'),
});

/** A new cycle that starts before `currentCycle` is history, and must not replace that cycle. */
export function isPastCycle(startDate: string, currentCycle: Cycle | undefined): boolean {
  return currentCycle !== undefined && startDate < currentCycle.startDate;
}

/** A past cycle requires an outcome. Any other becomes active, which clears the outcome. */
export function createNewCycleSchema(
  currentCycle: Cycle | undefined,
): z.ZodType<CycleFormOutput, CycleFormValues> {
  return cycleFormSchema
    .refine(({ startDate, outcome }) => !isPastCycle(startDate, currentCycle) || outcome !== null, {
      path: ['outcome'],
      error: () => i18n.t('validation.choiceRequired'),
    })
    .transform((values) =>
      isPastCycle(values.startDate, currentCycle) ? values : { ...values, outcome: null },
    );
}

export function createCycleFormValues(startDate: string, step: CycleStep | null): CycleFormValues {
  return {
    step,
    startDate,
    label: '',
    outcome: null,
    expectedOvulation: null,
    expectedPeriod: null,
  };
}

export function toCycleFormValues(cycle: Cycle): CycleFormValues {
  const { step, startDate, label, outcome, expectedOvulation, expectedPeriod } = cycle;
  return { step, startDate, label: label ?? '', outcome, expectedOvulation, expectedPeriod };
}
