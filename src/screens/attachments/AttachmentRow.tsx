import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '../../components/Row';
import { isPdf, type Attachment } from '../../domain/attachments/attachment';
import { useFileSizeFormatter } from '../../i18n/useFileSizeFormatter';

export interface AttachmentRowProps extends Pick<RowProps, 'actions' | 'onPress'> {
  attachment: Attachment;
}

export function AttachmentRow({ attachment, ...rowProps }: AttachmentRowProps) {
  const { t } = useTranslation('attachments');
  const formatFileSize = useFileSizeFormatter();
  const size = formatFileSize(attachment.sizeBytes);
  const typeProps: Partial<RowProps> = isPdf(attachment)
    ? { icon: 'file-pdf-box', tone: 'rose', subtitle: t('pdf', { size }) }
    : { icon: 'qrcode', tone: 'violet', subtitle: t('image') };

  return <Row {...rowProps} {...typeProps} title={attachment.name} />;
}
