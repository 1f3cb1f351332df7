import { groupBy, sortBy, sumBy } from '@domain/collections';
import { sumCosts } from '@domain/costs';
import { E2, getLabKey } from '@domain/labValues';
import type { Cost, Cycle, Embryo, IvfRecord, LabValue, SemenAnalysis } from '@domain/records';
import type { VisitDetails } from '@domain/visits';

export const COUNT_FIELDS = ['retrieved', 'mature', 'fertilised', 'frozen'] as const;

type CountField = (typeof COUNT_FIELDS)[number];

/** Null, undefined or an empty list means that nothing is recorded, which differs from zero. */
export interface CycleSummary extends Record<CountField, number | null> {
  cycle: Cycle;
  /** One value for each unit, since values in different units do not compare. */
  peakE2Values: LabValue[];
  maxEndometriumMm: number | null;
  transferred: number | null;
  latestSemenAnalysis: SemenAnalysis | undefined;
  costYen: number | null;
}

export interface ComparisonRecords {
  /** The earliest first. */
  visits: readonly VisitDetails[];
  ivfRecords: readonly IvfRecord[];
  embryos: readonly Embryo[];
  costs: readonly Cost[];
}

export function summarizeCycles(
  cycles: readonly Cycle[],
  records: ComparisonRecords,
): CycleSummary[] {
  const visitsByCycleId = groupBy(records.visits, ({ visit }) => visit.cycleId);
  const ivfRecordsByCycleId = groupBy(records.ivfRecords, ({ cycleId }) => cycleId);
  const embryosByCycleId = groupBy(records.embryos, ({ transferCycleId }) => transferCycleId);
  const costsByCycleId = groupBy(records.costs, ({ cycleId }) => cycleId);

  return cycles.map((cycle) => {
    const visits = visitsByCycleId.get(cycle.id) ?? [];
    const ivfRecords = ivfRecordsByCycleId.get(cycle.id) ?? [];
    const costs = costsByCycleId.get(cycle.id);
    const thicknesses = visits.flatMap(({ visit }) => visit.endometriumMm ?? []);
    return {
      cycle,
      peakE2Values: listPeakE2Values(visits),
      maxEndometriumMm: thicknesses.length > 0 ? Math.max(...thicknesses) : null,
      retrieved: sumKnownCounts(ivfRecords, 'retrieved'),
      mature: sumKnownCounts(ivfRecords, 'mature'),
      fertilised: sumKnownCounts(ivfRecords, 'fertilised'),
      frozen: sumKnownCounts(ivfRecords, 'frozen'),
      transferred: embryosByCycleId.get(cycle.id)?.length ?? null,
      latestSemenAnalysis: visits.flatMap(({ semenAnalyses }) => semenAnalyses).at(-1),
      costYen: costs ? sumCosts(costs) : null,
    };
  });
}

function listPeakE2Values(visits: readonly VisitDetails[]): LabValue[] {
  const e2Values = visits
    .flatMap(({ labValues }) => labValues)
    .filter(({ name }) => getLabKey(name) === getLabKey(E2.name));
  return [...groupBy(e2Values, ({ unit }) => getLabKey(unit)).values()].flatMap((values) =>
    sortBy(values, ({ value }) => value).slice(-1),
  );
}

function sumKnownCounts(ivfRecords: readonly IvfRecord[], field: CountField): number | null {
  const counts = ivfRecords.flatMap((ivfRecord) => ivfRecord[field] ?? []);
  return counts.length > 0 ? sumBy(counts, (count) => count) : null;
}
