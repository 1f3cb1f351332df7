import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseDate } from '@domain/dates';
import type { common } from './en/common';
import { i18n } from './i18n';

// These functions read the current language. A component that calls them also calls
// `useTranslation`, which renders it again when the language changes.

export type DateStyle = keyof typeof common.datePatterns;

// English and Japanese group digits identically.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 6 });

/** Lists format the same dates on every render, and date-fns parses the pattern on every call. */
const formattedDates = new Map<string, string>();

export function formatDate(date: string, style: DateStyle): string {
  const key = `${i18n.language} ${style} ${date}`;
  const locale = i18n.language === 'ja' ? ja : enUS;
  const text =
    formattedDates.get(key) ??
    format(parseDate(date), i18n.t(`common.datePatterns.${style}`), { locale });
  formattedDates.set(key, text);
  return text;
}

/** Includes the year only when it differs from the year of `currentDate`. */
export function formatShortDate(date: string, currentDate: string): string {
  return formatDate(date, date.slice(0, 4) === currentDate.slice(0, 4) ? 'monthDay' : 'full');
}

/** Formats `08:30` as `8:30`. */
export function formatTime(time: string): string {
  return time.replace(/^0/, '');
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function formatYen(amountYen: number): string {
  return `${amountYen < 0 ? '−' : ''}¥${formatNumber(Math.abs(amountYen))}`;
}

/** Joins the non-empty `parts` of a detail line. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(i18n.t('common.separator'));
}
