import type { Translation } from '../translation';

export const genres: Translation<'genres'> = {};
