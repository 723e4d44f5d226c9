import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { getCurrencyName } from '../../domain/budget/currencies';
import type { CurrencyPair } from '../../domain/budget/exchangeRate';
import type { RateFormValues } from '../../domain/budget/exchangeRateForm';
import { useFormatter } from '../../i18n';
import { sizes, spacing, useIsCompactLayout } from '../../theme';
import { AmountField } from './AmountField';

export interface RateFieldsProps {
  pair: CurrencyPair;
  isAutoFocused: boolean;
  onSubmit: () => void;
}

/** A longer currency name wraps in half of the sheet, which would misalign the two inputs. */
const MAX_ROW_LABEL_LENGTHS = { en: 18, ja: 11 };

/** The two amounts of a rate, side by side where they fit. */
export function RateFields({ pair, isAutoFocused, onSubmit }: RateFieldsProps) {
  const { language, formatEditableAmount } = useFormatter();
  const { setFocus } = useFormContext<RateFormValues>();
  const sourceLabel = getCurrencyName(pair.sourceCurrency, language);
  const targetLabel = getCurrencyName(pair.targetCurrency, language);
  const labelLength = Math.max(sourceLabel.length, targetLabel.length);
  const isStacked = useIsCompactLayout() || labelLength > MAX_ROW_LABEL_LENGTHS[language];
  const fieldStyle = isStacked && styles.stackedField;

  return (
    <View style={styles.fields}>
      <AmountField
        name="sourceInput"
        currency={pair.sourceCurrency}
        label={sourceLabel}
        placeholder={formatEditableAmount(0, pair.sourceCurrency)}
        autoFocus={isAutoFocused}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('targetInput')}
        style={fieldStyle}
      />
      {!isStacked && (
        <View aria-hidden style={styles.equalsSign}>
          <AppText variant="heading">=</AppText>
        </View>
      )}
      <AmountField
        name="targetInput"
        currency={pair.targetCurrency}
        label={targetLabel}
        placeholder={formatEditableAmount(0, pair.targetCurrency)}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        style={fieldStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  stackedField: { flexBasis: '100%' },
  // The margin is the height of a field's label.
  equalsSign: { justifyContent: 'center', height: sizes.control, marginTop: spacing.xl },
});
