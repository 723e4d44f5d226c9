import type { Translation } from '../translation';

export const copy: Translation<'copy'> = {};
