import { IconTile, type IconTileProps } from '../IconTile';
import { getGenreAppearance } from './genreAppearance';

export interface GenreIconProps extends Pick<IconTileProps, 'size'> {
  /** Null for an event without a genre. */
  iconKey: string | null;
}

export function GenreIcon({ iconKey, size }: GenreIconProps) {
  return <IconTile {...getGenreAppearance(iconKey)} size={size} />;
}
