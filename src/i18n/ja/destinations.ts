import type { Translation } from '../translation';

export const destinations: Translation<'destinations'> = {};
