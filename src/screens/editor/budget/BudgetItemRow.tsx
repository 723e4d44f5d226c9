import { useTranslation } from 'react-i18next';

import { BudgetCategoryIcon } from '../../../components/BudgetCategoryIcon';
import { BudgetSummary } from '../../../components/BudgetSummary';
import { Row } from '../../../components/Row';
import type { BudgetItem } from '../../../domain/budget/budgetItem';
import { useFormatter } from '../../../i18n';

export interface BudgetItemRowProps {
  item: BudgetItem;
  onPress: () => void;
}

export function BudgetItemRow({ item, onPress }: BudgetItemRowProps) {
  const { category, label, budgetMinor, actualMinor, currency } = item;
  const { t } = useTranslation(['editor', 'common']);
  const { formatMoney } = useFormatter();
  const categoryName = t(`common:budgetCategory.${category}`);
  const name = label || categoryName;

  return (
    <Row
      aria-label={t('budget.itemLabel', {
        name,
        budget: formatMoney(budgetMinor, currency),
        actual: actualMinor === null ? t('common:none') : formatMoney(actualMinor, currency),
      })}
      leading={<BudgetCategoryIcon category={category} />}
      title={name}
      subtitle={label ? categoryName : undefined}
      value={<BudgetSummary total={item} blankActualText="—" />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
