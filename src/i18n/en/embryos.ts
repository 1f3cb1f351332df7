export const embryos = {} as const;
