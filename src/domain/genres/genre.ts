import * as z from 'zod';

import { normalizeSearchText } from '../search';
import { idSchema, createErrorParams, textSchema } from '../validation';
import { BUILT_IN_GENRES, type BuiltInGenre, type GenreGroup } from './builtInGenres';

const MAX_GENRE_NAME_LENGTH = 30;

/** A user genre takes its icon from the built-in genres. */
type GenreIconKey = BuiltInGenre['iconKey'];

export const DEFAULT_GENRE_ICON_KEY: GenreIconKey = 'star-outline';

const GENRES_BY_ID = new Map(BUILT_IN_GENRES.map(genre => [genre.id, genre]));
const GROUPS_BY_ICON_KEY = new Map<string, GenreGroup>(
  BUILT_IN_GENRES.map(genre => [genre.iconKey, genre.group]),
);

export function findBuiltInGenre(genreId: string): BuiltInGenre | undefined {
  return GENRES_BY_ID.get(genreId);
}

export function isGenreIconKey(iconKey: string): iconKey is GenreIconKey {
  return GROUPS_BY_ICON_KEY.has(iconKey);
}

/** Returns undefined when `iconKey` is not a genre icon. */
export function getGenreGroup(iconKey: string): GenreGroup | undefined {
  return GROUPS_BY_ICON_KEY.get(iconKey);
}

export const genreSchema = z.object({
  id: idSchema,
  name: textSchema
    .min(1, createErrorParams('nameRequired'))
    .max(MAX_GENRE_NAME_LENGTH, createErrorParams('genreNameTooLong')),
  iconKey: z.string().refine((iconKey): boolean => isGenreIconKey(iconKey)),
  builtIn: z.boolean(),
});

export type Genre = z.infer<typeof genreSchema>;

export interface GenreUsage extends Genre {
  eventCount: number;
}

export const genreDraftSchema = genreSchema.omit({ builtIn: true });

/** A user genre that is being created or edited. */
export type GenreDraft = z.infer<typeof genreDraftSchema>;

/**
 * Also rejects a name that equals one of `displayedNames` after normalization. `savedName` stays
 * valid even if, after a change of language, a built-in genre shares it.
 */
export function createGenreFormSchema(displayedNames: readonly string[], savedName = '') {
  const existingKeys = new Set(displayedNames.map(normalizeSearchText));
  existingKeys.delete(normalizeSearchText(savedName));
  return genreDraftSchema.refine(({ name }) => !existingKeys.has(normalizeSearchText(name)), {
    ...createErrorParams('genreNameTaken'),
    path: ['name'],
  });
}
