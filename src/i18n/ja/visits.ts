import type { visits as english } from '../en/visits';
import type { Translation } from '../Translation';

export const visits: Translation<typeof english> = {};
