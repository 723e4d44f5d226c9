import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableSurface } from '../../components/PressableSurface';
import { Row } from '../../components/Row';
import type { PreviewRow } from '../../domain/import/previewSections';
import { opacity, spacing } from '../../theme';
import { CHECK_MARK_SIZE, CheckMark } from './CheckMark';
import type { CandidateSelection } from './useCandidateSelection';
import { useCandidateText } from './useCandidateText';

export interface RepeatRowProps {
  title: string;
  row: PreviewRow;
  selection: CandidateSelection;
  isDisabled: boolean;
  onOpen: () => void;
}

/** A repeating entry. Its checkbox selects every date, and the rest of the row opens them. */
export function RepeatRow({ title, row, selection, isDisabled, onOpen }: RepeatRowProps) {
  const { t } = useTranslation('exchange');
  const { formatRepeatSubtitle } = useCandidateText();
  const selectedCount = row.filter(selection.isSelected).length;
  const isAllSelected = selectedCount === row.length;
  const state = selectedCount > 0 && !isAllSelected ? 'mixed' : isAllSelected;

  return (
    <View>
      <Row
        title={title}
        subtitle={formatRepeatSubtitle(row, selectedCount)}
        leading={<View style={styles.checkboxSpacer} />}
        isDisabled={isDisabled}
        onPress={onOpen}
      />
      <View style={[styles.checkboxArea, isDisabled && styles.disabled]}>
        <PressableSurface
          role="checkbox"
          aria-label={t('import.everyDate', { title })}
          aria-checked={state}
          disabled={isDisabled}
          onPress={() => selection.setSelected(row, !isAllSelected)}
          style={styles.checkbox}
        >
          <CheckMark state={state} />
        </PressableSurface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkboxSpacer: { width: CHECK_MARK_SIZE },
  checkboxArea: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  checkbox: {
    flex: 1,
    justifyContent: 'center',
    width: spacing.cardPadding + CHECK_MARK_SIZE + spacing.md,
    paddingLeft: spacing.cardPadding,
  },
  disabled: { opacity: opacity.disabled },
});
