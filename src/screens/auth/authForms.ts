import { z } from 'zod';
import { requiredTextSchema } from '@components/form/fieldSchemas';
import { normalizeWidth } from '@domain/numberInput';
import { i18n } from '@i18n/i18n';

export const SIGN_IN_CODE_LENGTH = 6;

const emailError = { error: () => i18n.t('auth.welcome.invalidEmail') };

export const emailFormSchema = z.object({
  email: z
    .string()
    .transform((text) => normalizeWidth(text).toLowerCase())
    // Some Japanese carrier addresses have consecutive dots, which the default pattern refuses.
    .pipe(
      z.email({ ...emailError, pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/ }).max(254, emailError),
    ),
});

export function normalizeSignInCode(text: string): string {
  return normalizeWidth(text).replace(/\D/g, '');
}

export const signInCodeFormSchema = z.object({
  code: z
    .string()
    .transform(normalizeSignInCode)
    .refine((code) => code.length === SIGN_IN_CODE_LENGTH, {
      error: () => i18n.t('auth.code.incomplete'),
    }),
});

export const displayNameFormSchema = z.object({ displayName: requiredTextSchema(40) });
