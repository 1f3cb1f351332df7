import type { costs as english } from '../en/costs';
import type { Translation } from '../Translation';

export const costs: Translation<typeof english> = {};
