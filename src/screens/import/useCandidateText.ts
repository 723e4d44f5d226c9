import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { calculateCostTotals } from '../../domain/budget/costs';
import type { LocalDate } from '../../domain/dates';
import type { ImportCandidate } from '../../domain/import/candidate';
import type { ImportedValues } from '../../domain/import/importSnapshot';
import type { PreviewRow } from '../../domain/import/previewSections';
import { useFormatter } from '../../i18n';
import { createCostText } from '../../i18n/costText';
import { useCountValues } from '../../i18n/useCountValues';
import { preventWordBreaks } from './preventWordBreaks';

function joinDetails(details: readonly (string | null | undefined)[]): string {
  return compact(details).join(' · ');
}

/** The subtitles of the preview's rows. */
export function useCandidateText() {
  const { t } = useTranslation('exchange');
  const formatter = useFormatter();
  const { formatLabeledTotals } = createCostText(formatter);
  const getCountValues = useCountValues();

  function formatDates({ date, endDate }: ImportedValues): string {
    return formatter.formatDateRangeWithYear(date, endDate);
  }

  function formatTimes({ startTime, endTime }: ImportedValues): string {
    return startTime ? formatter.formatTimeRange(startTime, endTime) : t('import.allDay');
  }

  function formatChanges(before: ImportedValues, after: ImportedValues): string {
    const formatChange = (format: (values: ImportedValues) => string) =>
      format(before) === format(after) ? null : `${format(before)} → ${format(after)}`;
    return joinDetails([
      before.title === after.title ? null : t('import.formerTitle', { title: before.title }),
      formatChange(formatDates),
      formatChange(formatTimes),
    ]);
  }

  /** Returns the changes of an update, or else the times with their zone. */
  function formatDetails({ content, update, zoneLabel }: ImportCandidate): string {
    if (update) {
      return formatChanges(update.eventValues, content);
    }
    return content.startTime
      ? compact([formatTimes(content), preventWordBreaks(zoneLabel ?? '')]).join(' ')
      : '';
  }

  function formatEventSubtitle(candidate: ImportCandidate): string {
    const { content, update } = candidate;
    const costs = formatLabeledTotals(calculateCostTotals(content.budgetItems));
    return update
      ? joinDetails([formatDetails(candidate), t('import.keepsOwnData')])
      : joinDetails([formatDates(content), formatDetails(candidate), ...costs]);
  }

  function formatOccurrenceSubtitle(candidate: ImportCandidate): string {
    const { content, repeat } = candidate;
    const ownTitle = content.title === repeat?.title ? null : content.title;
    return joinDetails([ownTitle, formatDetails(candidate)]);
  }

  function formatPeriod(firstDate: LocalDate, lastDate: LocalDate): string {
    const lastMonth = formatter.formatShortMonthYear(lastDate.slice(0, 7));
    if (lastDate.startsWith(firstDate.slice(0, 7))) {
      return lastMonth;
    }
    const year = firstDate.slice(0, 4);
    if (lastDate.startsWith(year)) {
      const formatMonth = (date: LocalDate) =>
        formatter.formatMonthName(Number(date.slice(5, 7)), 'short');
      return t('import.periodInYear', {
        year,
        firstMonth: formatMonth(firstDate),
        lastMonth: formatMonth(lastDate),
      });
    }
    const firstMonth = formatter.formatShortMonthYear(firstDate.slice(0, 7));
    return t('import.period', { firstMonth, lastMonth });
  }

  function formatRepeatSubtitle(row: PreviewRow, selectedCount: number): string {
    const [first] = row;
    const firstDate = first.content.date ?? '';
    const isPartial = selectedCount > 0 && selectedCount < row.length;
    return joinDetails([
      t(isPartial ? 'import.partialDateCount' : 'import.dateCount', {
        ...getCountValues(row.length),
        selectedCount: formatter.formatNumber(selectedCount),
      }),
      first.repeat?.isOpenEnded
        ? t(`import.openPeriod.${first.content.list}`, { year: firstDate.slice(0, 4) })
        : formatPeriod(firstDate, row.at(-1)?.content.date ?? firstDate),
      first.update ? formatDetails(first) : preventWordBreaks(first.zoneLabel ?? ''),
    ]);
  }

  return { formatDates, formatEventSubtitle, formatOccurrenceSubtitle, formatRepeatSubtitle };
}
