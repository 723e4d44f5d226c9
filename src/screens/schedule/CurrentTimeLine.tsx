import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { LocalTime } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import { radius, spacing, useTheme } from '../../theme';
import { TIME_COLUMN_WIDTH } from './TimeColumn';

export interface CurrentTimeLineProps {
  time: LocalTime;
}

export function CurrentTimeLine({ time }: CurrentTimeLineProps) {
  const { t } = useTranslation('schedule');
  const { colors } = useTheme();
  const timeText = useFormatter().formatTime(time);

  return (
    <View style={styles.row}>
      <AppText
        aria-label={t('currentTime', { time: timeText })}
        variant="monoMedium"
        color="accentText"
        style={styles.time}
      >
        {timeText}
      </AppText>
      <View style={[styles.line, { backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { minWidth: TIME_COLUMN_WIDTH, textTransform: 'lowercase' },
  line: { flex: 1, height: 2, borderRadius: radius.pill },
});
