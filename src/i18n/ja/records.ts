import type { records as english } from '../en/records';
import type { Translation } from '../Translation';

export const records: Translation<typeof english> = {};
