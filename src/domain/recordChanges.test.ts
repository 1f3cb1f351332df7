import { buildCycle, buildFollicle } from '@test/factories';
import { buildListChanges, buildUpdateChanges } from './recordChanges';

const cycle = buildCycle({ id: 'cycle-1', step: 'ivf', label: null });

it('updates only the fields that differ', () => {
  expect(buildUpdateChanges('cycle', cycle, { step: 'ivf', label: 'New' })).toEqual([
    { operation: 'update', recordType: 'cycle', id: 'cycle-1', fields: { label: 'New' } },
  ]);
});

it('builds no change when no field differs', () => {
  expect(buildUpdateChanges('cycle', cycle, { step: 'ivf' })).toEqual([]);
});

it('turns stored records into the rows of a form', () => {
  const fields = { visitId: 'visit-1', side: 'left', sizeMm: 12 } as const;
  const records = [buildFollicle({ id: 'removed' }), buildFollicle({ id: 'edited', sizeMm: 11 })];

  const changes = buildListChanges('follicle', records, [
    { id: 'edited', fields },
    { id: 'added', fields },
  ]);

  expect(changes.map(({ operation, id }) => `${operation} ${id}`)).toEqual([
    'delete removed',
    'update edited',
    'create added',
  ]);
});
