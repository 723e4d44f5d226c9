import { union } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet, SheetList, SheetSearchField } from '../../components/Sheet';
import { createTextMatcher } from '../../domain/search';
import { getZoneCity, ZONE_IDS } from '../../domain/zoneNames';
import { useFormatter } from '../../i18n';
import { formatZoneLabel } from '../../i18n/zoneText';

export interface UtcZoneRowProps {
  zoneId: string;
  onChange: (zoneId: string) => void;
}

const COMMON_ZONE_IDS = [
  ...['Asia/Tokyo', 'Asia/Seoul', 'Asia/Shanghai', 'Australia/Sydney', 'Europe/London'],
  ...['Europe/Paris', 'America/New_York', 'America/Chicago', 'America/Los_Angeles'],
];

function ZoneList({ zoneId: selectedZoneId, onChange }: UtcZoneRowProps) {
  const { t } = useTranslation('exchange');
  const { language } = useFormatter();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createTextMatcher(searchText);
  const zoneIds = union([selectedZoneId, ...COMMON_ZONE_IDS], ZONE_IDS).filter(zoneId =>
    matchesSearch(`${zoneId} ${getZoneCity(zoneId, language)} ${getZoneCity(zoneId, 'en')}`),
  );

  return (
    <>
      <SheetSearchField label={t('zone.search')} value={searchText} onChangeText={setSearchText} />
      <SheetList
        data={zoneIds}
        keyExtractor={zoneId => zoneId}
        initialNumToRender={14}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('zone.noMatch')} message={t('zone.noMatchHint')} />
        }
        renderItem={({ item: zoneId }) => (
          <SelectionRow
            title={getZoneCity(zoneId, language)}
            subtitle={zoneId}
            isSelected={zoneId === selectedZoneId}
            onPress={() => onChange(zoneId)}
          />
        )}
      />
    </>
  );
}

/** Names the zone in which a calendar's UTC times are shown, and lets the user change it. */
export function UtcZoneRow({ zoneId, onChange }: UtcZoneRowProps) {
  const { t } = useTranslation('exchange');
  const { language } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleChange(nextZoneId: string) {
    setIsSheetOpen(false);
    onChange(nextZoneId);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="web-clock"
          tone="blue"
          title={t('zone.title')}
          subtitle={t('zone.shownIn', { zoneLabel: formatZoneLabel(zoneId, language) })}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isSheetOpen}
        title={t('zone.sheetTitle')}
        hasList
        onClose={() => setIsSheetOpen(false)}
      >
        <ZoneList zoneId={zoneId} onChange={handleChange} />
      </Sheet>
    </>
  );
}
