import type { z } from 'zod';
import type { Cycle } from '@domain/records';
import { useRecords } from '@hooks/queries/useRecords';
import {
  createNewCycleSchema,
  cycleFormSchema,
  ivfCycleFormSchema,
  type CycleFormOutput,
  type CycleFormValues,
} from './cycleForm';

/** The rules for `cycle`, or for a new one while it is undefined. */
export function useCycleSchema(
  cycle: Cycle | undefined,
  currentCycle: Cycle | undefined,
): z.ZodType<CycleFormOutput, CycleFormValues> {
  const ivfRecords = useRecords('ivfRecord');
  const embryos = useRecords('embryo');
  if (!cycle) {
    return createNewCycleSchema(currentCycle);
  }
  const hasIvfRecords =
    ivfRecords.some(({ cycleId }) => cycleId === cycle.id) ||
    embryos.some(({ transferCycleId }) => transferCycleId === cycle.id);
  return cycle.step === 'ivf' && hasIvfRecords ? ivfCycleFormSchema : cycleFormSchema;
}
