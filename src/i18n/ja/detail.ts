import type { Translation } from '../translation';

export const detail: Translation<'detail'> = {};
