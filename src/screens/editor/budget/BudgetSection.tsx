import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddRow } from '../../../components/AddRow';
import { BudgetSummary } from '../../../components/BudgetSummary';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import type { BudgetItem } from '../../../domain/budget/budgetItem';
import { createEmptyBudgetItem } from '../../../domain/budget/budgetItemForm';
import { calculateCostTotals } from '../../../domain/budget/costs';
import { useSettings } from '../../../hooks/settings';
import { BudgetItemSheet } from '../../costs/BudgetItemSheet';
import { useEventForm } from '../../shared/useEventForm';
import { BudgetItemRow } from './BudgetItemRow';

export function BudgetSection() {
  const { t } = useTranslation(['editor', 'common']);
  const { currency: defaultCurrency } = useSettings();
  const { control } = useEventForm();
  const {
    field: { value: items, onChange: setItems },
  } = useController({ control, name: 'budgetItems' });
  const [editedItem, setEditedItem] = useState<BudgetItem | null>(null);
  // Costs abroad are entered one after another, so their currency is chosen only once.
  const [lastAddedCurrency, setLastAddedCurrency] = useState<string | null>(null);
  // The blank item that "Add another" opened. Done adds it only if the user has changed it.
  const [followUpItem, setFollowUpItem] = useState<BudgetItem | null>(null);
  const isNewItem = !items.some(item => item.id === editedItem?.id);

  function addItem(item: BudgetItem) {
    setLastAddedCurrency(item.currency);
    setItems([...items, item]);
  }

  function handleSubmit(submittedItem: BudgetItem) {
    setEditedItem(null);
    if (!isNewItem) {
      setItems(items.map(item => (item.id === submittedItem.id ? submittedItem : item)));
    } else if (!isEqual(submittedItem, followUpItem)) {
      addItem(submittedItem);
    }
  }

  function handleAddAnother(submittedItem: BudgetItem) {
    const blankItem = createEmptyBudgetItem(submittedItem.currency);
    addItem(submittedItem);
    setFollowUpItem(blankItem);
    setEditedItem(blankItem);
  }

  function handleRemove() {
    setEditedItem(null);
    setItems(items.filter(item => item.id !== editedItem?.id));
  }

  return (
    <Section
      label={t('common:budget')}
      trailing={
        <View style={styles.totals}>
          {calculateCostTotals(items).map(total => (
            <BudgetSummary key={total.currency} total={total} align="right" />
          ))}
        </View>
      }
    >
      <RowGroup>
        {items.map(item => (
          <BudgetItemRow key={item.id} item={item} onPress={() => setEditedItem(item)} />
        ))}
        <AddRow
          label={t('budget.addItem')}
          onPress={() => setEditedItem(createEmptyBudgetItem(lastAddedCurrency ?? defaultCurrency))}
        />
      </RowGroup>
      {editedItem && (
        <BudgetItemSheet
          key={editedItem.id}
          item={editedItem}
          suggestedCurrencies={[defaultCurrency, ...items.map(item => item.currency)]}
          onSubmit={handleSubmit}
          onAddAnother={isNewItem ? handleAddAnother : undefined}
          onRemove={isNewItem ? undefined : handleRemove}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-end', flexShrink: 1, marginLeft: 'auto' },
});
