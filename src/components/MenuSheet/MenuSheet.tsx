import type { ReactNode } from 'react';

import { Row, type RowProps } from '../Row';
import { Sheet, SheetRowGroup, type SheetProps } from '../Sheet';

export interface MenuAction extends Pick<RowProps, 'subtitle' | 'icon' | 'isDisabled'> {
  label: string;
  isDestructive?: boolean;
  /** Called after the sheet's `onClose`. */
  onPress: () => void;
}

export interface MenuSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: readonly MenuAction[];
  /** Content above the actions. */
  children?: ReactNode;
}

export function MenuSheet({ actions, children, ...sheetProps }: MenuSheetProps) {
  return (
    <Sheet {...sheetProps}>
      {children}
      <SheetRowGroup>
        {actions.map(({ label, isDestructive, onPress, ...rowProps }) => (
          <Row
            key={label}
            {...rowProps}
            title={label}
            color={isDestructive ? 'error' : undefined}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </SheetRowGroup>
    </Sheet>
  );
}
