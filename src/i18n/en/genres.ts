export const genres = {} as const;
