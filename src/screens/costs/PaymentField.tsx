import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { AppTextInput, useInputFocus } from '../../components/AppTextInput';
import { Field } from '../../components/Field';
import { useFormatter } from '../../i18n';
import { typography } from '../../theme';
import { useAmountField } from './useAmountField';

export interface PaymentFieldProps {
  currency: string;
  /** Shown inside the frame, after the amount. */
  trailing?: ReactNode;
  onSubmit: () => void;
}

/** The amount is large already. Above this scale, few digits would fit. */
const AMOUNT_MAX_FONT_SCALE = 1.3;

/** The form's actual, as a large input that takes the focus on mount. */
export function PaymentField({ currency, trailing, onSubmit }: PaymentFieldProps) {
  const { t } = useTranslation('costs');
  const { formatEditableAmount } = useFormatter();
  const { inputProps, currencySymbol, errorMessage } = useAmountField('actualInput', currency);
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
      {trailing}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.amountInput, flex: 1, minHeight: 60 },
});
