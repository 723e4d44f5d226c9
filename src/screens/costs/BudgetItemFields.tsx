import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { SheetRowGroup } from '../../components/Sheet';
import type { BudgetItemFormValues } from '../../domain/budget/budgetItemForm';
import { useFormatter } from '../../i18n';
import { radius, spacing } from '../../theme';
import { AmountField } from './AmountField';
import { CategoryField } from './CategoryField';

export interface BudgetItemFieldsProps {
  currency: string;
  onCurrencyPress: () => void;
  onSubmit: () => void;
}

export function BudgetItemFields({ currency, onCurrencyPress, onSubmit }: BudgetItemFieldsProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatEditableAmount } = useFormatter();
  const { control, setFocus } = useFormContext<BudgetItemFormValues>();
  const category = useWatch({ control, name: 'category' });

  return (
    <>
      <CategoryField />
      <FormTextField
        control={control}
        name="label"
        label={t('budget.label')}
        placeholder={t(`budget.labelPlaceholder.${category}`)}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('budgetInput')}
      />
      <View style={styles.amounts}>
        <AmountField
          name="budgetInput"
          currency={currency}
          label={t('common:budget')}
          placeholder={formatEditableAmount(0, currency)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('actualInput')}
        />
        <AmountField
          name="actualInput"
          currency={currency}
          label={t('common:actual')}
          placeholder={t('budget.noActual')}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      </View>
      <SheetRowGroup style={styles.currency}>
        <Row
          icon="cash-multiple"
          title={t('common:currency.title')}
          value={currency}
          onPress={onCurrencyPress}
        />
      </SheetRowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  currency: { marginBottom: spacing.xs, borderRadius: radius.input },
});
