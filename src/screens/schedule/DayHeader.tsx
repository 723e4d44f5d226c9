import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { CostTotal } from '../../domain/budget/costs';
import type { LocalDate } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import { createScheduleText } from '../../i18n/scheduleText';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { typography, useFontScale, useIsCompactLayout } from '../../theme';
import { usePdfExport } from './usePdfExport';

export interface DayHeaderProps {
  date: LocalDate;
  /** Undefined until the day has loaded. */
  eventCount: number | undefined;
  totals: readonly CostTotal[];
}

export function DayHeader({ date, eventCount, totals }: DayHeaderProps) {
  const { t } = useTranslation(['schedule', 'pdf']);
  const formatter = useFormatter();
  const isCompact = useIsCompactLayout();
  const lineHeight = typography.mono.lineHeight * useFontScale();
  const navigation = useRootNavigation();
  const { exportPdf, isExporting } = usePdfExport();
  const { formatDaySummary } = createScheduleText(formatter);
  const hasEvents = eventCount !== undefined && eventCount > 0;
  // The second line is reserved below the header, so that the calendar stays still between days.
  const summaryStyle = { minHeight: 2 * lineHeight, marginBottom: -lineHeight };

  return (
    <View style={{ paddingBottom: lineHeight }}>
      <ScreenHeader
        title={formatter.formatDate(date)}
        titleVariant={isCompact ? 'heading' : undefined}
        subtitle={
          <AppText variant="mono" color="textTertiary" style={summaryStyle}>
            {hasEvents && formatDaySummary(eventCount, totals, '\n')}
            {eventCount === 0 && t('noEvents')}
          </AppText>
        }
        onBack={() => navigation.goBack()}
        trailing={
          <>
            <IconButton
              icon="content-copy"
              label={t('copyDay')}
              isDisabled={!hasEvents}
              onPress={() => navigation.navigate('CopySchedule', { date })}
            />
            <IconButton
              icon="file-pdf-box"
              label={t('pdf:action')}
              isDisabled={!hasEvents}
              isLoading={isExporting}
              onPress={() => exportPdf({ date })}
            />
          </>
        }
      />
    </View>
  );
}
