export const pregnancyTests = {} as const;
