export const unsavedChanges = {} as const;
