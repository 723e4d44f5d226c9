import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { Genre } from '../../domain/genres/genre';
import { useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import { GenreSheet } from '../genres/GenreSheet';

export interface GenreRowProps {
  genre: Genre | null;
  isDisabled: boolean;
  onChange: (genre: Genre | null) => void;
}

export function GenreRow({ genre, isDisabled, onChange }: GenreRowProps) {
  const { t } = useTranslation('exchange');
  const { formatGenreName } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup style={styles.group}>
        <Row
          icon="shape-outline"
          title={t('import.genre')}
          value={genre ? formatGenreName(genre) : t('import.noGenre')}
          isDisabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <GenreSheet
        isOpen={isSheetOpen}
        selectedGenreId={genre?.id ?? null}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.cardGap },
});
