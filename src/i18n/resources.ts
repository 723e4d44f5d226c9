import { en } from './en';
import { ja } from './ja';

export const resources = { en, ja };

export type Language = keyof typeof resources;
