import { sortBy } from './collections';
import { getLabKey, HCG, type LabResult } from './labValues';
import type { LabValue, PregnancyTest, Visit } from './records';

// These thresholds only decide whether a prediction or an age is shown. No screen labels a value.
const POSITIVE_HCG_MIU_PER_ML = 25;
const FALLEN_HCG_RATIO = 0.5;

/** In display order. On one date, a later kind overrides an earlier one. */
export const TEST_KINDS = ['urine', 'blood', 'ultrasound'] as const;

/** A pregnancy test, or a visit's hCG value in the form of one. */
export type TestResult = Omit<PregnancyTest, 'recordType' | 'updatedBy' | 'revision'>;

export interface TestRecords {
  pregnancyTests: readonly PregnancyTest[];
  visits: readonly Visit[];
  labValues: readonly LabValue[];
}

/** A pregnancy test stores no comparator, so a result below the detection limit becomes zero. */
export function toHcgValue({ comparator, value }: LabResult): number {
  return comparator === '<' ? 0 : value;
}

/**
 * The pregnancy tests of the cycle `cycleId` and its visits' hCG values, the earliest first.
 * An hCG value before the first test is omitted, since it can come from an hCG injection.
 */
export function listTestResults(cycleId: string, records: TestRecords): TestResult[] {
  const tests = records.pregnancyTests.filter((test) => test.cycleId === cycleId);
  const visits = records.visits.filter((visit) => visit.cycleId === cycleId);
  const testVisits = visits.filter(({ purpose }) => purpose === 'pregnancy_test');
  const [firstTestDate] = [...tests, ...testVisits].map(({ date }) => date).sort();
  if (firstTestDate === undefined) {
    return [];
  }
  const visitResults = visits
    .filter(({ date }) => date >= firstTestDate)
    .flatMap((visit) => listVisitHcgResults(visit, records.labValues));
  return sortResults([...tests, ...visitResults]);
}

function listVisitHcgResults(visit: Visit, labValues: readonly LabValue[]): TestResult[] {
  return labValues
    .filter((labValue) => labValue.visitId === visit.id && isHcg(labValue))
    .map((labValue) => ({
      id: labValue.id,
      updatedAt: labValue.updatedAt,
      cycleId: visit.cycleId,
      date: visit.date,
      kind: 'blood',
      urineResult: null,
      hcg: toHcgValue(labValue),
      sacMm: null,
      heartbeat: 'unchecked',
    }));
}

function isHcg({ name, unit }: LabValue): boolean {
  return getLabKey(name) === getLabKey(HCG.name) && getLabKey(unit) === getLabKey(HCG.unit);
}

/** Whether the latest conclusive result is positive, unless a heartbeat or hCG contradicts it. */
export function hasPositiveResult(results: readonly TestResult[]): boolean {
  const sortedResults = sortResults(results);
  const heartbeats = sortedResults
    .map(({ heartbeat }) => heartbeat)
    .filter((heartbeat) => heartbeat !== 'unchecked');
  // hCG falls late in the first trimester of every pregnancy, so a heartbeat takes precedence.
  const isContradicted = heartbeats.includes('yes')
    ? heartbeats.at(-1) === 'no'
    : hasFallenHcg(sortedResults);
  const conclusions = sortedResults.flatMap((result) => getConclusion(result) ?? []);
  return !isContradicted && conclusions.at(-1) === 'positive';
}

function sortResults(results: readonly TestResult[]): TestResult[] {
  return sortBy(
    results,
    ({ date, kind, updatedAt }) => `${date} ${TEST_KINDS.indexOf(kind)} ${updatedAt}`,
  );
}

function hasFallenHcg(sortedResults: readonly TestResult[]): boolean {
  const values = sortedResults.flatMap(({ hcg }) => hcg ?? []);
  const peakValue = Math.max(0, ...values);
  const latestValue = values.at(-1) ?? 0;
  return peakValue >= POSITIVE_HCG_MIU_PER_ML && latestValue <= peakValue * FALLEN_HCG_RATIO;
}

/** Null for an inconclusive result. An early ultrasound that finds nothing is inconclusive. */
function getConclusion(result: TestResult): 'positive' | 'negative' | null {
  switch (result.kind) {
    case 'urine':
      return result.urineResult === 'unclear' ? null : result.urineResult;
    case 'blood':
      if (result.hcg === null) {
        return null;
      }
      return result.hcg >= POSITIVE_HCG_MIU_PER_ML ? 'positive' : 'negative';
    case 'ultrasound':
      return result.heartbeat === 'yes' || (result.sacMm ?? 0) > 0 ? 'positive' : null;
  }
}
