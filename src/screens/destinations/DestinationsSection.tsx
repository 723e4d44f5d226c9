import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddRow } from '../../components/AddRow';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Destination } from '../../domain/destinations/destination';
import { useEditorNavigation } from '../../navigation/useTypedNavigation';
import { useIsCompactLayout } from '../../theme';
import { DestinationRow } from './DestinationRow';
import { MapDisplaySwitch } from './MapDisplaySwitch';
import { useDraftDestinations } from './useDraftDestinations';

/** The destination list and the map-display switch of the Event Editor. */
export function DestinationsSection() {
  const { t } = useTranslation('destinations');
  const navigation = useEditorNavigation();
  const isCompactLayout = useIsCompactLayout();
  const { destinations, moveDestination } = useDraftDestinations();

  function openEditor(destinationId: string | null) {
    navigation.navigate('DestinationEditor', { destinationId });
  }

  function renderMoveButtons(destination: Destination, index: number) {
    return (
      <>
        <IconButton
          icon="arrow-up"
          variant="plain"
          label={t('moveUp', { name: destination.name })}
          isDisabled={index === 0}
          onPress={() => moveDestination(destination, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          variant="plain"
          label={t('moveDown', { name: destination.name })}
          isDisabled={index === destinations.length - 1}
          onPress={() => moveDestination(destination, index + 1)}
        />
      </>
    );
  }

  return (
    <Section label={t('title')}>
      <RowGroup>
        {destinations.map((destination, index) => (
          <DestinationRow
            key={destination.id}
            destination={destination}
            index={index}
            maxLineCount={2}
            actions={destinations.length > 1 && renderMoveButtons(destination, index)}
            onPress={() => openEditor(destination.id)}
          />
        ))}
        <View style={!isCompactLayout && styles.sharedRow}>
          <View style={!isCompactLayout && styles.addCell}>
            <AddRow label={t('add')} onPress={() => openEditor(null)} />
          </View>
          {isCompactLayout && <Divider />}
          <MapDisplaySwitch />
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  sharedRow: { flexDirection: 'row' },
  addCell: { flex: 1 },
});
