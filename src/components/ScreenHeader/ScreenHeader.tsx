import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ScreenTitle } from '../ScreenTitle';

export interface ScreenHeaderProps {
  title: string;
  /** A string is set in the monospace font; an element is rendered as it is. */
  subtitle?: ReactNode;
  /** Shows a back arrow. */
  onBack?: () => void;
  /** Shows a close cross. */
  onClose?: () => void;
  /** The accessible label of the close cross. Defaults to "Close". */
  closeLabel?: string;
  trailing?: ReactNode;
}

/** Below this available width, as between the buttons on a small phone, the title is smaller. */
const MIN_FULL_TITLE_WIDTH = 150;

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  onClose,
  closeLabel,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const [isNarrow, setIsNarrow] = useState(false);

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={closeLabel ?? t('close')} onPress={onClose} />}
      <View
        style={styles.titles}
        onLayout={event => setIsNarrow(event.nativeEvent.layout.width < MIN_FULL_TITLE_WIDTH)}
      >
        <ScreenTitle title={title} variant={isNarrow ? 'sheetTitle' : 'title'} />
        {typeof subtitle === 'string' ? (
          <AppText variant="mono" color="textTertiary">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.cardGap,
    paddingBottom: spacing.cardPadding,
  },
  titles: { flex: 1, justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
