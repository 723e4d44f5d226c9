import { useTranslation } from 'react-i18next';

import { Chip } from '../Chip';
import type { IconName } from '../Icon';

export interface FieldChipProps {
  fieldName: string;
  icon: IconName;
  /** Null while the field is empty. */
  valueText: string | null;
  /** Shown while the field is empty. Defaults to `fieldName`. */
  placeholder?: string;
  /** What a screen reader reads as the value of an empty field. Defaults to "None". */
  emptyValueText?: string;
  onPress: () => void;
}

/** An optional field, which shows its name until it has a value. */
export function FieldChip({
  fieldName,
  icon,
  valueText,
  placeholder = fieldName,
  emptyValueText,
  onPress,
}: FieldChipProps) {
  const { t } = useTranslation();
  return (
    <Chip
      isMultiline
      icon={icon}
      label={valueText ?? placeholder}
      aria-label={`${fieldName}, ${valueText ?? emptyValueText ?? t('none')}`}
      isHighlighted={valueText !== null}
      onPress={onPress}
    />
  );
}
