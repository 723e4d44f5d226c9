import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '../../components/TextField';
import type { AmountFieldName } from '../../domain/budget/amountFields';
import { useFontScale } from '../../theme';
import { useAmountField } from './useAmountField';

export interface AmountFieldProps extends TextFieldProps {
  name: AmountFieldName;
  currency: string;
}

/** At the default font scale. Under large text, each amount therefore gets its own line. */
const MIN_FIELD_WIDTH = 120;

export function AmountField({ name, currency, style, ...fieldProps }: AmountFieldProps) {
  const { inputProps, currencySymbol, errorMessage } = useAmountField(name, currency);
  const fontScale = useFontScale();

  return (
    <TextField
      {...fieldProps}
      {...inputProps}
      prefix={currencySymbol}
      error={errorMessage}
      style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
});
