import type { Translation } from '../translation';

export const validation: Translation<'validation'> = {};
