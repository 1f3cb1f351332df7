import type { trends as english } from '../en/trends';
import type { Translation } from '../Translation';

export const trends: Translation<typeof english> = {};
