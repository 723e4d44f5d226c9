import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { spacing } from '../../theme';
import type { InsightsProps } from './InsightsProps';

export interface CurrencySelectorProps extends InsightsProps {
  onSelect: (currency: string) => void;
}

/** Renders nothing unless the period has several currencies. */
export function CurrencySelector({ insights, onSelect }: CurrencySelectorProps) {
  const { t } = useTranslation();
  if (insights.currencies.length < 2) {
    return null;
  }

  return (
    <View role="radiogroup" aria-label={t('currency.title')} style={styles.chips}>
      {insights.currencies.map(currency => (
        <Chip
          key={currency}
          role="radio"
          label={currency}
          isSelected={currency === insights.currency}
          onPress={() => onSelect(currency)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the part of a chip's touch target that extends below its pill.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
