import type { SyncRecord } from '@domain/records';
import type { RejectedMutation } from '@hooks/queries/useRejectedMutations';
import { buildCycle, buildFollicle, buildVisit, toCreateChange } from '@test/factories';
import { buildRestoration } from './buildRestoration';

function buildRejection(record: SyncRecord): RejectedMutation {
  const rejectedAt = '2027-01-11T00:00:00.000Z';
  return {
    id: record.id,
    change: toCreateChange(record),
    record,
    code: 'record_deleted',
    rejectedAt,
  };
}

it('moves rejected children to the restored parent', () => {
  const visit = buildVisit();
  const follicle = buildFollicle({ visitId: visit.id });

  const { changes } = buildRestoration(visit, [visit, follicle].map(buildRejection));

  expect(changes[1]).toMatchObject({ recordType: 'follicle', fields: { visitId: changes[0]?.id } });
});

it('restores an active cycle as closed', () => {
  const { changes } = buildRestoration(buildCycle({ status: 'active' }), []);

  expect(changes).toMatchObject([{ fields: { status: 'closed', outcome: 'unknown' } }]);
});

it('restores the latest of several rejected edits', () => {
  const firstVersion = buildVisit({ note: 'first' });
  const versions = [firstVersion, { ...firstVersion, note: 'second' }];

  const { changes } = buildRestoration(firstVersion, versions.map(buildRejection));

  expect(changes).toMatchObject([{ fields: { note: 'second' } }]);
});
