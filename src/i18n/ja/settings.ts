import type { Translation } from '../translation';

export const settings: Translation<'settings'> = { title: '設定' };
