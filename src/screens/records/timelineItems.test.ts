import { joinVisitDetails } from '@domain/visits';
import {
  buildCalendarEvent,
  buildCost,
  buildCycle,
  buildEmbryo,
  buildIvfRecord,
  buildMedicationPlan,
  buildMedicationSchedule,
  buildPregnancyTest,
  buildVisit,
} from '@test/factories';
import { listTimelineItems, type TimelineRecords } from './timelineItems';

const cycle = buildCycle({ id: 'cycle-1', startDate: '2027-01-04' });
const NO_CHILDREN = { follicles: [], labValues: [], semenAnalyses: [], costs: [] };

function listLabels(records: Partial<TimelineRecords>): string[] {
  const noRecords = {
    visits: [],
    ivfRecords: [],
    embryos: [],
    pregnancyTests: [],
    plans: [],
    schedules: [],
    events: [],
    costs: [],
  };
  return listTimelineItems(cycle, { ...noRecords, ...records }).map(
    (item) => `${item.date} ${item.kind === 'medicine' ? item.action : item.kind}`,
  );
}

it('lists the records of the cycle, the latest first', () => {
  const labels = listLabels({
    visits: joinVisitDetails([buildVisit({ date: '2027-01-04' })], NO_CHILDREN),
    ivfRecords: [buildIvfRecord({ retrievalDate: '2027-01-16' })],
    pregnancyTests: [buildPregnancyTest({ date: '2027-01-30' })],
    events: [buildCalendarEvent({ cycleId: cycle.id, date: '2027-01-10' })],
  });

  expect(labels).toEqual([
    '2027-01-30 pregnancyTest',
    '2027-01-16 retrieval',
    '2027-01-10 event',
    '2027-01-04 visit',
    '2027-01-04 period',
  ]);
});

it('lists one transfer for the embryos transferred in this cycle', () => {
  const transferred = {
    status: 'transferred',
    transferDate: '2027-01-21',
    transferCycleId: cycle.id,
  } as const;
  const embryos = [
    buildEmbryo(transferred),
    buildEmbryo(transferred),
    buildEmbryo({ ...transferred, transferCycleId: 'cycle-2' }),
  ];

  expect(listLabels({ embryos })).toEqual(['2027-01-21 transfer', '2027-01-04 period']);
});

it('lists a cost separately only when it has no visit', () => {
  const costs = [
    buildCost({ cycleId: cycle.id, visitId: 'visit-1' }),
    buildCost({ cycleId: cycle.id, date: '2027-01-09' }),
  ];
  const visits = joinVisitDetails([buildVisit({ id: 'visit-1' })], { ...NO_CHILDREN, costs });

  expect(listLabels({ visits, costs })).toEqual([
    '2027-01-09 cost',
    '2027-01-08 visit',
    '2027-01-04 period',
  ]);
});

it('dates the start, change and stop of a medicine in the zone of its plan', () => {
  const schedules = [
    buildMedicationSchedule({ effectiveAt: '2027-01-10T15:00:00.000Z' }),
    buildMedicationSchedule({ effectiveAt: '2027-01-12T16:00:00.000Z', dose: '225 IU' }),
    buildMedicationSchedule({ effectiveAt: '2027-01-15T03:00:00.000Z', times: [] }),
  ];

  expect(listLabels({ plans: [buildMedicationPlan({ id: 'plan-1' })], schedules })).toEqual([
    '2027-01-15 stop',
    '2027-01-13 change',
    '2027-01-11 start',
    '2027-01-04 period',
  ]);
});
