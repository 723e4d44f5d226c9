import type { Translation } from '../translation';

export const recurrence: Translation<'recurrence'> = {};
