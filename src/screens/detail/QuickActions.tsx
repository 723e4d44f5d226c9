import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile, type ActionTileProps } from '../../components/ActionTile';
import type { EventDetails } from '../../domain/events/eventDraft';
import { spacing, useIsCompactLayout } from '../../theme';
import { AttachmentImport } from '../attachments/AttachmentImport';
import { ChecklistItemSheet } from '../checklist/ChecklistItemSheet';
import { AddCostSheet } from '../costs/AddCostSheet';
import { AddPhotoSheet } from '../photos/AddPhotoSheet';

export interface QuickActionsProps {
  event: EventDetails;
}

type SheetName = 'cost' | 'photo' | 'checklistItem' | 'attachment';

/** The tiles that add to the event without the Editor. A compact layout has two in each row. */
export function QuickActions({ event }: QuickActionsProps) {
  const { t } = useTranslation(['costs', 'photos', 'checklist', 'attachments']);
  const flexBasis = useIsCompactLayout() ? '40%' : 0;
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const tiles: ActionTileProps[] = [
    { icon: 'cash-plus', label: t('addCost'), onPress: () => setOpenSheet('cost') },
    { icon: 'camera-outline', label: t('photos:addPhoto'), onPress: () => setOpenSheet('photo') },
    {
      icon: 'checkbox-marked-circle-plus-outline',
      label: t('checklist:add'),
      onPress: () => setOpenSheet('checklistItem'),
    },
    {
      icon: 'ticket-outline',
      label: t('attachments:add'),
      onPress: () => setOpenSheet('attachment'),
    },
  ];

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <View style={styles.tiles}>
        {tiles.map(tile => (
          <View key={tile.label} style={[styles.tile, { flexBasis }]}>
            <ActionTile {...tile} />
          </View>
        ))}
      </View>
      {openSheet === 'cost' && <AddCostSheet event={event} onClose={closeSheet} />}
      <AddPhotoSheet event={event} isOpen={openSheet === 'photo'} onClose={closeSheet} />
      {openSheet === 'checklistItem' && <ChecklistItemSheet event={event} onClose={closeSheet} />}
      <AttachmentImport
        event={event}
        isSheetOpen={openSheet === 'attachment'}
        onCloseSheet={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1 },
});
