import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import type { Attachment } from '../../domain/attachments/attachment';
import { useDeleteAttachment } from '../../hooks/attachments';
import { RenameAttachmentSheet } from './RenameAttachmentSheet';

export interface AttachmentMenuProps {
  eventId: string;
  attachment: Attachment;
}

export function AttachmentMenu({ eventId, attachment }: AttachmentMenuProps) {
  const { t } = useTranslation(['attachments', 'common']);
  const { showSnackbar } = useSnackbar();
  const deleteMutation = useDeleteAttachment();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'deletion' | null>(null);
  const { id: attachmentId, name } = attachment;

  function closeSheet() {
    setOpenSheet(null);
  }

  function requestDeletion() {
    deleteMutation.reset();
    setOpenSheet('deletion');
  }

  function deleteAttachment() {
    // The deletion unmounts this component, which would skip the callbacks of `mutate`.
    deleteMutation
      .mutateAsync({ eventId, attachmentId })
      .then(() => showSnackbar({ message: t('deletion.done') }), noop);
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        label={t('options', { name })}
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={name}
        actions={[
          {
            label: t('rename.action'),
            icon: 'pencil-outline',
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: t('common:delete'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: requestDeletion,
          },
        ]}
      />
      {openSheet === 'rename' && (
        <RenameAttachmentSheet eventId={eventId} attachment={attachment} onClose={closeSheet} />
      )}
      <ConfirmationSheet
        isOpen={openSheet === 'deletion'}
        onClose={closeSheet}
        title={t('deletion.title', { name })}
        message={t('deletion.message')}
        actions={[
          {
            label: t('common:delete'),
            variant: 'danger',
            isLoading: deleteMutation.isPending,
            onPress: deleteAttachment,
          },
        ]}
      >
        {deleteMutation.isError && <Notice variant="error" message={t('deletion.failed')} />}
      </ConfirmationSheet>
    </>
  );
}
