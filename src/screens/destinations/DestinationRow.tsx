import { NumberBadge } from '../../components/NumberBadge';
import { Row, type RowProps } from '../../components/Row';
import type { Destination } from '../../domain/destinations/destination';
import { getCoordinates } from '../../domain/route/stops';
import { useLocationText } from './useLocationText';

export interface DestinationRowProps extends Pick<
  RowProps,
  'subtitle' | 'subtitlePrefix' | 'maxLineCount' | 'actions' | 'onPress'
> {
  destination: Destination;
  /** Zero-based, among all the event's destinations. */
  index: number;
}

export function DestinationRow({ destination, index, subtitle, ...rowProps }: DestinationRowProps) {
  const getLocationText = useLocationText();
  return (
    <Row
      {...rowProps}
      title={destination.name}
      subtitle={subtitle ?? getLocationText(destination, destination.name)}
      leading={
        <NumberBadge
          number={index + 1}
          variant={getCoordinates(destination) ? 'filled' : 'muted'}
        />
      }
    />
  );
}
