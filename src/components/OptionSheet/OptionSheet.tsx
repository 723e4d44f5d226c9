import type { ReactNode } from 'react';

import type { RowProps } from '../Row';
import { SelectionRow } from '../SelectionRow';
import { Sheet, SheetRowGroup, type SheetProps } from '../Sheet';

export interface SheetOption<Value> extends Pick<RowProps, 'subtitle' | 'icon' | 'isDisabled'> {
  value: Value;
  label: string;
}

export interface OptionSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: readonly SheetOption<Value>[];
  value: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Content below the options. */
  children?: ReactNode;
}

/** A single choice from a short list. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value: selectedValue,
  onSelect,
  children,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function handleSelect(value: Value) {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <SheetRowGroup role="radiogroup">
        {options.map(({ value, label, ...rowProps }) => (
          <SelectionRow
            key={String(value)}
            {...rowProps}
            title={label}
            isSelected={value === selectedValue}
            onPress={() => handleSelect(value)}
          />
        ))}
      </SheetRowGroup>
      {children}
    </Sheet>
  );
}
