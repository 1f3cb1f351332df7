import { parseNumberInput } from './numberInput';

const YEN_UNITS = ['¥', '円'];

it.each([
  '12000',
  '１２，０００',
  '12,000',
  '¥12,000',
  '￥１２０００',
  '12000円',
  '1.2万円',
  '1万2,000',
  ' 12000　',
  '12、000',
])('reads "%s" as 12000', (text) => {
  expect(parseNumberInput(text, YEN_UNITS)).toEqual({ kind: 'number', value: 12000 });
});

it.each(['8.4', '８．４', '８。４', '8.4 MM'])('reads "%s" as 8.4', (text) => {
  expect(parseNumberInput(text, ['mm'])).toEqual({ kind: 'number', value: 8.4 });
});

it.each(['1,5', '0,500', '12,00', '1.234,5', '12 5'])('reports "%s" as ambiguous', (text) => {
  expect(parseNumberInput(text)).toEqual({ kind: 'ambiguous' });
});

it.each(['abc', '1e3', '0x10', 'NaN', '円', '1円2'])('reports "%s" as invalid', (text) => {
  expect(parseNumberInput(text, YEN_UNITS)).toEqual({ kind: 'invalid' });
});

it('reports spaces as empty, not as zero', () => {
  expect(parseNumberInput(' 　')).toEqual({ kind: 'empty' });
});
