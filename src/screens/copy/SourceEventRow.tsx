import { compact } from 'es-toolkit';
import { memo } from 'react';

import { GenreIcon } from '../../components/GenreIcon';
import { RowGroupItem, type RowGroupItemProps } from '../../components/RowGroupItem';
import { SelectionRow } from '../../components/SelectionRow';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useFormatter } from '../../i18n';
import { createScheduleText } from '../../i18n/scheduleText';
import type { CopySource } from './useCopySource';

export interface SourceEventRowProps extends Omit<RowGroupItemProps, 'children'> {
  event: DayEvent;
  isSelected: boolean;
  onSelectedChange: CopySource['setSelected'];
}

export const SourceEventRow = memo(function SourceEventRow({
  event,
  isSelected,
  onSelectedChange,
  ...itemProps
}: SourceEventRowProps) {
  const { formatTimeOnDay, formatDayNumber } = createScheduleText(useFormatter());
  return (
    <RowGroupItem {...itemProps}>
      <SelectionRow
        role="checkbox"
        title={event.title}
        subtitle={compact([formatTimeOnDay(event), formatDayNumber(event)]).join(' · ')}
        leading={<GenreIcon iconKey={event.genre?.iconKey ?? null} />}
        isSelected={isSelected}
        onPress={() => onSelectedChange([event], !isSelected)}
      />
    </RowGroupItem>
  );
});
