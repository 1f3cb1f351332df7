import type { calendar as english } from '../en/calendar';
import type { Translation } from '../Translation';

export const calendar: Translation<typeof english> = {};
