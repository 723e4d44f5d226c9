import type { Translation } from '../translation';

export const schedule: Translation<'schedule'> = {};
