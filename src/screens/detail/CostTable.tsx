import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import type { BudgetItem } from '../../domain/budget/budgetItem';
import { calculateDifference, type CostTotal } from '../../domain/budget/costs';
import { useFormatter } from '../../i18n';
import {
  spacing,
  typography,
  useFontScale,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

export interface CostTableProps {
  /** All in the currency of `total`. */
  items: readonly BudgetItem[];
  total: CostTotal;
}

const COLUMNS = ['budget', 'actual', 'difference'] as const;
/** Every glyph of JetBrains Mono advances by 0.6 em. */
const CHARACTER_WIDTH = 0.6 * typography.table.fontSize;
const MIN_COLUMN_LENGTH = 6;

type Cells = Record<(typeof COLUMNS)[number], string>;

/** Each column fits its longest amount. A row's amounts wrap below a label that leaves no room. */
export function CostTable({ items, total }: CostTableProps) {
  const { t } = useTranslation(['detail', 'common']);
  const { colors } = useTheme();
  const { formatAmount, formatSignedAmount } = useFormatter();
  const fontScale = useFontScale();

  function formatRow(key: string, label: string, cost: CostTotal) {
    const { budgetMinor, actualMinor, currency } = cost;
    const differenceMinor = calculateDifference(cost);
    const isTotal = cost === total;
    const cells: Cells = {
      budget: formatAmount(budgetMinor, currency),
      actual: actualMinor === null && !isTotal ? '—' : formatAmount(actualMinor ?? 0, currency),
      difference: formatSignedAmount(differenceMinor, currency),
    };
    return { key, label, cells, isTotal, isPositive: differenceMinor > 0 };
  }

  const rows = [
    ...items.map(item =>
      formatRow(item.id, item.label || t(`common:budgetCategory.${item.category}`), item),
    ),
    formatRow('total', t('costs.total'), total),
  ];
  const columns = COLUMNS.map(name => {
    const length = Math.max(MIN_COLUMN_LENGTH, ...rows.map(row => row.cells[name].length));
    return { name, width: Math.ceil(length * CHARACTER_WIDTH * fontScale) };
  });

  function renderCells(cells: Cells, variant: TextVariant, color: ColorName, isPositive = false) {
    return (
      <View style={styles.cells}>
        {columns.map(({ name, width }) => (
          <AppText
            key={name}
            variant={variant}
            color={name === 'difference' && isPositive ? 'error' : color}
            align="right"
            style={[styles.cell, { width }]}
          >
            {cells[name]}
          </AppText>
        ))}
      </View>
    );
  }

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {renderCells(t('costs.columns', { returnObjects: true }), 'mono', 'textTertiary')}
      </View>
      {rows.map(({ key, label, cells, isTotal, isPositive }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={t('costs.rowLabel', { label, ...cells })}
          style={[styles.row, isTotal && { backgroundColor: colors.surfaceVariant }]}
        >
          <AppText variant={isTotal ? 'label' : 'value'} style={styles.label}>
            {label}
          </AppText>
          {renderCells(cells, isTotal ? 'tableStrong' : 'table', 'textPrimary', isPositive)}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.cardGap,
  },
  label: { flexGrow: 1, flexBasis: '28%' },
  cells: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    maxWidth: '100%',
  },
  cell: { flexGrow: 1 },
});
