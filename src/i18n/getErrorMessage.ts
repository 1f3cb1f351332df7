import { ApiError } from '@api/ApiError';
import { common } from './en/common';
import { i18n } from './i18n';

function isTranslatedCode(code: string): code is keyof typeof common.errors {
  return code in common.errors;
}

/** Translates the code of a failed request. The server's own text is never shown. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError && isTranslatedCode(error.code) ? error.code : 'unknown';
  return i18n.t(`common.errors.${code}`);
}
