import type { claims as english } from '../en/claims';
import type { Translation } from '../Translation';

export const claims: Translation<typeof english> = {};
