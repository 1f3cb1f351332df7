import { groupBy, sortBy } from './collections';
import { sortLabTests } from './labValues';
import type { Cost, Follicle, LabValue, SemenAnalysis, SyncRecord, Visit } from './records';

export type VisitPurpose = NonNullable<Visit['purpose']>;
export type FollicleSide = Follicle['side'];

export const VISIT_PURPOSES = [
  'scan',
  'aih',
  'pregnancy_test',
  'other',
] as const satisfies VisitPurpose[];

/** Clinics report the right ovary first. */
export const FOLLICLE_SIDES = ['right', 'left'] as const satisfies FollicleSide[];

export const SEMEN_FIELDS = [
  'volumeMl',
  'concentrationMPerMl',
  'motilityPct',
  'morphologyPct',
] as const satisfies (keyof SemenAnalysis)[];

export type SemenField = (typeof SEMEN_FIELDS)[number];

export interface VisitChildren {
  follicles: readonly Follicle[];
  labValues: readonly LabValue[];
  semenAnalyses: readonly SemenAnalysis[];
  costs: readonly Cost[];
}

/** A visit with the records that refer to it. Follicles are ordered largest first. */
export interface VisitDetails extends VisitChildren {
  visit: Visit;
}

/** Joins each of `visits` with its `children`, and orders them by date and time. */
export function joinVisitDetails(
  visits: readonly Visit[],
  children: VisitChildren,
): VisitDetails[] {
  const follicles = groupBy(children.follicles, getVisitId);
  const labValues = groupBy(children.labValues, getVisitId);
  const semenAnalyses = groupBy(children.semenAnalyses, getVisitId);
  const costs = groupBy(children.costs, getVisitId);
  return sortBy(visits, (visit) => getVisitSortKey(visit) + visit.id).map((visit) => ({
    visit,
    follicles: sortBy(follicles.get(visit.id) ?? [], ({ sizeMm }) => sizeMm, 'descending'),
    labValues: sortLabTests(labValues.get(visit.id) ?? []),
    semenAnalyses: sortBy(semenAnalyses.get(visit.id) ?? [], ({ id }) => id),
    costs: sortBy(costs.get(visit.id) ?? [], ({ category, id }) => category + id),
  }));
}

/** A visit with no time sorts at the start of its date. */
export function getVisitSortKey({ date, time }: Pick<Visit, 'date' | 'time'>): string {
  return `${date}T${time ?? '00:00'}`;
}

export function listVisitRecords(details: VisitDetails): SyncRecord[] {
  const { visit, follicles, labValues, semenAnalyses, costs } = details;
  return [visit, ...follicles, ...labValues, ...semenAnalyses, ...costs];
}

function getVisitId({ visitId }: { visitId: string | null }): string | null {
  return visitId;
}
