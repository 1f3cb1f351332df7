import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { requiredChoiceSchema, requiredTextSchema } from '@components/form/fieldSchemas';
import { findLastRegimen, type ScheduleEdit } from '@domain/doses/reviseSchedules';
import {
  findScheduleAt,
  isStop,
  MEDICATION_TYPES,
  type MedicationType,
} from '@domain/doses/schedules';
import { toWallClock } from '@domain/doses/zonedTime';
import type {
  Cycle,
  MedicationPlan,
  MedicationSchedule,
  RecordFields,
  Role,
} from '@domain/records';
import { i18n } from '@i18n/i18n';
import {
  createScheduleFormSchema,
  createScheduleFormValues,
  toScheduleFormValues,
  type ScheduleFormContext,
  type ScheduleFormValues,
} from './scheduleForm';

/** What a new plan does with the doses that are already in the past. */
export const PAST_DOSE_CHOICES = ['done', 'exclude', 'ask'] as const;

interface PlanFormChoices {
  /** False for a stopped plan, whose schedule then stays as it is. */
  isActive: boolean;
  pastDoses: (typeof PAST_DOSE_CHOICES)[number];
}

export interface PlanFormValues extends PlanFormChoices {
  name: string;
  type: MedicationType | null;
  reminder: boolean;
  isTimeCritical: boolean;
  ownerRole: Role;
  cycleId: string | null;
  schedule: ScheduleFormValues;
}

export interface PlanFormOutput
  extends PlanFormChoices, Omit<RecordFields<'medicationPlan'>, 'timeZone'> {
  schedule: ScheduleEdit;
}

export type PlanForm = UseFormReturn<PlanFormValues, unknown, PlanFormOutput>;

export function createPlanFormSchema(
  context: ScheduleFormContext,
  cycles: readonly Cycle[] = [],
): z.ZodType<PlanFormOutput, PlanFormValues> {
  return z
    .object({
      name: requiredTextSchema(100),
      type: requiredChoiceSchema(MEDICATION_TYPES),
      reminder: z.boolean(),
      isTimeCritical: z.boolean(),
      ownerRole: z.enum(['patient', 'partner']),
      cycleId: z
        .string()
        .nullable()
        .pipe(z.string({ error: () => i18n.t('validation.choiceRequired') })),
      isActive: z.boolean(),
      pastDoses: z.enum(PAST_DOSE_CHOICES),
      schedule: createScheduleFormSchema(context),
    })
    .refine(
      // Without an end, a medicine that is entered as history would start daily reminders.
      ({ cycleId, schedule }) =>
        !context.isNewPlan ||
        schedule.endDate !== null ||
        schedule.startDate >= context.currentDate ||
        !cycles.some((cycle) => cycle.id === cycleId && isTreatmentOver(cycle)),
      { path: ['schedule', 'endDate'], error: () => i18n.t('medicines.editor.endDateRequired') },
    );
}

/** Medicines go on for weeks after a cycle closes as pregnant. */
function isTreatmentOver({ status, outcome }: Cycle): boolean {
  return status === 'closed' && outcome !== 'pregnant';
}

export function createPlanFormValues(
  currentDate: string,
  cycle: Cycle | undefined,
): PlanFormValues {
  const startDate = cycle && isTreatmentOver(cycle) ? cycle.startDate : currentDate;
  return {
    name: '',
    type: null,
    reminder: true,
    isTimeCritical: false,
    ownerRole: 'patient',
    cycleId: cycle?.id ?? null,
    isActive: true,
    pastDoses: 'ask',
    schedule: createScheduleFormValues(startDate, null),
  };
}

export function toPlanFormValues(
  plan: MedicationPlan,
  planSchedules: readonly MedicationSchedule[],
  now: Date,
): PlanFormValues {
  const { name, type, reminder, isTimeCritical, ownerRole, cycleId } = plan;
  const currentSchedule = findScheduleAt(planSchedules, now);
  const regimen = findLastRegimen(planSchedules, now);
  // A plan that was stopped before it began has no times. Its hidden fields must still be valid.
  const schedule = regimen
    ? toScheduleFormValues(regimen)
    : {
        ...createScheduleFormValues(toWallClock(now, plan.timeZone).date, '09:00'),
        dose: currentSchedule?.dose ?? '',
      };
  const isActive = currentSchedule !== undefined && !isStop(currentSchedule);
  return {
    name,
    type,
    reminder,
    isTimeCritical,
    ownerRole,
    cycleId,
    isActive,
    pastDoses: 'ask',
    schedule,
  };
}
