import type { medicines as english } from '../en/medicines';
import type { Translation } from '../Translation';

export const medicines: Translation<typeof english> = {};
