import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import type { BudgetItem } from '../../domain/budget/budgetItem';
import { calculateDifference, hasActual, type CostTotal } from '../../domain/budget/costs';
import { useFormatter } from '../../i18n';
import { typography, useFontScale } from '../../theme';
import { useItemName } from '../costs/useItemName';
import { COST_COLUMNS, CostRow, type CostColumn } from './CostRow';

export interface CostTableProps {
  /** All in the currency of `total`. */
  items: readonly BudgetItem[];
  total: CostTotal;
  onItemPress: (item: BudgetItem) => void;
  onPayPress: (item: BudgetItem) => void;
}

/** Every glyph of JetBrains Mono advances by 0.6 em. */
const CHARACTER_WIDTH = 0.6 * typography.table.fontSize;
/** An upper estimate for the proportional font of a label. */
const LABEL_CHARACTER_WIDTH = 0.6 * typography.value.fontSize;
const MIN_LABEL_LENGTH = 9;
/** In characters. The actual column also has to fit the button "Paid?". */
const MIN_COLUMN_LENGTHS: Record<CostColumn, number> = { budget: 6, actual: 7, difference: 6 };

/** Each column fits its longest amount or word. Without room for that, amounts wrap below labels. */
export function CostTable({ items, total, onItemPress, onPayPress }: CostTableProps) {
  const { t } = useTranslation('detail');
  const getItemName = useItemName();
  const { formatAmount, formatSignedAmount } = useFormatter();
  const fontScale = useFontScale();

  function formatCells(cost: CostTotal): Record<CostColumn, string> {
    const { budgetMinor, actualMinor, currency } = cost;
    return {
      budget: formatAmount(budgetMinor, currency),
      actual: actualMinor === null ? '—' : formatAmount(actualMinor, currency),
      difference: formatSignedAmount(calculateDifference(cost), currency),
    };
  }

  const labelWords = items.flatMap(item => getItemName(item).split(' '));
  const labelLength = Math.max(MIN_LABEL_LENGTH, ...labelWords.map(word => word.length));
  const labelWidth = labelLength * LABEL_CHARACTER_WIDTH * fontScale;
  const totalCells = formatCells({ ...total, actualMinor: total.actualMinor ?? 0 });
  const allCells = [...items.map(formatCells), totalCells];
  const columns = COST_COLUMNS.map(name => {
    const length = Math.max(MIN_COLUMN_LENGTHS[name], ...allCells.map(cells => cells[name].length));
    return { name, width: Math.ceil(length * CHARACTER_WIDTH * fontScale) };
  });

  return (
    <RowGroup>
      <CostRow
        kind="header"
        label=""
        cells={t('costs.columns', { returnObjects: true })}
        labelWidth={labelWidth}
        columns={columns}
      />
      {items.map(item => (
        <CostRow
          key={item.id}
          kind="item"
          label={getItemName(item)}
          cells={formatCells(item)}
          labelWidth={labelWidth}
          columns={columns}
          isDifferencePositive={calculateDifference(item) > 0}
          onPress={() => onItemPress(item)}
          onPayPress={hasActual(item) ? undefined : () => onPayPress(item)}
        />
      ))}
      <CostRow
        kind="total"
        label={t('costs.total')}
        cells={totalCells}
        labelWidth={labelWidth}
        columns={columns}
        isDifferencePositive={calculateDifference(total) > 0}
      />
    </RowGroup>
  );
}
