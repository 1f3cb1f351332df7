import type { pregnancyTests as english } from '../en/pregnancyTests';
import type { Translation } from '../Translation';

export const pregnancyTests: Translation<typeof english> = {};
