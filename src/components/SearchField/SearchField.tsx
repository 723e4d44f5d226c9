import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { fonts, radius, shadows, sizes, spacing, useTheme } from '../../theme';
import { AppTextInput, useInputFocus, type AppTextInputProps } from '../AppTextInput';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

export interface SearchFieldProps extends Omit<AppTextInputProps, 'style'> {
  /** The accessible label, and the default `placeholder`. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, trailing, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isFocused, focusHandlers } = useInputFocus(inputProps);
  const borderColor = isFocused ? colors.accent : colors.surface;

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }, style]}>
      <Icon name="magnify" size={22} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        {...focusHandlers}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="textTertiary"
          label={t('clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingLeft: spacing.cardPadding,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    boxShadow: shadows.searchField,
  },
  input: { flex: 1, alignSelf: 'stretch', paddingLeft: spacing.md, fontFamily: fonts.regular },
});
