import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { ActionTile, type ActionTileProps } from '../../components/ActionTile';
import type { EventList } from '../../domain/events/event';
import type { Genre } from '../../domain/genres/genre';
import { useSetSelectionGenre } from '../../hooks/selection';
import { useFormatter } from '../../i18n';
import { useFontScale } from '../../theme';
import { GenreSheet } from '../genres/GenreSheet';
import { useSaveErrorSnackbar } from '../shared/useSaveErrorSnackbar';
import { DeleteSelectionSheet } from './DeleteSelectionSheet';
import { MoveSelectionSheet } from './MoveSelectionSheet';
import { TagSelectionSheet } from './TagSelectionSheet';
import { useEditSnackbar } from './useEditSnackbar';

export interface SelectionActionsProps {
  eventIds: readonly string[];
  /** Null when the events can be in either list. */
  sourceList: EventList | null;
  /** Called after Move and Delete. Genre and Tag keep the selection for a further action. */
  onFinished: () => void;
}

type SheetName = 'move' | 'genre' | 'tag' | 'delete';

/** At the default text size. The tiles wrap when a row cannot give each this width. */
const MIN_TILE_WIDTH = 60;

export function SelectionActions({ eventIds, sourceList, onFinished }: SelectionActionsProps) {
  const { t } = useTranslation(['selection', 'common', 'genres']);
  const { formatGenreName } = useFormatter();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const genreMutation = useSetSelectionGenre();
  const showGenreSnackbar = useEditSnackbar('genre');
  const showSaveError = useSaveErrorSnackbar();
  const isDisabled = eventIds.length === 0 || genreMutation.isPending;
  const sheetProps = { eventIds, onClose: () => setOpenSheet(null) };
  const tiles: ActionTileProps[] = [
    { icon: 'swap-horizontal', label: t('move.action'), onPress: () => setOpenSheet('move') },
    { icon: 'shape-outline', label: t('genre.action'), onPress: () => setOpenSheet('genre') },
    { icon: 'pound', label: t('tag.action'), onPress: () => setOpenSheet('tag') },
    {
      icon: 'trash-can-outline',
      label: t('common:delete'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  async function setGenre(genre: Genre | null) {
    const snapshot = await genreMutation.mutateAsync({ eventIds, genreId: genre?.id ?? null });
    showGenreSnackbar(genre ? formatGenreName(genre) : t('genres:noGenre'), snapshot);
  }

  return (
    <>
      <ActionBar>
        {tiles.map(tile => (
          <View key={tile.icon} style={[styles.tile, { flexBasis }]}>
            <ActionTile {...tile} isDisabled={isDisabled} />
          </View>
        ))}
      </ActionBar>
      {openSheet === 'move' && (
        <MoveSelectionSheet {...sheetProps} sourceList={sourceList} onMoved={onFinished} />
      )}
      <GenreSheet
        isOpen={openSheet === 'genre'}
        onClose={sheetProps.onClose}
        onSelect={genre => void setGenre(genre).catch(showSaveError)}
      />
      {openSheet === 'tag' && <TagSelectionSheet {...sheetProps} />}
      {openSheet === 'delete' && <DeleteSelectionSheet {...sheetProps} onDeleted={onFinished} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
