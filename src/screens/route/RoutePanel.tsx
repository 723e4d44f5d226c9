import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '../../components/Divider';
import type { Destination } from '../../domain/destinations/destination';
import { getCoordinates } from '../../domain/route/stops';
import { radius, shadows, spacing, useTheme } from '../../theme';
import { AttributionLink } from '../destinations/AttributionLink';
import { DestinationRow } from '../destinations/DestinationRow';
import { OpenInMapsButton } from '../destinations/OpenInMapsButton';

export interface RoutePanelProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  destinations: readonly Destination[];
}

/** Only the destinations scroll: `children` above them and the attribution stay visible. */
export function RoutePanel({ destinations, onLayout, children }: RoutePanelProps) {
  const { t } = useTranslation('route');
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom;

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.panel,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.header}>{children}</View>
      <Divider />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.list}>
        {destinations.map((destination, index) => (
          <Fragment key={destination.id}>
            {index > 0 && <Divider />}
            <DestinationRow
              destination={destination}
              index={index}
              subtitle={getCoordinates(destination) ? undefined : t('skipped')}
              actions={<OpenInMapsButton destination={destination} />}
            />
          </Fragment>
        ))}
      </ScrollView>
      <Divider />
      <View style={styles.attribution}>
        <View style={styles.credit}>
          <AttributionLink kind="routing" />
        </View>
        <AttributionLink kind="fixMap" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '50%',
    marginTop: 'auto',
    // The side borders are off screen; the top one separates the panel from a dark map.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  header: { padding: spacing.screenMargin, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.xs },
  credit: { flexShrink: 1 },
  attribution: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.screenMargin,
  },
});
