import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../components/Notice';
import { useSnackbar } from '../../components/Snackbar';
import { useToday } from '../../context/TodayProvider';
import { useExtendOverdueSeries } from '../../hooks/series';
import { useFormatter } from '../../i18n';
import { useCountValues } from '../../i18n/useCountValues';
import type { ExtensionResult } from '../../services/events/extendOpenEndedSeries';

export interface CatchUpSheetProps {
  overdueSeriesCount: number;
}

/** Asks once, while it is mounted, whether the device's date is right before adding years of events. */
export function CatchUpSheet({ overdueSeriesCount }: CatchUpSheetProps) {
  const { t } = useTranslation('recurrence');
  const { formatMonthDayYear } = useFormatter();
  const { showSnackbar } = useSnackbar();
  const getCountValues = useCountValues();
  const today = useToday();
  const { mutate, data: result, isPending, isError } = useExtendOverdueSeries();
  const [isOpen, setIsOpen] = useState(true);
  const hasFailed = isError || (result !== undefined && result.overdueSeriesCount > 0);

  function handleResult({ createdEventCount, overdueSeriesCount: failedCount }: ExtensionResult) {
    if (failedCount === 0) {
      setIsOpen(false);
      showSnackbar({ message: t('catchUp.done', getCountValues(createdEventCount)) });
    }
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      title={t('catchUp.title', { date: formatMonthDayYear(today) })}
      message={t('catchUp.message', { count: overdueSeriesCount })}
      cancelLabel={t('catchUp.decline')}
      actions={[
        {
          label: t('catchUp.confirm'),
          isLoading: isPending,
          onPress: () => mutate(undefined, { onSuccess: handleResult }),
        },
      ]}
    >
      {hasFailed && <Notice variant="error" message={t('catchUp.failed')} />}
    </ConfirmationSheet>
  );
}
