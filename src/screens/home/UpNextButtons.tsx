import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet, SheetRowGroup } from '../../components/Sheet';
import { isPdf, type Attachment } from '../../domain/attachments/attachment';
import type { Destination } from '../../domain/destinations/destination';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { spacing } from '../../theme';
import { AttachmentRow } from '../attachments/AttachmentRow';
import { useOpenAttachment } from '../attachments/useOpenAttachment';
import { DestinationRow } from '../destinations/DestinationRow';
import { toMapsLocation } from '../destinations/OpenInMapsButton';
import { useExternalApps } from '../shared/useExternalApps';

export interface UpNextButtonsProps {
  event: DayEvent;
  onAddCost: () => void;
}

const BUTTON_PROPS = {
  variant: 'onAccent',
  size: 'compact',
  style: { flexGrow: 1, paddingHorizontal: spacing.sm },
} as const;

/** Ticket and Map open their target at once, or a sheet when the user has to choose one. */
export function UpNextButtons({ event, onAddCost }: UpNextButtonsProps) {
  const { attachments, destinations } = event;
  const { t } = useTranslation(['home', 'costs', 'attachments', 'destinations']);
  const { openMapsApp } = useExternalApps();
  const openAttachment = useOpenAttachment(event.id);
  const [openSheet, setOpenSheet] = useState<'attachments' | 'destinations' | null>(null);
  const [firstAttachment] = attachments;
  const [firstDestination] = destinations;
  // The image viewer pages through all the images.
  const needsAttachmentChoice = attachments.length > 1 && attachments.some(isPdf);

  function closeSheet() {
    setOpenSheet(null);
  }

  function selectAttachment(attachment: Attachment) {
    closeSheet();
    openAttachment(attachment);
  }

  function selectDestination(destination: Destination) {
    closeSheet();
    openMapsApp(toMapsLocation(destination));
  }

  return (
    <>
      {firstAttachment && (
        <Button
          {...BUTTON_PROPS}
          icon="ticket-outline"
          label={t('upNext.ticket')}
          onPress={() =>
            needsAttachmentChoice ? setOpenSheet('attachments') : selectAttachment(firstAttachment)
          }
        />
      )}
      {firstDestination && (
        <Button
          {...BUTTON_PROPS}
          icon="navigation-variant-outline"
          label={t('upNext.map')}
          onPress={() =>
            destinations.length > 1
              ? setOpenSheet('destinations')
              : selectDestination(firstDestination)
          }
        />
      )}
      <Button {...BUTTON_PROPS} icon="plus" label={t('costs:addCost')} onPress={onAddCost} />
      <Sheet
        isOpen={openSheet === 'attachments'}
        title={t('attachments:title')}
        onClose={closeSheet}
      >
        <SheetRowGroup>
          {attachments.map(attachment => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              onPress={() => selectAttachment(attachment)}
            />
          ))}
        </SheetRowGroup>
      </Sheet>
      <Sheet
        isOpen={openSheet === 'destinations'}
        title={t('destinations:title')}
        onClose={closeSheet}
      >
        <SheetRowGroup>
          {destinations.map((destination, index) => (
            <DestinationRow
              key={destination.id}
              destination={destination}
              index={index}
              onPress={() => selectDestination(destination)}
            />
          ))}
        </SheetRowGroup>
      </Sheet>
    </>
  );
}
