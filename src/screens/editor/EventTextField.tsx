import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/TextField';
import { useValidationMessage } from '../../i18n/useValidationMessage';
import { useEventForm } from './useEventForm';

export interface EventTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: 'title' | 'notes';
}

/** The input has no `maxLength`, which would silently truncate pasted text. */
export function EventTextField({ name, ...fieldProps }: EventTextFieldProps) {
  const { t } = useTranslation('editor');
  const getValidationMessage = useValidationMessage();
  const { control } = useEventForm();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      label={t(name)}
      placeholder={t(`${name}Placeholder`)}
      value={value}
      error={getValidationMessage(error)}
      onChangeText={onChange}
    />
  );
}
