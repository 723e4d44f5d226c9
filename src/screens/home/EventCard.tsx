import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Animated from 'react-native-reanimated';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PressableSurface } from '../../components/PressableSurface';
import { useToday } from '../../context/TodayProvider';
import { isPastEvent } from '../../domain/events/eventDates';
import { motion, radius, shadows, useTheme, useTransitionStyle } from '../../theme';
import { CardFooter } from './CardFooter';
import { EventCardContent } from './EventCardContent';
import { useDoubleTap } from './useDoubleTap';
import type { EventActions } from './useEventActions';
import { useEventCardText, type EventCardTextOptions } from './useEventCardText';

export interface EventCardProps extends EventCardTextOptions {
  isHighlighted: boolean;
  isDragged: boolean;
  actions: EventActions;
  startDrag: () => void;
}

const LONG_PRESS_DELAY_MS = 350;

export function EventCard(props: EventCardProps) {
  const { event, isHighlighted, isDragged, actions, startDrag } = props;
  const { t } = useTranslation(['home', 'common']);
  const { colors } = useTheme();
  const today = useToday();
  const text = useEventCardText(props);
  const transition = useTransitionStyle('transform', motion.controlMs);
  const hasPastBanner = event.list === 'want' && event.tripId === null && isPastEvent(event, today);

  const openDetail = () => actions.openEvent('EventDetail', event.id);
  const openEditor = () => actions.openEvent('EventEditor', event.id);
  const tapProps = useDoubleTap(openDetail, openEditor);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'edit') {
      openEditor();
    } else if (actionName === 'moveUp' || actionName === 'moveDown') {
      actions.moveByOffset(event.id, actionName === 'moveUp' ? -1 : 1);
    } else if (actionName === 'moveToTop' || actionName === 'moveToBottom') {
      actions.moveToEdge(event, actionName === 'moveToTop' ? 'top' : 'bottom');
    }
  }

  return (
    <Animated.View
      testID={isDragged ? 'dragged-card' : undefined}
      style={[
        styles.container,
        transition,
        isDragged && [styles.dragged, { backgroundColor: colors.surface }],
      ]}
    >
      <PressableSurface
        {...tapProps}
        testID="event-card"
        aria-label={text.accessibleLabel}
        accessibilityActions={[
          { name: 'edit', label: t('common:edit') },
          { name: 'moveUp', label: t('common:moveUp') },
          { name: 'moveDown', label: t('common:moveDown') },
          { name: 'moveToTop', label: t('reorder.moveToEdge.top') },
          { name: 'moveToBottom', label: t('reorder.moveToEdge.bottom') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={() => actions.requestDrag(startDrag)}
      >
        <Card isPadded={false} style={hasPastBanner && styles.cardAboveBanner}>
          <EventCardContent event={event} text={text} />
          {text.footers.map(footer => (
            <CardFooter key={footer.icon} {...footer} />
          ))}
        </Card>
      </PressableSurface>
      {hasPastBanner && (
        <Notice
          variant="warning"
          icon="clock-alert-outline"
          message={t('past.message')}
          action={{
            label: t('past.move'),
            'aria-label': t('past.moveLabel', { title: event.title }),
            onPress: () => actions.moveToWent(event),
          }}
          style={styles.banner}
        />
      )}
      {(isHighlighted || isDragged) && (
        <View
          testID="card-outline"
          style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.accent }]}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.card, transform: [{ scale: 1 }] },
  dragged: { boxShadow: shadows.floating, transform: [{ scale: 1.03 }] },
  cardAboveBanner: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  banner: {
    borderRadius: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    boxShadow: shadows.card,
  },
  outline: { borderRadius: radius.card, borderWidth: 2, pointerEvents: 'none' },
});
