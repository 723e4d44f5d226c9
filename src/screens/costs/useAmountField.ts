import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AppTextInputProps } from '../../components/AppTextInput';
import type { AmountFieldName } from '../../domain/budget/amountFields';
import type { AmountInput } from '../../domain/budget/amountInput';
import { getMaxAmountMinor } from '../../domain/budget/budgetItem';
import { getCurrencyExponent } from '../../domain/budget/currencies';
import { useFormatter } from '../../i18n';

const EXAMPLE_AMOUNT_MINOR = 1250;

/** Connects a text input to the amount field `name` of the surrounding form. */
export function useAmountField(name: AmountFieldName, currency: string) {
  const { t } = useTranslation(['editor', 'costs']);
  const { formatEditableAmount, formatMoney, getCurrencySymbol } = useFormatter();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<Record<AmountFieldName, AmountInput>, AmountFieldName>({ name });
  const digitCount = getCurrencyExponent(currency);

  function getErrorMessage(errorCode: string | undefined): string {
    switch (errorCode) {
      case 'required':
        return t('costs:amountRequired');
      case 'notPositive':
        return t('costs:amountNotPositive');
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

  const inputProps = {
    ref,
    inputMode: digitCount === 0 ? 'numeric' : 'decimal',
    value: value.text,
    onChangeText: text => onChange({ text, typedCurrency: currency }),
  } satisfies AppTextInputProps;

  return {
    inputProps,
    currencySymbol: getCurrencySymbol(currency),
    errorMessage: error && getErrorMessage(error.message),
  };
}
