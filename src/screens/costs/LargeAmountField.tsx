import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput, useInputFocus } from '../../components/AppTextInput';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import type { AmountFieldName } from '../../domain/budget/amountFields';
import { useFormatter } from '../../i18n';
import { typography } from '../../theme';
import { useAmountField } from './useAmountField';

export interface LargeAmountFieldProps {
  name: AmountFieldName;
  currency: string;
  /** Adds a chip with the currency, after the amount. */
  onCurrencyPress?: () => void;
  onSubmit: () => void;
}

/** The amount is large already. Above this scale, few digits would fit. */
const AMOUNT_MAX_FONT_SCALE = 1.3;

/** An amount of the form, as a large input that takes the focus on mount. */
export function LargeAmountField({
  name,
  currency,
  onCurrencyPress,
  onSubmit,
}: LargeAmountFieldProps) {
  const { t } = useTranslation('costs');
  const { formatEditableAmount } = useFormatter();
  const { inputProps, currencySymbol, errorMessage } = useAmountField(name, currency);
  const { isFocused, focusHandlers } = useInputFocus({});

  return (
    <Field label={t('amount')} error={errorMessage} isFocused={isFocused}>
      <AppText variant="amountInput" maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}>
        {currencySymbol}
      </AppText>
      <AppTextInput
        {...inputProps}
        {...focusHandlers}
        autoFocus
        selectTextOnFocus
        aria-label={t('amount')}
        placeholder={formatEditableAmount(0, currency)}
        maxFontSizeMultiplier={AMOUNT_MAX_FONT_SCALE}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {onCurrencyPress && (
        <Chip
          label={currency}
          aria-label={t('currencyLabel', { currency })}
          trailingIcon="menu-down"
          onPress={onCurrencyPress}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.amountInput, flex: 1, minHeight: 60 },
});
