import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionTile } from '../../components/ActionTile';
import type { EventDetails } from '../../domain/events/eventDraft';
import { spacing, useIsCompactLayout } from '../../theme';
import { AttachmentImport } from '../attachments/AttachmentImport';
import { ChecklistItemSheet } from '../checklist/ChecklistItemSheet';
import { AddCostSheet } from '../costs/AddCostSheet';
import { AddPhotoSheet } from '../photos/AddPhotoSheet';

export interface QuickActionsProps {
  event: EventDetails;
}

const ACTIONS = [
  { name: 'cost', icon: 'cash-plus', titleKey: 'costs:addCost' },
  { name: 'photo', icon: 'camera-outline', titleKey: 'photos:addPhoto' },
  { name: 'checklistItem', icon: 'checkbox-marked-circle-plus-outline', titleKey: 'checklist:add' },
  { name: 'attachment', icon: 'ticket-outline', titleKey: 'attachments:add' },
] as const;

/** The tiles that add to the event without the Editor. A compact layout has two in each row. */
export function QuickActions({ event }: QuickActionsProps) {
  const { t } = useTranslation(['detail', 'costs', 'photos', 'checklist', 'attachments']);
  const isCompact = useIsCompactLayout();
  const [openSheet, setOpenSheet] = useState<(typeof ACTIONS)[number]['name'] | null>(null);

  function closeSheet() {
    setOpenSheet(null);
  }

  return (
    <>
      <View style={styles.tiles}>
        {ACTIONS.map(({ name, icon, titleKey }) => (
          <View key={name} style={[styles.tile, { flexBasis: isCompact ? '40%' : 0 }]}>
            <ActionTile
              icon={icon}
              label={t(`tiles.${name}`)}
              aria-label={t(titleKey)}
              isInline={isCompact}
              onPress={() => setOpenSheet(name)}
            />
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
