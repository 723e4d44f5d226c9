import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '../../../components/TextField';
import { getMaxAmountMinor } from '../../../domain/budget/budgetItem';
import type { AmountFieldName, BudgetItemFormValues } from '../../../domain/budget/budgetItemForm';
import { getCurrencyExponent } from '../../../domain/budget/currencies';
import { useFormatter } from '../../../i18n';
import { useFontScale } from '../../../theme';

export interface AmountFieldProps extends TextFieldProps {
  name: AmountFieldName;
  currency: string;
}

const EXAMPLE_AMOUNT_MINOR = 1250;

/** At the default font scale. Under large text, each amount therefore gets its own line. */
const MIN_FIELD_WIDTH = 120;

export function AmountField({ name, currency, ...fieldProps }: AmountFieldProps) {
  const { t } = useTranslation('editor');
  const { formatEditableAmount, formatMoney, getCurrencySymbol } = useFormatter();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<BudgetItemFormValues, AmountFieldName>({ name });
  const fontScale = useFontScale();
  const digitCount = getCurrencyExponent(currency);

  function getErrorMessage(errorCode: string | undefined): string {
    switch (errorCode) {
      case 'negative':
        return t('amountError.negative');
      case 'otherCurrency':
        return t('amountError.otherCurrency', { currency });
      case 'misplacedSeparator':
        return t('amountError.misplacedSeparator');
      case 'tooLarge':
        return t('amountError.tooLarge', {
          maximum: formatMoney(getMaxAmountMinor(currency), currency),
        });
      case 'tooManyDecimals':
        return digitCount === 0
          ? t('amountError.noDecimals', { currency })
          : t('amountError.tooManyDecimals', { currency, digitCount });
      default:
        return t('amountError.notANumber', {
          example: formatEditableAmount(EXAMPLE_AMOUNT_MINOR, currency),
        });
    }
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      prefix={getCurrencySymbol(currency)}
      inputMode={digitCount === 0 ? 'numeric' : 'decimal'}
      value={value.text}
      error={error && getErrorMessage(error.message)}
      onChangeText={text => onChange({ text, typedCurrency: currency })}
      style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
});
