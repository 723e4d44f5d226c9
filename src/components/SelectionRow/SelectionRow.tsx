import { Icon } from '../Icon';
import { Row, type RowProps } from '../Row';

export interface SelectionRowProps extends Omit<RowProps, 'trailing' | 'hasChevron'> {
  /** Defaults to `radio`. */
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionRow({ role = 'radio', isSelected, ...rowProps }: SelectionRowProps) {
  return (
    <Row
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          size={22}
          color={isSelected ? 'accent' : 'textTertiary'}
        />
      }
    />
  );
}
