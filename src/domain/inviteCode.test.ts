import { parseInviteCode } from './inviteCode';

it.each([
  'K7QM4XOI',
  ' k7qm 4xoi ',
  'Ｋ７ＱＭー４ＸＯＩ',
  'K7QM-4X01',
  'tomoni://join/K7QM4XOI',
  'Join me: https://example.com/join/K7QM4XOI?openExternalBrowser=1 Code: K7QM 4XOI',
])('reads "%s" as K7QM4XOI', (text) => {
  expect(parseInviteCode(text)).toBe('K7QM4XOI');
});

it.each(['', 'K7QM4XO', 'K7QM4XOIA', 'K7QM4XO?'])('finds no code in "%s"', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});
