import isEqual from 'fast-deep-equal';

interface Row {
  id: unknown;
}

/**
 * Three-way merge of a form with a newer version of its records. Whatever the user changed from
 * `base` keeps the `local` value, and everything else takes the `remote` one. Arrays of objects
 * with an `id` merge row by row.
 */
export function mergeFormValues<Value>(base: Value, local: Value, remote: Value): Value;
export function mergeFormValues(base: unknown, local: unknown, remote: unknown): unknown {
  if (isEqual(local, base)) {
    return remote;
  }
  if (isRowList(base) && isRowList(local) && isRowList(remote)) {
    return mergeRows(base, local, remote);
  }
  if (isObject(base) && isObject(local) && isObject(remote)) {
    return Object.fromEntries(
      Object.keys(local).map((key) => [key, mergeFormValues(base[key], local[key], remote[key])]),
    );
  }
  return local;
}

function mergeRows(baseRows: Row[], localRows: Row[], remoteRows: Row[]): Row[] {
  const keptRows = localRows.flatMap((localRow) => {
    const baseRow = findRow(baseRows, localRow);
    const remoteRow = findRow(remoteRows, localRow);
    if (baseRow && remoteRow) {
      return [mergeFormValues(baseRow, localRow, remoteRow)];
    }
    const isDeletedRemotelyAndUntouched = isEqual(baseRow, localRow);
    return isDeletedRemotelyAndUntouched ? [] : [localRow];
  });
  const addedRows = remoteRows.filter((row) => !findRow(baseRows, row) && !findRow(localRows, row));
  return [...keptRows, ...addedRows];
}

function findRow(rows: Row[], { id }: Row): Row | undefined {
  return rows.find((row) => row.id === id);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isRowList(value: unknown): value is Row[] {
  return Array.isArray(value) && value.every((item) => isObject(item) && 'id' in item);
}
