import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { getMonthlyBudget } from '../../domain/budget/monthlyBudget';
import { useSettings } from '../../hooks/settings';
import { useFormatter } from '../../i18n';
import { MonthlyBudgetSheet } from './MonthlyBudgetSheet';

export function MonthlyBudgetRow() {
  const { t } = useTranslation('costs');
  const { formatMoney } = useFormatter();
  const budget = getMonthlyBudget(useSettings());
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Row
        icon="wallet-outline"
        title={t('monthlyBudget.title')}
        value={budget ? formatMoney(budget.amountMinor, budget.currency) : t('monthlyBudget.none')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <MonthlyBudgetSheet budget={budget} onClose={() => setIsEditing(false)} />}
    </>
  );
}
