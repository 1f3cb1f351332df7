import { escapeCellText, formatCsv } from './formatCsv';

it.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '＝1+1', '\t=1+1', '=1\n+1', '007', '1-2'])(
  'prefixes %j with a zero-width space',
  (text) => {
    expect(escapeCellText(text)).toBe(`\u200B${text}`);
  },
);

it.each(['さくら薬局, "本店"', '7-Eleven', 'A=B', ''])('leaves %j unchanged', (text) => {
  expect(escapeCellText(text)).toBe(text);
});

it('writes a byte order mark, quoted text, bare numbers and CRLF', () => {
  expect(formatCsv([['a;=1', 'say "hi"', '', 12000]])).toBe('\uFEFF"a;=1","say ""hi""",,12000\r\n');
});
