import type { CostCategory } from '@domain/costs';
import { buildListChanges, buildSaveChanges } from '@domain/recordChanges';
import { createRecordId, type RecordChange, type RecordFields, type Visit } from '@domain/records';
import { SEMEN_FIELDS, type VisitDetails } from '@domain/visits';
import type { VisitFormOutput } from './visitForm';

/** The changes that turn `stored`, which is undefined for a new visit, into the form's `output`. */
export function buildVisitChanges(
  stored: VisitDetails | undefined,
  output: VisitFormOutput,
): RecordChange[] {
  const { follicles, labValues, semenAnalyses, costs, ...visitFields } = output;
  const visitId = stored?.visit.id ?? createRecordId();
  const purposeText = output.purpose === 'other' ? output.purposeText : null;

  const follicleRows = follicles.flatMap(({ id, side, sizeMm }) =>
    sizeMm === null ? [] : { id, fields: { visitId, side, sizeMm } },
  );
  const labValueRows = labValues.flatMap(({ id, name, unit, value }) =>
    value === null ? [] : { id, fields: { visitId, name, unit, ...value } },
  );
  const semenAnalysisRows = semenAnalyses
    .filter((row) => SEMEN_FIELDS.some((field) => row[field] !== null))
    .map(({ id, ...fields }) => ({ id, fields: { visitId, ...fields } }));
  const costRows = costs.map((row) => ({
    id: row.id,
    fields: { ...getCostFields(row, stored, output), visitId },
  }));

  return [
    ...buildSaveChanges('visit', stored?.visit, { ...visitFields, purposeText }, visitId),
    ...buildListChanges('follicle', stored?.follicles ?? [], follicleRows),
    ...buildListChanges('labValue', stored?.labValues ?? [], labValueRows),
    ...buildListChanges('semenAnalysis', stored?.semenAnalyses ?? [], semenAnalysisRows),
    ...buildListChanges('cost', stored?.costs ?? [], costRows),
  ];
}

/**
 * The date and cycle of the cost `costId` once its visit is saved as `editedVisit`. Each follows
 * the visit, unless the stored cost has one of its own, as a later payment does.
 */
export function getCostDateAndCycle(
  costId: string,
  stored: VisitDetails | undefined,
  editedVisit: Pick<Visit, 'date' | 'cycleId'>,
): Pick<RecordFields<'cost'>, 'date' | 'cycleId'> {
  const cost = stored?.costs.find(({ id }) => id === costId);
  return {
    date: cost && cost.date !== stored?.visit.date ? cost.date : editedVisit.date,
    cycleId: cost && cost.cycleId !== stored?.visit.cycleId ? cost.cycleId : editedVisit.cycleId,
  };
}

/** The payee of a visit's cost whose own field is left empty. */
export function getDefaultPayee(category: CostCategory | null, clinic: string | null): string {
  return category === 'transport' ? '' : (clinic ?? '');
}

function getCostFields(
  { id, fields }: VisitFormOutput['costs'][number],
  stored: VisitDetails | undefined,
  output: VisitFormOutput,
): Omit<RecordFields<'cost'>, 'visitId'> {
  return {
    ...fields,
    ...getCostDateAndCycle(id, stored, output),
    payee: fields.payee || getDefaultPayee(fields.category, output.clinic),
  };
}
