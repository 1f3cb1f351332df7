import { normalizeWidth } from './numberInput';

const CODE_PATTERN = /^[A-Z2-9]{8}$/;
const CODE_IN_LINK = /\/JOIN\/([A-Z0-9]{8})(?![A-Z0-9])/;
/** Spaces, the Unicode hyphens and dashes, and the long-vowel mark of a kana keyboard. */
const SEPARATORS = /[\s\-‐-―−ー]/g;

/** Reads a typed code, or a pasted link or message. Returns null if `text` holds no code. */
export function parseInviteCode(text: string): string | null {
  const upperCaseText = normalizeWidth(text).toUpperCase();
  const code = (CODE_IN_LINK.exec(upperCaseText)?.[1] ?? upperCaseText)
    .replace(SEPARATORS, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I');
  return CODE_PATTERN.test(code) ? code : null;
}

/** Splits the code into two groups of four. */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
