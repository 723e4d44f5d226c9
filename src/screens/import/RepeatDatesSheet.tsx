import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet, SheetList } from '../../components/Sheet';
import type { PreviewRow } from '../../domain/import/previewSections';
import { useFormatter } from '../../i18n';
import { useCountValues } from '../../i18n/useCountValues';
import { spacing } from '../../theme';
import { CandidateRow } from './CandidateRow';
import { SelectionLabel } from './SelectionLabel';
import type { CandidateSelection } from './useCandidateSelection';
import { useCandidateText } from './useCandidateText';

export interface OpenRepeat {
  title: string;
  row: PreviewRow;
}

export interface RepeatDatesSheetProps extends OpenRepeat {
  isOpen: boolean;
  selection: CandidateSelection;
  onClose: () => void;
}

export function RepeatDatesSheet({ row, selection, ...sheetProps }: RepeatDatesSheetProps) {
  const { t } = useTranslation('exchange');
  const { formatNumber } = useFormatter();
  const getCountValues = useCountValues();
  const { formatDates, formatOccurrenceSubtitle } = useCandidateText();
  const selectedCount = formatNumber(row.filter(selection.isSelected).length);

  return (
    <Sheet {...sheetProps} hasList>
      <View style={styles.label}>
        <SelectionLabel
          label={t('import.partialDateCount', { ...getCountValues(row.length), selectedCount })}
          groupName={sheetProps.title}
          candidates={row}
          selection={selection}
        />
      </View>
      <SheetList
        data={row}
        keyExtractor={candidate => candidate.key}
        initialNumToRender={14}
        renderItem={({ item }) => (
          <CandidateRow
            title={formatDates(item.content)}
            subtitle={formatOccurrenceSubtitle(item)}
            candidate={item}
            selection={selection}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.cardPadding },
});
