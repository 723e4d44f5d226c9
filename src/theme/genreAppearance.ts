import type { MaterialDesignIconsIconName as IconName } from '@react-native-vector-icons/material-design-icons/static';

import type { GenreGroup } from '../domain/genres/builtInGenres';
import { getGenreGroup, isGenreIconKey } from '../domain/genres/genre';
import type { Tone } from './colors';

const GROUP_TONES: Record<GenreGroup, Tone> = {
  music: 'violet',
  stage: 'rose',
  food: 'amber',
  travel: 'blue',
  outdoors: 'green',
  sports: 'blue',
  culture: 'teal',
  social: 'rose',
};

/** Returns a green calendar icon when `iconKey` is null or is not a genre icon. */
export function getGenreAppearance(iconKey: string | null): { icon: IconName; tone: Tone } {
  const group = iconKey === null ? undefined : getGenreGroup(iconKey);
  return {
    icon: iconKey !== null && isGenreIconKey(iconKey) ? iconKey : 'calendar-star-outline',
    tone: group ? GROUP_TONES[group] : 'green',
  };
}
