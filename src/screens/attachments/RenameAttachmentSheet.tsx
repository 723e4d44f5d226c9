import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { FormTextField } from '../../components/FormTextField';
import { attachmentSchema, type Attachment } from '../../domain/attachments/attachment';
import { useRenameAttachment } from '../../hooks/attachments';

export interface RenameAttachmentSheetProps {
  eventId: string;
  attachment: Attachment;
  onClose: () => void;
}

export function RenameAttachmentSheet({
  eventId,
  attachment,
  onClose,
}: RenameAttachmentSheetProps) {
  const { t } = useTranslation('attachments');
  const { mutate: renameAttachment, isPending, isError } = useRenameAttachment();
  const form = useForm({ defaultValues: attachment, resolver: zodResolver(attachmentSchema) });

  function handleSave() {
    void form.handleSubmit(({ id, name }) =>
      renameAttachment({ eventId, attachmentId: id, name }, { onSuccess: onClose }),
    )();
  }

  return (
    <FormSheet
      title={t('rename.title')}
      hasChanges={form.formState.isDirty}
      isSaving={isPending}
      hasSaveFailed={isError}
      onSave={handleSave}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('rename.name')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={handleSave}
      />
    </FormSheet>
  );
}
