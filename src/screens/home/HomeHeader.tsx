import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PressableSurface } from '../../components/PressableSurface';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useToday } from '../../context/TodayProvider';
import { useDayEvents } from '../../hooks/schedule';
import { useFormatter } from '../../i18n';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { sizes, typography } from '../../theme';

export const HomeHeader = memo(function HomeHeader() {
  const { t } = useTranslation(['home', 'common']);
  const { formatDate } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const eventCount = useDayEvents(today).data?.length ?? 0;
  const date = formatDate(today);
  const summary = eventCount > 0 ? t('header.todayCount', { date, eventCount }) : date;

  function openToday() {
    navigation.navigate('DaySchedule', { date: today });
  }

  return (
    <ScreenHeader
      title={t('common:appName')}
      subtitle={
        <PressableSurface
          aria-label={t('header.openToday', { summary })}
          onPress={openToday}
          style={styles.dateLine}
        >
          <AppText variant="mono" color="accentText">{`${summary}\u00a0›`}</AppText>
        </PressableSurface>
      }
      trailing={
        <>
          <IconButton
            icon="calendar-blank-outline"
            label={t('header.calendar')}
            onPress={openToday}
          />
          <IconButton
            icon="chart-box-outline"
            label={t('header.insights')}
            onPress={() => navigation.navigate('Insights')}
          />
          <IconButton
            icon="cog-outline"
            label={t('header.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
});

/** Extends one line of text to a full touch target without changing the header's height. */
const TOUCH_PADDING = (sizes.touchTarget - typography.mono.lineHeight) / 2;

const styles = StyleSheet.create({
  dateLine: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginVertical: -TOUCH_PADDING,
    paddingVertical: TOUCH_PADDING,
  },
});
