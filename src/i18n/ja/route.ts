import type { Translation } from '../translation';

export const route: Translation<'route'> = {};
