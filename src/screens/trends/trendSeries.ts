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
  endometrium: Trend;
  labs: LabTrend[];
}

/** The records of every cycle. */
export interface TrendRecords {
  visits: readonly VisitDetails[];
  pregnancyTests: readonly PregnancyTest[];
}

type Measurements = {
  follicles: FolliclePoint[];
  endometrium: TrendPoint[];
  labs: (TrendPoint & LabTest)[];
};

interface DatedValue {
  date: string;
  value: number;
  comparator: Comparator | null;
}

/**
 * The previous cycle of the same step that has results. A cycle with follicles prefers another,
 * so that a stimulation is not drawn over the frozen transfer that came before it.
 */
export function findDefaultOverlayCycle(
  cycle: Cycle,
  cycles: readonly Cycle[],
  records: TrendRecords,
): Cycle | undefined {
  const earlierCycles = sortBy(
    cycles.filter(({ step, startDate }) => step === cycle.step && startDate < cycle.startDate),
    ({ startDate }) => startDate,
    'descending',
  );
  const hasFollicles = (candidate: Cycle): boolean =>
    listMeasurements(candidate, records).follicles.length > 0;
  const hasResults = (candidate: Cycle): boolean =>
    Object.values(listMeasurements(candidate, records)).flat().length > 0;
  return (
    (hasFollicles(cycle) && earlierCycles.find(hasFollicles)) || earlierCycles.find(hasResults)
  );
}

export function buildCycleTrends(
  cycle: Cycle,
  overlayCycle: Cycle | undefined,
  records: TrendRecords,
): CycleTrends {
  const measurements = listMeasurements(cycle, records);
  const overlayMeasurements = overlayCycle && listMeasurements(overlayCycle, records);

  function buildTrend<Point extends TrendPoint>(
    selectPoints: (source: Measurements) => Point[],
  ): Trend<Point> {
    const overlayPoints = overlayMeasurements ? selectPoints(overlayMeasurements) : [];
    return {
      points: selectPoints(measurements),
      overlay:
        overlayCycle && overlayPoints.length > 0
          ? { cycle: overlayCycle, points: overlayPoints }
          : undefined,
    };
  }

  const labTests = new Map(measurements.labs.map((test) => [getTestKey(test), test]));
  const labTrends = [...labTests].map(([key, { name, unit }]) => ({
    key,
    name: findLabPreset(name)?.name ?? name,
    unit,
    ...buildTrend(({ labs }) => labs.filter((test) => getTestKey(test) === key)),
  }));
  return {
    follicles: buildTrend(({ follicles }) => follicles),
    endometrium: buildTrend(({ endometrium }) => endometrium),
    labs: sortLabTests(labTrends),
  };
}

/** The largest point of each day. */
export function listDailyMaxima(points: readonly TrendPoint[]): TrendPoint[] {
  return [...groupBy(points, ({ day }) => day).values()].flatMap((dayPoints) =>
    sortBy(dayPoints, ({ value }) => value).slice(-1),
  );
}

function listMeasurements(cycle: Cycle, records: TrendRecords): Measurements {
  const visits = records.visits.filter(({ visit }) => visit.cycleId === cycle.id);
  const pregnancyTests = records.pregnancyTests.filter(({ cycleId }) => cycleId === cycle.id);
  return {
    follicles: toPoints(cycle, listFollicleSizes(visits)),
    endometrium: toPoints(cycle, listEndometriumValues(visits)),
    labs: toPoints(cycle, listLabValues(visits, pregnancyTests)),
  };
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

function listEndometriumValues(visits: VisitDetails[]): DatedValue[] {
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
