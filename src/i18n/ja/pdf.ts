import type { Translation } from '../translation';

export const pdf: Translation<'pdf'> = {};
