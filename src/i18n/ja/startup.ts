import type { Translation } from '../translation';

export const startup: Translation<'startup'> = {};
