import { Row } from '../Row';

export interface AddRowProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** The last row of a `RowGroup`, which adds an item to it. */
export function AddRow({ label, ...rowProps }: AddRowProps) {
  return <Row {...rowProps} icon="plus" title={label} color="accentText" hasChevron={false} />;
}
