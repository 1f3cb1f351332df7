import { groupBy, sortBy } from '@domain/collections';
import { getCycleDay } from '@domain/cycles';
import {
  findLabPreset,
  getLabKey,
  HCG,
  sortLabTests,
  type Comparator,
  type LabTest,
} from '@domain/labValues';
import type { Cycle, PregnancyTest } from '@domain/records';
import type { FollicleSide, VisitDetails } from '@domain/visits';

export interface TrendPoint {
  day: number;
  value: number;
  comparator: Comparator | null;
}

export interface FolliclePoint extends TrendPoint {
  side: FollicleSide;
}

/** The points of one measurement in one cycle, by day, and those of an earlier cycle. */
export interface Trend<Point extends TrendPoint = TrendPoint> {
  points: Point[];
  overlay: { cycle: Cycle; points: Point[] } | undefined;
}

/** One test in one unit. The same test in another unit is another trend. */
export interface LabTrend extends Trend, LabTest {
  key: string;
}

export interface CycleTrends {
  follicles: Trend<FolliclePoint>;
  lining: Trend;
  labs: LabTrend[];
}

/** The records of every cycle. */
export interface TrendRecords {
  cycles: readonly Cycle[];
  visits: readonly VisitDetails[];
  pregnancyTests: readonly PregnancyTest[];
}

interface DatedValue {
  date: string;
  value: number;
  comparator: Comparator | null;
}

/** Each overlay is the latest earlier cycle of the same step that has the measurement. */
export function buildCycleTrends(
  cycle: Cycle,
  { cycles, visits, pregnancyTests }: TrendRecords,
): CycleTrends {
  const visitsByCycleId = groupBy(visits, ({ visit }) => visit.cycleId);
  const testsByCycleId = groupBy(pregnancyTests, ({ cycleId }) => cycleId);
  const earlierCycles = sortBy(
    cycles.filter(({ step, startDate }) => step === cycle.step && startDate < cycle.startDate),
    ({ startDate }) => startDate,
    'descending',
  );

  function buildTrend<Value extends DatedValue>(
    listValues: (cycleId: string) => Value[],
  ): Trend<Value & TrendPoint> {
    const overlayCycle = earlierCycles.find(({ id }) => listValues(id).length > 0);
    return {
      points: toPoints(cycle, listValues(cycle.id)),
      overlay: overlayCycle && {
        cycle: overlayCycle,
        points: toPoints(overlayCycle, listValues(overlayCycle.id)),
      },
    };
  }

  const listVisits = (cycleId: string): VisitDetails[] => visitsByCycleId.get(cycleId) ?? [];
  const listCycleLabValues = (cycleId: string): (DatedValue & LabTest)[] =>
    listLabValues(listVisits(cycleId), testsByCycleId.get(cycleId) ?? []);
  const labTests = new Map(listCycleLabValues(cycle.id).map((test) => [getTestKey(test), test]));

  return {
    follicles: buildTrend((cycleId) => listFollicleSizes(listVisits(cycleId))),
    lining: buildTrend((cycleId) => listLiningValues(listVisits(cycleId))),
    labs: sortLabTests(
      [...labTests].map(([key, { name, unit }]) => ({
        key,
        name: findLabPreset(name)?.name ?? name,
        unit,
        ...buildTrend((cycleId) =>
          listCycleLabValues(cycleId).filter((test) => getTestKey(test) === key),
        ),
      })),
    ),
  };
}

/** The largest point of each day. */
export function listDailyMaxima(points: readonly TrendPoint[]): TrendPoint[] {
  return [...groupBy(points, ({ day }) => day).values()].flatMap((dayPoints) =>
    sortBy(dayPoints, ({ value }) => value).slice(-1),
  );
}

function toPoints<Value extends DatedValue>(cycle: Cycle, values: Value[]): (Value & TrendPoint)[] {
  return sortBy(values, ({ date }) => date).map((value) => ({
    ...value,
    day: getCycleDay(cycle, value.date),
  }));
}

function getTestKey({ name, unit }: LabTest): string {
  return `${getLabKey(name)}\n${getLabKey(unit)}`;
}

function listFollicleSizes(visits: VisitDetails[]): (DatedValue & { side: FollicleSide })[] {
  return visits.flatMap(({ visit: { date }, follicles }) =>
    follicles.map(({ side, sizeMm }) => ({ date, side, value: sizeMm, comparator: null })),
  );
}

function listLiningValues(visits: VisitDetails[]): DatedValue[] {
  return visits.flatMap(({ visit: { date, endometriumMm } }) =>
    endometriumMm === null ? [] : { date, value: endometriumMm, comparator: null },
  );
}

/** An hCG result that is both a visit's lab value and a pregnancy test counts once. */
function listLabValues(
  visits: VisitDetails[],
  pregnancyTests: PregnancyTest[],
): (DatedValue & LabTest)[] {
  const visitValues = visits.flatMap(({ visit: { date }, labValues }) =>
    labValues.map(({ name, unit, value, comparator }) => ({ date, name, unit, value, comparator })),
  );
  const hcgValues = pregnancyTests
    .flatMap(({ date, hcg }) =>
      hcg === null ? [] : { ...HCG, date, value: hcg, comparator: null },
    )
    .filter(
      (hcgValue) =>
        !visitValues.some(
          (visitValue) =>
            visitValue.date === hcgValue.date &&
            visitValue.value === hcgValue.value &&
            getTestKey(visitValue) === getTestKey(HCG),
        ),
    );
  return [...visitValues, ...hcgValues];
}
