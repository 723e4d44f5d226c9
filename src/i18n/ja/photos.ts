import type { Translation } from '../translation';

export const photos: Translation<'photos'> = {};
