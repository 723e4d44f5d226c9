import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { TextEncoding } from '../../domain/import/encodings';
import { useCalendarPreview } from '../../hooks/imports';
import { useProgress } from '../../hooks/useProgress';
import { useFormatter } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { EncodingRow } from '../import/EncodingOptions';
import { ImportForm } from '../import/ImportForm';
import { getImportOutcome } from '../import/importOutcome';
import { ImportStatus } from '../import/ImportStatus';
import { useImportPicker } from '../import/useImportPicker';
import { UtcZoneRow } from './UtcZoneRow';

export function CalendarImportScreen({ navigation, route }: RootScreenProps<'CalendarImport'>) {
  const { t } = useTranslation('exchange');
  const { language } = useFormatter();
  const { file } = route.params;
  const [encoding, setEncoding] = useState<TextEncoding>('UTF-8');
  const [utcZone, setUtcZone] = useState<string | null>(null);
  const [progress, reportProgress] = useProgress();
  const options = { encoding, utcZone, language };
  const { preview, error, isReading } = useCalendarPreview(file, options, reportProgress);
  const filePicker = useImportPicker('calendar', nextFile =>
    navigation.replace('CalendarImport', { file: nextFile }),
  );
  const encodingProps = { encoding, onEncodingChange: setEncoding };
  const truncationNotice = preview?.isTruncated && (
    <Notice variant="warning" message={t('import.truncated')} />
  );

  if (preview && preview.candidates.length > 0) {
    return (
      <ImportForm
        fileName={file.name}
        preview={preview}
        readingProgress={isReading ? progress : undefined}
      >
        {truncationNotice}
        <EncodingRow {...encodingProps} />
        {preview.utcZone !== null && <UtcZoneRow zoneId={preview.utcZone} onChange={setUtcZone} />}
      </ImportForm>
    );
  }
  return (
    <ImportStatus
      {...encodingProps}
      fileName={file.name}
      outcome={isReading ? null : getImportOutcome(preview, error)}
      progress={progress}
      issues={preview?.issues}
      filePicker={filePicker}
    >
      {truncationNotice}
    </ImportStatus>
  );
}
