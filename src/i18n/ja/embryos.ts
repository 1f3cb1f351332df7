import type { embryos as english } from '../en/embryos';
import type { Translation } from '../Translation';

export const embryos: Translation<typeof english> = {};
