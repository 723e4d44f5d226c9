import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PressableSurface } from '../../components/PressableSurface';
import type { DayEvent } from '../../domain/schedule/daySchedule';
import { useFormatter } from '../../i18n';
import { createScheduleText } from '../../i18n/scheduleText';
import { getGenreAppearance, spacing, useTheme } from '../../theme';
import { useDoubleTap } from './useDoubleTap';

export interface UpNextCardProps {
  event: DayEvent;
  isInProgress: boolean;
  onOpen: (screenName: 'EventDetail' | 'EventEditor') => void;
  /** The buttons. They are outside the pressable area, so that a screen reader reaches them. */
  children: ReactNode;
}

export function UpNextCard({ event, isInProgress, onOpen, children }: UpNextCardProps) {
  const { t } = useTranslation(['home', 'common']);
  const { colors } = useTheme();
  const { formatTimeOnDay, formatDayNumber } = createScheduleText(useFormatter());
  const openEditor = () => onOpen('EventEditor');
  const tapProps = useDoubleTap(() => onOpen('EventDetail'), openEditor);

  const hasTime = event.timeOnDay !== null || event.endTimeOnDay !== null;
  const statusText = compact([
    t('upNext.title'),
    isInProgress ? t('upNext.inProgress') : (formatDayNumber(event) ?? t('common:today')),
    hasTime && formatTimeOnDay(event),
  ]).join(' · ');
  const destinationNames = event.destinations.map(destination => destination.name).join(' · ');

  return (
    <Card
      testID="up-next"
      isPadded={false}
      style={[styles.card, { backgroundColor: colors.accent }]}
    >
      <PressableSurface
        {...tapProps}
        aria-label={compact([statusText, event.title, destinationNames]).join(', ')}
        accessibilityActions={[{ name: 'edit', label: t('common:edit') }]}
        onAccessibilityAction={openEditor}
        style={styles.summary}
      >
        <AppText variant="sectionLabel" color="onAccent">
          {statusText}
        </AppText>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText variant="sheetTitle" color="onAccent" numberOfLines={2}>
              {event.title}
            </AppText>
            {destinationNames !== '' && (
              <AppText variant="value" color="onAccent" numberOfLines={1}>
                {destinationNames}
              </AppText>
            )}
          </View>
          <Icon
            name={getGenreAppearance(event.genre?.iconKey ?? null).icon}
            size={36}
            color="onAccent"
          />
        </View>
      </PressableSurface>
      <View style={styles.buttons}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.xs },
  summary: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: 0,
  },
});
