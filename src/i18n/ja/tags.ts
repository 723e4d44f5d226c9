import type { Translation } from '../translation';

export const tags: Translation<'tags'> = {};
