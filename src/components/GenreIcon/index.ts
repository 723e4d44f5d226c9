export { GenreIcon, type GenreIconProps } from './GenreIcon';
