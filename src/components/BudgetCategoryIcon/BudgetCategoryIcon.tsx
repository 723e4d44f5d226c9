import type { BudgetCategory } from '../../domain/budget/budgetItem';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';
import { IconTile, type IconTileProps } from '../IconTile';

export interface BudgetCategoryIconProps extends Pick<IconTileProps, 'size'> {
  category: BudgetCategory;
}

export const BUDGET_CATEGORY_APPEARANCES: Record<BudgetCategory, { icon: IconName; tone: Tone }> = {
  ticket: { icon: 'ticket-outline', tone: 'violet' },
  transport: { icon: 'train', tone: 'blue' },
  food: { icon: 'silverware-fork-knife', tone: 'amber' },
  lodging: { icon: 'bed-outline', tone: 'teal' },
  goods: { icon: 'shopping-outline', tone: 'rose' },
  other: { icon: 'receipt-text-outline', tone: 'green' },
};

export function BudgetCategoryIcon({ category, size }: BudgetCategoryIconProps) {
  return <IconTile {...BUDGET_CATEGORY_APPEARANCES[category]} size={size} />;
}
