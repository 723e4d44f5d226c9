import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { useGenres } from '../../hooks/genres';
import { useFormatter } from '../../i18n';
import { useEditorNavigation } from '../../navigation/useTypedNavigation';
import { getGenreAppearance, radius, sizes, spacing, useTheme } from '../../theme';
import { useEventForm } from '../shared/useEventForm';

export interface GenreFieldProps {
  style: StyleProp<ViewStyle>;
}

export function GenreField({ style }: GenreFieldProps) {
  const { t } = useTranslation('editor');
  const { colors, tones } = useTheme();
  const { formatGenreName } = useFormatter();
  const navigation = useEditorNavigation();
  const { control } = useEventForm();
  const genreId = useWatch({ control, name: 'genreId' });
  const genre = useGenres().data?.find(({ id }) => id === genreId);
  const appearance = genre && getGenreAppearance(genre.iconKey);
  const tone = appearance && tones[appearance.tone];
  const pillColors = {
    backgroundColor: tone?.container ?? colors.surface,
    borderColor: tone?.container ?? colors.border,
  };

  function handlePress() {
    Keyboard.dismiss();
    navigation.navigate('GenrePicker');
  }

  return (
    <PressableSurface
      aria-label={genre ? `${formatGenreName(genre)}, ${t('genre')}` : t('chooseGenre')}
      onPress={handlePress}
      style={[styles.pill, pillColors, style]}
    >
      <Icon
        name={appearance?.icon ?? 'shape-outline'}
        size={18}
        color="textSecondary"
        tone={appearance?.tone}
      />
      <AppText
        variant="captionStrong"
        color="textSecondary"
        numberOfLines={1}
        style={[styles.label, tone && { color: tone.icon }]}
      >
        {genre ? formatGenreName(genre) : t('genre')}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardPadding,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
