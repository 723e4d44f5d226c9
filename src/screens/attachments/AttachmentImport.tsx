import { countBy, uniqBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import { useDependencies } from '../../context/ServiceProvider';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_MEGABYTES,
} from '../../domain/attachments/attachment';
import type { EventRecord } from '../../domain/events/event';
import { useAddAttachments } from '../../hooks/attachments';
import type { AttachmentSource } from '../../interfaces/AttachmentPicker';
import type { AttachmentFailure } from '../../services/attachments/addAttachments';

export interface AttachmentImportProps {
  event: Pick<EventRecord, 'id' | 'attachments'>;
  isSheetOpen: boolean;
  onCloseSheet: () => void;
}

const LIMITS = { maxCount: MAX_ATTACHMENT_COUNT, maxMegabytes: MAX_ATTACHMENT_MEGABYTES };

const SOURCES = [
  { source: 'photoLibrary', icon: 'image-multiple-outline' },
  { source: 'files', icon: 'folder-outline' },
] as const;

/** Returns one line for each failure code. */
function formatFailures(failures: AttachmentFailure[], t: TFunction<'attachments'>): string {
  const countsByCode = countBy(failures, failure => failure.code);
  const lines = uniqBy(failures, failure => failure.code).map(({ fileName, code }) => {
    const count = countsByCode[code];
    const reason = t(`failure.reason.${code}`, LIMITS);
    return count === 1 && fileName !== null
      ? t('failure.namedFile', { fileName, reason })
      : t('failure.files', { count, reason });
  });
  return lines.join('\n');
}

/** The sheet that picks files, and an inline notice of the import's progress or failures. */
export function AttachmentImport({ event, isSheetOpen, onCloseSheet }: AttachmentImportProps) {
  const { t } = useTranslation('attachments');
  const { attachmentPicker, reportError } = useDependencies();
  const { showSnackbar } = useSnackbar();
  const { mutateAsync: addAttachments, data: lastFailures, isPending, reset } = useAddAttachments();
  const capacity = MAX_ATTACHMENT_COUNT - event.attachments.length;

  async function importFiles(source: AttachmentSource) {
    const files = await attachmentPicker.pickFiles(source, capacity);
    const defaultName = t('defaultName');
    const failures = await addAttachments({ eventId: event.id, files, defaultName });
    if (failures.length < files.length) {
      showSnackbar({ message: t('added', { count: files.length - failures.length }) });
    }
  }

  function showPickerFailure(error: unknown) {
    reportError(error);
    showSnackbar({ message: t('pickerFailed') });
  }

  return (
    <>
      <MenuSheet
        isOpen={isSheetOpen}
        onClose={onCloseSheet}
        title={t('add')}
        actions={SOURCES.map(({ source, icon }) => ({
          icon,
          label: t(`source.${source}.label`),
          subtitle: t(`source.${source}.hint`),
          isDisabled: capacity === 0,
          onPress: () => void importFiles(source).catch(showPickerFailure),
        }))}
      >
        {capacity === 0 ? (
          <Notice variant="warning" message={t('full', LIMITS)} />
        ) : (
          <AppText color="textSecondary">{t('addHint', LIMITS)}</AppText>
        )}
      </MenuSheet>
      {isPending && <Notice icon="progress-download" message={t('adding')} />}
      {lastFailures && lastFailures.length > 0 && (
        <Notice variant="error" message={formatFailures(lastFailures, t)} onDismiss={reset} />
      )}
    </>
  );
}
