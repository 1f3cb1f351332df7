import { mergeFormValues } from './mergeFormValues';

const firstRow = { id: 'a', size: '10', side: 'left' };
const secondRow = { id: 'b', size: '12', side: 'left' };

it('takes the remote value of an untouched field and keeps a typed one', () => {
  const merged = mergeFormValues(
    { payee: 'Clinic', note: '' },
    { payee: 'Clinic', note: 'typed' },
    { payee: 'Pharmacy', note: 'remote' },
  );

  expect(merged).toEqual({ payee: 'Pharmacy', note: 'typed' });
});

it('keeps rows that both sides added', () => {
  expect(mergeFormValues([], [firstRow], [secondRow])).toEqual([firstRow, secondRow]);
});

it('merges the fields of one row', () => {
  const merged = mergeFormValues(
    [firstRow],
    [{ ...firstRow, size: '11' }],
    [{ ...firstRow, side: 'right' }],
  );

  expect(merged).toEqual([{ id: 'a', size: '11', side: 'right' }]);
});

it('keeps a row removed after the user removed it', () => {
  expect(mergeFormValues([firstRow], [], [firstRow, secondRow])).toEqual([secondRow]);
});

it('drops an untouched row that was deleted remotely', () => {
  expect(mergeFormValues([firstRow], [firstRow, secondRow], [])).toEqual([secondRow]);
});

it('keeps an edited row that was deleted remotely', () => {
  const editedRow = { ...firstRow, size: '11' };

  expect(mergeFormValues([firstRow], [editedRow], [])).toEqual([editedRow]);
});
