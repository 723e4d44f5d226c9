import type { Translation } from '../translation';

export const exchange: Translation<'exchange'> = {};
