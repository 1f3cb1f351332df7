import { buildEmbryo, buildIvfRecord } from '@test/factories';
import {
  buildUndoTransferChanges,
  fillFrozenCounts,
  getDefaultStage,
  listTransfers,
} from './embryos';

function buildTransferredEmbryo(id: string, transferDate: string) {
  return buildEmbryo({ id, status: 'transferred', transferDate, transferCycleId: 'cycle-1' });
}

it.each([
  [3, 'cleavage'],
  [4, 'morula'],
  [5, 'blastocyst'],
])('defaults day %i to the stage %s', (day, expectedStage) => {
  expect(getDefaultStage(day)).toBe(expectedStage);
});

it('groups transferred embryos by date, the earliest first', () => {
  const transfers = listTransfers([
    buildTransferredEmbryo('c', '2027-03-15'),
    buildTransferredEmbryo('a', '2027-01-14'),
    buildEmbryo({ status: 'frozen' }),
    buildTransferredEmbryo('b', '2027-01-14'),
  ]);

  expect(transfers).toMatchObject([
    { cycleId: 'cycle-1', date: '2027-01-14', embryos: [{ id: 'a' }, { id: 'b' }] },
    { cycleId: 'cycle-1', date: '2027-03-15', embryos: [{ id: 'c' }] },
  ]);
});

it.each([
  ['2027-01-14', 'fresh'],
  ['2027-03-15', 'frozen'],
])('undoes a day-5 transfer on %s, after a retrieval on 9 January, to %s', (date, status) => {
  const ivfRecord = buildIvfRecord({ id: 'ivfRecord-1', retrievalDate: '2027-01-09' });

  const changes = buildUndoTransferChanges([buildTransferredEmbryo('a', date)], [ivfRecord]);

  expect(changes).toMatchObject([
    { fields: { status, transferDate: null, transferCycleId: null } },
  ]);
});

it.each([
  [null, 2],
  [5, 5],
])('shows a frozen count of %s as %d with one frozen and one thawed embryo', (frozen, expected) => {
  const ivfRecord = buildIvfRecord({ id: 'ivfRecord-1', retrievalDate: '2027-01-09', frozen });
  const embryos = [
    buildEmbryo({ status: 'frozen' }),
    buildTransferredEmbryo('thawed', '2027-03-15'),
    buildTransferredEmbryo('fresh', '2027-01-14'),
  ];

  expect(fillFrozenCounts([ivfRecord], embryos)).toMatchObject([{ frozen: expected }]);
});
