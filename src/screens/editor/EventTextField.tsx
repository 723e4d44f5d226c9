import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import type { TextFieldProps } from '../../components/TextField';
import { useEventForm } from '../shared/useEventForm';

export interface EventTextFieldProps extends Omit<TextFieldProps, 'label'> {
  name: 'title' | 'notes';
}

/** The input has no `maxLength`, which would silently truncate pasted text. */
export function EventTextField({ name, ...fieldProps }: EventTextFieldProps) {
  const { t } = useTranslation('editor');
  const { control } = useEventForm();
  return (
    <FormTextField
      {...fieldProps}
      isLabelHidden
      control={control}
      name={name}
      label={t(name)}
      placeholder={t(`${name}Placeholder`)}
    />
  );
}
