import { Children, Fragment, isValidElement } from 'react';
import type { ViewProps } from 'react-native';

import { Card } from '../Card';
import { Divider } from '../Divider';

export type RowGroupProps = ViewProps;

/** A card with a divider between its direct children. */
export function RowGroup({ children, ...viewProps }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card {...viewProps} isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
