export type NumberInput =
  | { kind: 'number'; value: number }
  | { kind: 'empty' }
  /** A comma or space that may be a decimal separator or a typing error, as in `1,5`. */
  | { kind: 'ambiguous' }
  | { kind: 'invalid' };

const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
/** Japanese counts in units of 10,000: `10万`, `1.5万`, `1万2,000`. */
const TEN_THOUSANDS = /^(\d+(?:\.\d{1,4})?)万(\d,?\d{3})?$/;
const DIGITS_AND_SEPARATORS = /^-?\d[\d,. ]*$/;

/** Converts full-width characters to their ASCII forms and removes surrounding spaces. */
export function normalizeWidth(text: string): string {
  return text.normalize('NFKC').trim();
}

/** Reads a number as people type it. Any of `units` may precede or follow it, in either case. */
export function parseNumberInput(text: string, units: readonly string[] = []): NumberInput {
  // A Japanese keyboard in kana mode types 、。ー for the comma, period and minus keys.
  const normalizedText = normalizeWidth(text)
    .toLowerCase()
    .replaceAll('、', ',')
    .replaceAll('。', '.')
    .replace(/[ー−]/g, '-');
  if (normalizedText === '') {
    return { kind: 'empty' };
  }
  const digits = units.reduce(removeUnit, normalizedText);
  if (PLAIN_NUMBER.test(digits) || GROUPED_NUMBER.test(digits)) {
    return { kind: 'number', value: Number(digits.replaceAll(',', '')) };
  }
  const [, count, remainder = '0'] = TEN_THOUSANDS.exec(digits) ?? [];
  if (count !== undefined) {
    return {
      kind: 'number',
      value: Math.round(Number(count) * 10_000) + Number(remainder.replace(',', '')),
    };
  }
  return { kind: DIGITS_AND_SEPARATORS.test(digits) ? 'ambiguous' : 'invalid' };
}

function removeUnit(text: string, unit: string): string {
  const normalizedUnit = normalizeWidth(unit).toLowerCase();
  if (text.startsWith(normalizedUnit)) {
    return text.slice(normalizedUnit.length).trim();
  }
  return text.endsWith(normalizedUnit) ? text.slice(0, -normalizedUnit.length).trim() : text;
}
