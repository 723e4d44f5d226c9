export { GenreIcon, type GenreIconProps } from './GenreIcon';
export { getGenreAppearance } from './genreAppearance';
