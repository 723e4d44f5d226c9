import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import type { Genre } from '../../domain/genres/genre';
import type { ImportPreview } from '../../domain/import/candidate';
import { createPreviewSections, filterPreviewSections } from '../../domain/import/previewSections';
import { MAX_SELECTED_COUNT } from '../../domain/import/selectionLimits';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { CandidateList } from './CandidateList';
import { FileSummary } from './FileSummary';
import { GenreRow } from './GenreRow';
import { ImportProgress } from './ImportProgress';
import { SubmitButton } from './SubmitButton';
import { useCandidateSelection } from './useCandidateSelection';
import { useImportSubmission } from './useImportSubmission';

export interface ImportFormProps {
  fileName: string;
  preview: ImportPreview;
  /** Set while the file is read again with other options, which outdates `preview`. */
  readingProgress?: number;
  /** The source's own notices and options, shown above the events. */
  children?: ReactNode;
  /** Replaces the close cross with a back arrow. */
  onBack?: () => void;
}

/** The preview of every source: selects candidates, imports them and offers Undo. */
export function ImportForm({
  fileName,
  preview: { candidates, issues },
  readingProgress,
  children,
  onBack,
}: ImportFormProps) {
  const { t } = useTranslation('exchange');
  const navigation = useRootNavigation();
  const selection = useCandidateSelection();
  const [genre, setGenre] = useState<Genre | null>(null);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedText(typedText).trim();
  const { submitImport, progress, isImporting, cancelImport, isCancelling, failure } =
    useImportSubmission();

  const allSections = useMemo(() => createPreviewSections(candidates), [candidates]);
  const sections = useMemo(
    () => filterPreviewSections(allSections, searchText),
    [allSections, searchText],
  );
  const selectedCandidates = useMemo(
    () => candidates.filter(selection.isSelected),
    [candidates, selection],
  );
  const isBusy = isImporting || readingProgress !== undefined;
  const hasNewEvents = sections.some(section => section.key !== 'changed');
  const errorCode = selectedCandidates.length > MAX_SELECTED_COUNT ? 'tooManySelected' : failure;

  return (
    <Screen>
      <ScreenHeader
        title={t('import.title')}
        subtitle={fileName}
        onBack={onBack}
        onClose={onBack ? undefined : () => navigation.goBack()}
      />
      <SearchField
        label={t('import.search')}
        value={typedText}
        onChangeText={setTypedText}
        style={styles.search}
      />
      <CandidateList
        header={searchText === '' ? <FileSummary issues={issues}>{children}</FileSummary> : null}
        footer={
          hasNewEvents ? <GenreRow genre={genre} isDisabled={isBusy} onChange={setGenre} /> : null
        }
        sections={sections}
        selection={selection}
        isDisabled={isBusy}
      />
      {errorCode && (
        <Notice variant="error" message={t(`import.${errorCode}`)} style={styles.error} />
      )}
      <ActionBar>
        {isBusy ? (
          <ImportProgress
            step={isImporting ? 'adding' : 'reading'}
            progress={readingProgress ?? progress}
            isCancelling={isCancelling}
            onCancel={isImporting ? cancelImport : undefined}
          />
        ) : (
          <SubmitButton
            candidates={selectedCandidates}
            onPress={() =>
              submitImport({ candidates: selectedCandidates, genreId: genre?.id ?? null })
            }
          />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.cardGap },
  error: { marginHorizontal: spacing.screenMargin, marginTop: spacing.cardGap },
});
