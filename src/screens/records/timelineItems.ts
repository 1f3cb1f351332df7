import { sortBy } from '@domain/collections';
import { isOnce, isStop, listPlanSchedules } from '@domain/doses/schedules';
import { toWallClock } from '@domain/doses/zonedTime';
import { listTransfers, type Transfer } from '@domain/embryos';
import type {
  CalendarEvent,
  Cost,
  Cycle,
  Embryo,
  IvfRecord,
  MedicationPlan,
  MedicationSchedule,
  PregnancyTest,
} from '@domain/records';
import type { VisitDetails } from '@domain/visits';

export type ScheduleAction = 'start' | 'change' | 'stop' | 'once';

export type TimelineItem = { id: string; date: string; time?: string | null } & (
  | { kind: 'period'; cycle: Cycle }
  | { kind: 'visit'; details: VisitDetails }
  | { kind: 'retrieval'; ivfRecord: IvfRecord }
  | { kind: 'transfer'; transfer: Transfer }
  | { kind: 'pregnancyTest'; test: PregnancyTest }
  | { kind: 'medicine'; action: ScheduleAction; plan: MedicationPlan; schedule: MedicationSchedule }
  | { kind: 'event'; event: CalendarEvent }
  | { kind: 'cost'; cost: Cost }
);

/** Records of other cycles are ignored. */
export interface TimelineRecords {
  visits: readonly VisitDetails[];
  ivfRecords: readonly IvfRecord[];
  embryos: readonly Embryo[];
  pregnancyTests: readonly PregnancyTest[];
  plans: readonly MedicationPlan[];
  schedules: readonly MedicationSchedule[];
  events: readonly CalendarEvent[];
  costs: readonly Cost[];
}

/** Within one date, what happened at the clinic comes first. */
const KIND_ORDER: TimelineItem['kind'][] = [
  'retrieval',
  'transfer',
  'pregnancyTest',
  'visit',
  'event',
  'medicine',
  'cost',
  'period',
];

/** Everything recorded in `cycle`, the latest date first. */
export function listTimelineItems(cycle: Cycle, records: TimelineRecords): TimelineItem[] {
  const isInCycle = ({ cycleId }: { cycleId: string | null }): boolean => cycleId === cycle.id;
  const visits = records.visits.filter(({ visit }) => isInCycle(visit));
  const visitCostIds = new Set(visits.flatMap(({ costs }) => costs.map(({ id }) => id)));
  const items: TimelineItem[] = [
    { kind: 'period', id: cycle.id, date: cycle.startDate, cycle },
    ...visits.map((details): TimelineItem => {
      const { id, date, time } = details.visit;
      return { kind: 'visit', id, date, time, details };
    }),
    ...records.ivfRecords.filter(isInCycle).map((ivfRecord): TimelineItem => {
      const { id, retrievalDate: date, retrievalTime: time } = ivfRecord;
      return { kind: 'retrieval', id, date, time, ivfRecord };
    }),
    ...listTransfers(records.embryos)
      .filter(isInCycle)
      .map((transfer): TimelineItem => ({
        kind: 'transfer',
        id: transfer.date,
        date: transfer.date,
        transfer,
      })),
    ...records.pregnancyTests
      .filter(isInCycle)
      .map((test): TimelineItem => ({ kind: 'pregnancyTest', id: test.id, date: test.date, test })),
    ...records.events.filter(isInCycle).map((event): TimelineItem => {
      const { id, date, time } = event;
      return { kind: 'event', id, date, time, event };
    }),
    ...records.plans
      .filter(isInCycle)
      .flatMap((plan) => listMedicineItems(plan, records.schedules)),
    ...records.costs
      .filter((cost) => isInCycle(cost) && !visitCostIds.has(cost.id))
      .map((cost): TimelineItem => ({ kind: 'cost', id: cost.id, date: cost.date, cost })),
  ];
  return sortBy(
    items,
    ({ date, kind, time, id }) =>
      `${date} ${KIND_ORDER.length - KIND_ORDER.indexOf(kind)} ${time ?? ''} ${id}`,
    'descending',
  );
}

function listMedicineItems(
  plan: MedicationPlan,
  schedules: readonly MedicationSchedule[],
): TimelineItem[] {
  return listPlanSchedules(plan, schedules).map((schedule, index, planSchedules) => {
    const effectiveDate = toWallClock(schedule.effectiveAt, plan.timeZone).date;
    const date = effectiveDate > schedule.startDate ? effectiveDate : schedule.startDate;
    const action = getScheduleAction(schedule, planSchedules[index - 1]);
    return {
      kind: 'medicine',
      id: `${schedule.effectiveAt} ${schedule.id}`,
      date,
      action,
      plan,
      schedule,
    };
  });
}

function getScheduleAction(
  schedule: MedicationSchedule,
  previousSchedule: MedicationSchedule | undefined,
): ScheduleAction {
  if (isStop(schedule)) {
    return 'stop';
  }
  if (previousSchedule && !isStop(previousSchedule)) {
    return 'change';
  }
  return isOnce(schedule) ? 'once' : 'start';
}
