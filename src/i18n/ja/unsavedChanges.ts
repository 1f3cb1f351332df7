import type { unsavedChanges as english } from '../en/unsavedChanges';
import type { Translation } from '../Translation';

export const unsavedChanges: Translation<typeof english> = {};
