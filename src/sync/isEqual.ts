/** Compares two JSON values. The order of an object's keys does not matter. */
export function isEqual(left: unknown, right: unknown): boolean {
  if (left === right || !isObject(left) || !isObject(right)) {
    return left === right;
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length && keys.every((key) => isEqual(left[key], right[key]))
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
