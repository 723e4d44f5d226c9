import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import type { EventDetails } from '../../domain/events/eventDraft';
import { useRemoveEventRoutes } from '../../navigation/useRemoveEventRoutes';
import { useAddToCalendarAction } from '../exchange/useAddToCalendarAction';
import { DeleteEventSheet } from '../recurrence/DeleteEventSheet';
import { useListMove } from '../shared/useListMove';
import { WentDateSheet } from '../shared/WentDateSheet';

export interface DetailMenuProps {
  event: EventDetails;
}

export function DetailMenu({ event }: DetailMenuProps) {
  const { t } = useTranslation(['detail', 'editor', 'common']);
  const removeEventRoutes = useRemoveEventRoutes();
  const addToCalendarAction = useAddToCalendarAction(event);
  const moveToList = useListMove();
  const otherList = event.list === 'went' ? 'want' : 'went';
  const [openSheet, setOpenSheet] = useState<'menu' | 'wentDate' | 'deletion' | null>(null);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={() => setOpenSheet(null)}
        title={event.title}
        actions={compact([
          {
            label: t('moveTo', { list: t(`common:list.${otherList}`) }),
            icon: 'swap-horizontal',
            onPress: () =>
              event.date === null ? setOpenSheet('wentDate') : moveToList([event], otherList),
          },
          addToCalendarAction,
          {
            label: t('editor:deletion.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => setOpenSheet('deletion'),
          },
        ])}
      />
      <WentDateSheet
        isOpen={openSheet === 'wentDate'}
        onSelect={date => moveToList([event], 'went', date)}
        onClose={() => setOpenSheet(null)}
      />
      <DeleteEventSheet
        event={event}
        isOpen={openSheet === 'deletion'}
        onClose={() => setOpenSheet(null)}
        onDeleted={() => removeEventRoutes(event.id)}
      />
    </>
  );
}
