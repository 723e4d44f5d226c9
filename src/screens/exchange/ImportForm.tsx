import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ImportPreview } from '../../domain/ics/importPreview';
import { useCountValues } from '../../i18n/useCountValues';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { CandidateList } from './CandidateList';
import { ImportProgress } from './ImportProgress';
import { ImportSource } from './ImportSource';
import { useCandidateSelection } from './useCandidateSelection';
import { useImportSubmission } from './useImportSubmission';

export interface ImportFormProps {
  fileName: string;
  preview: ImportPreview;
}

export function ImportForm({ fileName, preview }: ImportFormProps) {
  const { t } = useTranslation('exchange');
  const navigation = useRootNavigation();
  const getCountValues = useCountValues();
  const { candidates } = preview;
  const selection = useCandidateSelection(candidates);
  const { submitImport, progress, isImporting, hasImportFailed } = useImportSubmission();
  const { selectedCount } = selection;
  const isAllSelected = selectedCount === candidates.length;

  return (
    <Screen>
      <ScreenHeader
        title={t('import.title')}
        onClose={() => navigation.goBack()}
        trailing={
          <Button
            size="compact"
            variant="tonal"
            label={t(isAllSelected ? 'import.selectNone' : 'import.selectAll')}
            isDisabled={isImporting}
            onPress={() => selection.setSelected(candidates, !isAllSelected)}
          />
        }
      />
      <CandidateList
        header={<ImportSource fileName={fileName} preview={preview} />}
        candidates={candidates}
        selection={selection}
        isDisabled={isImporting}
      />
      {hasImportFailed && (
        <Notice variant="error" message={t('import.addFailed')} style={styles.error} />
      )}
      <ActionBar>
        {isImporting ? (
          <ImportProgress step="adding" progress={progress} />
        ) : (
          <Button
            label={
              selectedCount > 0
                ? t('import.submit', getCountValues(selectedCount))
                : t('import.submitEmpty')
            }
            isDisabled={selectedCount === 0}
            onPress={() => submitImport(candidates.filter(selection.isSelected))}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.screenMargin, marginTop: spacing.cardGap },
});
