export const recurrence = {} as const;
