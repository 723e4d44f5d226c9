import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { getYear, type LocalDate } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import { radius, spacing, useIsCompactLayout, useTheme } from '../../theme';

export interface OccurrencePreviewProps {
  /** The dates that follow the edited event, in ascending order. */
  dates: readonly LocalDate[];
  isOpenEnded: boolean;
}

const SHOWN_DATE_COUNT = 4;

export function OccurrencePreview({ dates, isOpenEnded }: OccurrencePreviewProps) {
  const { t } = useTranslation('recurrence');
  const { colors } = useTheme();
  const { formatDateWithYear, formatFullDate, formatMonthDay, formatYear } = useFormatter();
  const flexBasis = useIsCompactLayout() ? '45%' : '22%';

  const lastDate = dates.at(-1);
  if (lastDate === undefined) {
    return <Notice message={t(isOpenEnded ? 'preview.openEnded' : 'preview.empty')} />;
  }

  return (
    <Section
      label={t('preview.label')}
      trailing={t('preview.count', { count: dates.length })}
      footnote={
        isOpenEnded
          ? t('preview.openEnded')
          : t('preview.lastDate', { date: formatDateWithYear(lastDate) })
      }
    >
      <View style={styles.dates}>
        {dates.slice(0, SHOWN_DATE_COUNT).map((date, index) => (
          <View
            key={index}
            accessible
            aria-label={formatFullDate(date)}
            style={[styles.date, { flexBasis, backgroundColor: colors.accentContainer }]}
          >
            <AppText variant="label" color="accentText" align="center">
              {formatMonthDay(date)}
            </AppText>
            <AppText variant="mono" color="accentText" align="center">
              {formatYear(getYear(date))}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.cardGap,
    borderRadius: radius.tile,
  },
});
