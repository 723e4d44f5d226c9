import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import type { EventDetails } from '../../domain/events/eventDraft';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { motion, sizes, spacing, useTheme, useTransitionStyle } from '../../theme';
import { DetailMenu } from './DetailMenu';

export interface DetailHeaderProps {
  event: EventDetails;
  /** The buttons float over a cover until the title is shown. */
  hasCover: boolean;
  isTitleShown: boolean;
}

export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.cardGap;

const BUTTON_INSET = spacing.md + spacing.cardGap;

export function DetailHeader({ event, hasCover, isTitleShown }: DetailHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useRootNavigation();
  const transition = useTransitionStyle('opacity', motion.controlMs);

  return (
    <View
      style={[
        styles.header,
        hasCover ? styles.insideCover : { backgroundColor: colors.background },
        hasCover && !isTitleShown && styles.floating,
      ]}
    >
      <Animated.View
        aria-hidden
        style={[
          styles.bar,
          { backgroundColor: colors.background, opacity: Number(isTitleShown) },
          transition,
        ]}
      >
        <AppText variant="cardTitle" numberOfLines={1}>
          {event.title}
        </AppText>
      </Animated.View>
      <IconButton icon="arrow-left" label={t('back')} onPress={() => navigation.goBack()} />
      <DetailMenu event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.screenMargin,
  },
  insideCover: { paddingHorizontal: BUTTON_INSET },
  floating: { pointerEvents: 'box-none' },
  bar: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: BUTTON_INSET + sizes.touchTarget + spacing.md,
    pointerEvents: 'none',
  },
});
