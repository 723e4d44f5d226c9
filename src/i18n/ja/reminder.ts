import type { Translation } from '../translation';

export const reminder: Translation<'reminder'> = {};
