import { getGenreAppearance } from '../../theme';
import { IconTile, type IconTileProps } from '../IconTile';

export interface GenreIconProps extends Pick<IconTileProps, 'size'> {
  /** Null for an event without a genre. */
  iconKey: string | null;
}

export function GenreIcon({ iconKey, size }: GenreIconProps) {
  return <IconTile {...getGenreAppearance(iconKey)} size={size} />;
}
