import type { partner as english } from '../en/partner';
import type { Translation } from '../Translation';

export const partner: Translation<typeof english> = {};
