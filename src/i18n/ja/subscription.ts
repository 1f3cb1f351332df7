import type { subscription as english } from '../en/subscription';
import type { Translation } from '../Translation';

export const subscription: Translation<typeof english> = {};
