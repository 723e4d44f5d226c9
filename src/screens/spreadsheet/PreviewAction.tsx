import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RetryNotice } from '../../components/RetryNotice';
import type { SpreadsheetPreviewQuery } from '../../hooks/spreadsheets';
import { useCountValues } from '../../i18n/useCountValues';
import { getImportOutcome } from '../import/importOutcome';
import { ImportProgress } from '../import/ImportProgress';

export interface PreviewActionProps {
  hasTitleColumn: boolean;
  query: SpreadsheetPreviewQuery;
  /** Of `query`. Null shows only a spinner in the button. */
  progress: number | null;
  onPreview: () => void;
}

/** The button that opens the preview. It counts the events, or says why there are none. */
export function PreviewAction({ hasTitleColumn, query, progress, onPreview }: PreviewActionProps) {
  const { t } = useTranslation(['spreadsheet', 'exchange']);
  const getCountValues = useCountValues();
  const eventCount = query.data?.candidates.length ?? 0;

  if (query.isFetching && progress !== null) {
    return <ImportProgress step="reading" progress={progress} />;
  }
  if (query.isError) {
    return <RetryNotice message={t('previewFailed')} onRetry={query.refetch} />;
  }

  function getLabel(): string {
    if (query.isFetching) {
      return t('exchange:import.reading');
    }
    if (!hasTitleColumn) {
      return t('chooseTitle');
    }
    return eventCount > 0
      ? t('preview', getCountValues(eventCount))
      : t(`exchange:outcome.${getImportOutcome(query.data, null)}.title`);
  }

  return (
    <Button
      label={getLabel()}
      isLoading={query.isFetching}
      isDisabled={eventCount === 0}
      onPress={onPreview}
    />
  );
}
