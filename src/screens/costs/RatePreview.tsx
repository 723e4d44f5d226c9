import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { convertAmount } from '../../domain/budget/conversion';
import { getMainAmount, hasSpending, type CostTotal } from '../../domain/budget/costs';
import type { RateAmounts } from '../../domain/budget/exchangeRate';
import { useFormatter } from '../../i18n';
import { radius, sizes, spacing, useTheme } from '../../theme';

export interface RatePreviewProps {
  /** In the source currency of `rate`. */
  total: CostTotal;
  rate: RateAmounts | null;
}

/** "¥168,650 spent", and its converted amount while `rate` is valid. */
export function RatePreview({ total, rate }: RatePreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatter();
  const amountMinor = getMainAmount(total);
  const amount = formatMoney(amountMinor, total.currency);

  return (
    <View accessible style={[styles.panel, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="mono" color="textTertiary">
        {t(hasSpending(total) ? 'spentTotal' : 'budgetTotal', { amount })}
      </AppText>
      {rate && (
        <AppText variant="cardTitle">
          {formatMoney(convertAmount(amountMinor, rate), rate.targetCurrency, true)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
});
