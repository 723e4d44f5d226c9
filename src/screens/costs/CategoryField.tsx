import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BUDGET_CATEGORY_APPEARANCES } from '../../components/BudgetCategoryIcon';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import { BUDGET_CATEGORIES, type BudgetCategory } from '../../domain/budget/budgetItem';
import type { BudgetItemFormValues } from '../../domain/budget/budgetItemForm';
import { radius, sizes, spacing, useFontScale, useTheme } from '../../theme';

interface CategoryOptionProps {
  category: BudgetCategory;
  isSelected: boolean;
  onPress: () => void;
}

const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

function CategoryOption({ category, isSelected, onPress }: CategoryOptionProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const flexBasis = useFontScale() > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  const { icon, tone } = BUDGET_CATEGORY_APPEARANCES[category];
  const label = t(`budgetCategory.${category}`);
  const optionColors = isSelected
    ? { backgroundColor: tones[tone].container, borderColor: tones[tone].icon }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };

  return (
    <PressableSurface
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, optionColors, { flexBasis }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="captionStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

export function CategoryField() {
  const { t } = useTranslation('editor');
  const { field } = useController<BudgetItemFormValues, 'category'>({ name: 'category' });
  return (
    <View role="radiogroup" aria-label={t('budget.category')} style={styles.options}>
      {BUDGET_CATEGORIES.map(category => (
        <CategoryOption
          key={category}
          category={category}
          isSelected={category === field.value}
          onPress={() => field.onChange(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderRadius: radius.tile,
    borderWidth: 1.5,
  },
});
