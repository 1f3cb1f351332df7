import type { Cost } from '@domain/records';
import type { VisitDetails } from '@domain/visits';
import { buildCost, buildFollicle, buildLabValue, buildVisit } from '@test/factories';
import { createSemenAnalysisRow } from './resultSchemas';
import { buildVisitChanges } from './visitChanges';
import { toVisitFormValues, visitFormSchema, type VisitFormValues } from './visitForm';

const visit = buildVisit({ id: 'visit-1', date: '2027-01-08' });

function buildDetails(children: Partial<VisitDetails> = {}): VisitDetails {
  return { visit, follicles: [], labValues: [], semenAnalyses: [], costs: [], ...children };
}

function buildVisitCost(overrides: Partial<Cost>): Cost {
  return buildCost({ id: 'cost-1', visitId: visit.id, cycleId: visit.cycleId, ...overrides });
}

function buildChanges(stored: VisitDetails, edits: Partial<VisitFormValues>) {
  return buildVisitChanges(
    stored,
    visitFormSchema.parse({ ...toVisitFormValues(stored), ...edits }),
  );
}

it('changes nothing for an untouched form', () => {
  const stored = buildDetails({
    follicles: [buildFollicle()],
    labValues: [buildLabValue({ value: 1520.4, comparator: '>' })],
    costs: [buildVisitCost({})],
  });

  expect(buildChanges(stored, {})).toEqual([]);
});

it('saves no row that has no measurement', () => {
  const changes = buildChanges(buildDetails(), {
    follicles: [{ id: 'follicle-1', side: 'left', sizeMm: ' ' }],
    labValues: [{ id: 'lab-1', name: 'E2', unit: 'pg/mL', value: '' }],
    semenAnalyses: [createSemenAnalysisRow('semen-1')],
  });

  expect(changes).toEqual([]);
});

it('drops the purpose text unless the purpose is "other"', () => {
  const changes = buildChanges(buildDetails(), { purpose: 'scan', purposeText: 'Counselling' });

  expect(changes).toEqual([
    { operation: 'update', recordType: 'visit', id: 'visit-1', fields: { purpose: 'scan' } },
  ]);
});

it('moves a cost that was paid on the date of the visit', () => {
  const stored = buildDetails({ costs: [buildVisitCost({ date: '2027-01-08' })] });

  expect(buildChanges(stored, { date: '2027-01-09' })).toContainEqual({
    operation: 'update',
    recordType: 'cost',
    id: 'cost-1',
    fields: { date: '2027-01-09' },
  });
});

it('keeps the date of a cost that was paid later', () => {
  const stored = buildDetails({ costs: [buildVisitCost({ date: '2027-01-20' })] });

  expect(buildChanges(stored, { date: '2027-01-09' })).toMatchObject([{ recordType: 'visit' }]);
});

it('moves a cost to the new cycle of its visit', () => {
  const stored = buildDetails({ costs: [buildVisitCost({})] });

  expect(buildChanges(stored, { cycleId: 'cycle-2' })).toContainEqual({
    operation: 'update',
    recordType: 'cost',
    id: 'cost-1',
    fields: { cycleId: 'cycle-2' },
  });
});
