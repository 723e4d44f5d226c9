import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/Snackbar';
import { isPdf, type Attachment } from '../../domain/attachments/attachment';
import { useOpenPdfAttachment } from '../../hooks/attachments';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

/** Returns a function that opens an image in the app and a PDF in the system's viewer. */
export function useOpenAttachment(eventId: string): (attachment: Attachment) => void {
  const { t } = useTranslation('attachments');
  const { showSnackbar } = useSnackbar();
  const navigation = useRootNavigation();
  const { mutate: openPdf } = useOpenPdfAttachment();

  return attachment => {
    if (!isPdf(attachment)) {
      navigation.navigate('AttachmentViewer', { eventId, attachmentId: attachment.id });
      return;
    }
    openPdf(attachment, {
      onSettled: outcome => {
        if (outcome !== 'opened') {
          showSnackbar({ message: t(`openFailure.${outcome ?? 'unknown'}`) });
        }
      },
    });
  };
}
