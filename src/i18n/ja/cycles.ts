import type { cycles as english } from '../en/cycles';
import type { Translation } from '../Translation';

export const cycles: Translation<typeof english> = {};
