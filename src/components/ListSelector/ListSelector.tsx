import { useTranslation } from 'react-i18next';

import { EVENT_LISTS, type EventList } from '../../domain/events/event';
import { SegmentedControl, type SegmentedControlProps } from '../SegmentedControl';

export type ListSelectorProps = Omit<SegmentedControlProps<EventList>, 'options'>;

/** The Went/Want segmented control. */
export function ListSelector(props: ListSelectorProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      aria-label={t('listLabel')}
      {...props}
      options={EVENT_LISTS.map(list => ({ value: list, label: t(`list.${list}`) }))}
    />
  );
}
