import type { money as english } from '../en/money';
import type { Translation } from '../Translation';

export const money: Translation<typeof english> = {};
