import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { splitAddress } from '../../domain/destinations/addresses';
import {
  getLocationStatus,
  type DestinationDraft,
} from '../../domain/destinations/destinationDraft';
import { useLocationText } from './useLocationText';

export interface ChosenAddressProps {
  draft: DestinationDraft;
  onClear: () => void;
  /** Keeps an outdated address. */
  onKeep: () => void;
}

export function ChosenAddress({ draft, onClear, onKeep }: ChosenAddressProps) {
  const { t } = useTranslation('destinations');
  const getLocationText = useLocationText();
  const status = getLocationStatus(draft);
  // The query has its own field, so a location without an address shows its coordinates.
  const locationText = getLocationText({ ...draft, query: '' });

  if (status === 'none') {
    return null;
  }
  if (status === 'outdated') {
    return (
      <Notice
        variant="warning"
        icon="map-marker-off-outline"
        message={t('editor.outdatedAddress', { address: locationText })}
        action={{ label: t('editor.keepAddress'), onPress: onKeep }}
      />
    );
  }

  const addressParts = draft.address ? splitAddress(draft.address) : null;
  return (
    <Section label={t('editor.address')}>
      <RowGroup>
        <Row
          icon="map-marker-check"
          tone="green"
          title={addressParts?.placeName ?? locationText}
          subtitle={addressParts?.area}
          actions={
            <IconButton
              icon="close"
              variant="plain"
              label={t('editor.clearAddress')}
              onPress={onClear}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}
