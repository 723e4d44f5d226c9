import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { EventRecord } from '../../domain/events/event';
import { AttachmentMenu } from './AttachmentMenu';
import { AttachmentRow } from './AttachmentRow';
import { useOpenAttachment } from './useOpenAttachment';

export interface AttachmentsSectionProps {
  event: Pick<EventRecord, 'id' | 'attachments'>;
}

export function AttachmentsSection({ event }: AttachmentsSectionProps) {
  const { t } = useTranslation('attachments');
  const openAttachment = useOpenAttachment(event.id);

  return (
    <Section label={t('title')}>
      <RowGroup>
        {event.attachments.map(attachment => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            actions={<AttachmentMenu eventId={event.id} attachment={attachment} />}
            onPress={() => openAttachment(attachment)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
