import Papa from 'papaparse';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Unlike an apostrophe it is invisible, and unlike a space or a tab no importer trims it. */
const TEXT_PREFIX = '\u200B';

/** Excel with a Japanese locale also accepts the full-width operators. */
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

/** Text such as `007` or `1-2`, which a spreadsheet would convert to a number or a date. */
const NUMERIC_TEXT = /^\d[\d\s.,:/%-]*$/;

/** Keeps user text from being evaluated or converted by a spreadsheet. */
export function escapeCellText(text: string): string {
  return FORMULA_START.test(text) || NUMERIC_TEXT.test(text) ? TEXT_PREFIX + text : text;
}

/** Every string is quoted, so an importer that also splits on `;` or a tab cannot split one. */
export function formatCsv(rows: (string | number)[][]): string {
  const body = Papa.unparse(rows, { quotes: (cell) => typeof cell === 'string' && cell !== '' });
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}
