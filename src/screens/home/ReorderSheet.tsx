import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/MenuSheet';
import type { EventRows } from './useEventRows';

export interface ReorderSheetProps {
  eventRows: EventRows;
  precedingEventId: string | null;
}

export function ReorderSheet({ eventRows, precedingEventId }: ReorderSheetProps) {
  const { t } = useTranslation('home');
  const { rows, query, moveEvent, cardDrag } = eventRows;
  const event = cardDrag.menuEvent;
  if (event === null) {
    return null;
  }
  return (
    <MenuSheet
      isOpen
      onClose={cardDrag.closeMenu}
      title={event.title}
      actions={[
        {
          icon: 'arrow-collapse-up',
          label: t('reorder.moveToEdge.top'),
          isDisabled: precedingEventId === null && rows.at(0)?.event.id === event.id,
          onPress: () => moveEvent(event, { edge: 'top' }),
        },
        {
          icon: 'arrow-collapse-down',
          label: t('reorder.moveToEdge.bottom'),
          isDisabled: !query.hasNextPage && rows.at(-1)?.event.id === event.id,
          onPress: () => moveEvent(event, { edge: 'bottom' }),
        },
      ]}
    />
  );
}
