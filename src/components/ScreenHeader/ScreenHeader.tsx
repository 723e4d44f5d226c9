import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useFontScale, useIsCompactLayout } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ScreenTitle, type ScreenTitleProps } from '../ScreenTitle';

export interface ScreenHeaderProps {
  title: string;
  /** Defaults to a size that suits the available width. */
  titleVariant?: ScreenTitleProps['variant'];
  /** A string is set in the monospace font. In a compact layout it has its own full-width line. */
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
/** `trailing` moves to the next line when it would leave the title less than this width. */
const MIN_TITLE_WIDTH = 65;

export function ScreenHeader({
  title,
  titleVariant,
  subtitle,
  onBack,
  onClose,
  closeLabel,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [titleWidth, setTitleWidth] = useState(Infinity);
  const fontScale = useFontScale();
  const isNarrow = titleWidth / fontScale < MIN_FULL_TITLE_WIDTH;
  const subtitleElement =
    typeof subtitle === 'string' ? (
      <AppText variant="mono" color="textTertiary">
        {subtitle}
      </AppText>
    ) : (
      subtitle
    );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
        {onClose && <IconButton icon="close" label={closeLabel ?? t('close')} onPress={onClose} />}
        <View
          style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          onLayout={event => setTitleWidth(event.nativeEvent.layout.width)}
        >
          <ScreenTitle
            title={title}
            variant={titleVariant ?? (isNarrow ? 'sheetTitle' : 'title')}
          />
          {!isCompact && subtitleElement}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {isCompact && (
        <View style={Boolean(onBack ?? onClose) && styles.indented}>{subtitleElement}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screenMargin,
    paddingTop: spacing.cardGap,
    paddingBottom: spacing.cardPadding,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  titles: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
  indented: { marginLeft: sizes.touchTarget + spacing.md },
});
