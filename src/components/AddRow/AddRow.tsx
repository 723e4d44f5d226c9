import { Row } from '../Row';

export interface AddRowProps {
  label: string;
  onPress: () => void;
}

/** The last row of a `RowGroup`, which adds an item to it. */
export function AddRow({ label, onPress }: AddRowProps) {
  return <Row icon="plus" title={label} color="accentText" hasChevron={false} onPress={onPress} />;
}
