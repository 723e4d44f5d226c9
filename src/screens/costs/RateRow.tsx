import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableSurface } from '../../components/PressableSurface';
import { hasBudget, hasSpending, type CostTotal } from '../../domain/budget/costs';
import type { RateAmounts } from '../../domain/budget/exchangeRate';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { sizes, spacing } from '../../theme';

export interface RateRowProps {
  sourceCurrency: string;
  rate: RateAmounts | undefined;
  /** The unconverted totals that the row shows beside `rate`. */
  addends: readonly CostTotal[];
  onPress: () => void;
}

/** "£1,640.00 + ¥168,650" with its rate, or the action that adds a rate. */
export function RateRow({ sourceCurrency, rate, addends, onPress }: RateRowProps) {
  const { t } = useTranslation('costs');
  const { formatActual, formatBudget, formatRate } = createCostText(useFormatter());
  const amounts = addends.some(hasSpending)
    ? addends.filter(hasSpending).map(formatActual)
    : addends.filter(hasBudget).map(formatBudget);
  const caption = rate ? amounts.join(' + ') : t('rate.missing', { currency: sourceCurrency });
  const label = rate
    ? t('rate.editLabel', { rate: formatRate(rate), amounts: caption })
    : t('rate.addLabel', { currency: sourceCurrency });

  return (
    <PressableSurface aria-label={label} onPress={onPress} style={styles.row}>
      <AppText variant="mono" color="textTertiary">
        {caption}
      </AppText>
      <AppText variant="captionStrong" color="accentText">
        {rate ? formatRate(rate) : t('rate.add')}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.cardPadding,
  },
});
