import { useState } from 'react';

import type { IconName } from '../../components/Icon';
import { OptionSheet, type OptionSheetProps } from '../../components/OptionSheet';
import { Row } from '../../components/Row';

export interface OptionRowProps<Value> extends Omit<OptionSheetProps<Value>, 'isOpen' | 'onClose'> {
  icon: IconName;
}

/** Shows the selected option's label, and opens the options in a sheet. */
export function OptionRow<Value extends string>({ icon, ...sheetProps }: OptionRowProps<Value>) {
  const { title, options, value } = sheetProps;
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;

  return (
    <>
      <Row icon={icon} title={title} value={selectedLabel} onPress={() => setIsOpen(true)} />
      <OptionSheet {...sheetProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
