import { createTextMatcher } from '../search';
import { BUILT_IN_GENRES, GENRE_GROUPS, type GenreGroup } from './builtInGenres';
import type { Genre } from './genre';

export interface GenreSection<Item extends Genre> {
  key: GenreGroup | 'user';
  data: Item[];
}

/**
 * Groups the genres whose stored or displayed name matches `searchText`: user genres first, then
 * the built-in groups in display order. Empty sections are omitted.
 */
export function buildGenreSections<Item extends Genre>(
  genres: readonly Item[],
  searchText: string,
  formatGenreName: (genre: Genre) => string,
): GenreSection<Item>[] {
  const matchesSearch = createTextMatcher(searchText);
  const matches = genres.filter(genre => [genre.name, formatGenreName(genre)].some(matchesSearch));
  const matchesById = new Map(matches.map(genre => [genre.id, genre]));
  const sections: GenreSection<Item>[] = [
    { key: 'user', data: matches.filter(genre => !genre.builtIn) },
    ...GENRE_GROUPS.map(group => ({
      key: group,
      data: BUILT_IN_GENRES.filter(genre => genre.group === group).flatMap(
        genre => matchesById.get(genre.id) ?? [],
      ),
    })),
  ];
  return sections.filter(section => section.data.length > 0);
}
