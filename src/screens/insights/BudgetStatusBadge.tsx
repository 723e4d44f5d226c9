import { Badge } from '../../components/Badge';
import { getTotalsVerdict, type Totals } from '../../domain/insights/totals';
import type { InsightsProps } from './InsightsProps';
import { useChartText } from './useChartText';

export interface BudgetStatusBadgeProps extends InsightsProps {
  totals: Totals;
}

/** Renders nothing when `totals` has nothing to compare. */
export function BudgetStatusBadge({ insights, totals }: BudgetStatusBadgeProps) {
  const label = useChartText(insights).formatBudgetStatus(totals);
  const variant = getTotalsVerdict(totals)?.status === 'over' ? 'error' : 'accent';
  return label === null ? null : <Badge label={label} variant={variant} />;
}
