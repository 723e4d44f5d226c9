import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { spacing } from '../../theme';
import type { InsightsProps } from './InsightsProps';

export interface CurrencySelectorProps extends InsightsProps {
  onSelect: (currency: string) => void;
}

/** Also names the totals in the other currencies. Renders nothing for a single currency. */
export function CurrencySelector({ insights, onSelect }: CurrencySelectorProps) {
  const { t } = useTranslation(['common', 'costs']);
  const { formatLabeledTotals } = createCostText(useFormatter());
  if (insights.currencies.length < 2) {
    return null;
  }
  const amounts = formatLabeledTotals(insights.uncountedTotals).join(' · ');

  return (
    <>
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
      {amounts !== '' && (
        <AppText variant="caption" color="textTertiary" style={styles.note}>
          {t('costs:notCounted', { amounts, currency: insights.currency })}
        </AppText>
      )}
    </>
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
  note: { paddingHorizontal: spacing.xs },
});
