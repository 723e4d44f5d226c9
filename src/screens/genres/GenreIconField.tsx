import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import { BUILT_IN_GENRES } from '../../domain/genres/builtInGenres';
import type { GenreDraft } from '../../domain/genres/genre';
import { useFormatter } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { SelectableGenreIcon } from './SelectableGenreIcon';

export interface GenreIconFieldProps {
  control: Control<GenreDraft>;
}

/** With eight columns, each row is one genre group. */
const EIGHT_COLUMN_WIDTH = 8 * sizes.touchTarget;

/** Each icon's accessible label is the name of the built-in genre that has it. */
export function GenreIconField({ control }: GenreIconFieldProps) {
  const { t } = useTranslation('genres');
  const { formatGenreName } = useFormatter();
  const { field } = useController({ control, name: 'iconKey' });
  const hasEightColumns = useSafeAreaFrame().width >= EIGHT_COLUMN_WIDTH;

  return (
    <View>
      <AppText aria-hidden variant="sectionLabel" color="textTertiary" style={styles.label}>
        {t('form.icon')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('form.icon')}
        style={[styles.grid, hasEightColumns && styles.eightColumns]}
      >
        {BUILT_IN_GENRES.map(genre => (
          <PressableSurface
            key={genre.iconKey}
            role="radio"
            aria-label={formatGenreName(genre)}
            aria-checked={genre.iconKey === field.value}
            onPress={() => field.onChange(genre.iconKey)}
            style={[styles.cell, { width: hasEightColumns ? '12.5%' : '16.66%' }]}
          >
            <SelectableGenreIcon
              iconKey={genre.iconKey}
              size={36}
              isSelected={genre.iconKey === field.value}
            />
          </PressableSurface>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.xs },
  grid: { width: '100%', flexDirection: 'row', flexWrap: 'wrap' },
  // The grid extends into the sheet's margins where it needs them.
  eightColumns: { minWidth: EIGHT_COLUMN_WIDTH, alignSelf: 'center' },
  cell: { alignItems: 'center' },
});
