import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useValidationMessage } from '../../i18n/useValidationMessage';
import { TextField, type TextFieldProps } from '../TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` for the form field `name`, with its validation message. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const getValidationMessage = useValidationMessage();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function handleChangeText(text: string) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={getValidationMessage(error)}
      onChangeText={handleChangeText}
    />
  );
}
