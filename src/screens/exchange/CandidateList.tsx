import { partition } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { InlineAction } from '../../components/InlineAction';
import { RowGroupItem } from '../../components/RowGroupItem';
import { SectionLabel } from '../../components/SectionLabel';
import type { EventList } from '../../domain/events/event';
import type { ImportCandidate } from '../../domain/ics/importPreview';
import { useFormatter } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { CandidateRow } from './CandidateRow';
import type { CandidateSelection } from './useCandidateSelection';

export interface CandidateListProps {
  header: ReactElement;
  /** In ascending date order. */
  candidates: readonly ImportCandidate[];
  selection: CandidateSelection;
  isDisabled: boolean;
}

interface CandidateSection {
  key: EventList;
  data: readonly ImportCandidate[];
}

/** Each section starts with the event that is nearest to today. */
function createSections(candidates: readonly ImportCandidate[]): CandidateSection[] {
  const [wantCandidates, wentCandidates] = partition(candidates, ({ list }) => list === 'want');
  const sections: CandidateSection[] = [
    { key: 'want', data: wantCandidates },
    { key: 'went', data: wentCandidates.reverse() },
  ];
  return sections.filter(section => section.data.length > 0);
}

export function CandidateList({ header, candidates, selection, isDisabled }: CandidateListProps) {
  const { t } = useTranslation(['exchange', 'common']);
  const { formatNumber } = useFormatter();
  const sections = useMemo(() => createSections(candidates), [candidates]);
  const hasSectionActions = sections.length > 1 && !isDisabled;

  function renderSectionHeader({ key, data }: CandidateSection) {
    const list = t(`common:list.${key}`);
    const isAllSelected = data.every(selection.isSelected);
    const action = isAllSelected ? 'deselectList' : 'selectList';
    return (
      <SectionLabel
        label={t(`import.listLabel.${key}`, { formattedCount: formatNumber(data.length) })}
        style={styles.sectionLabel}
        trailing={
          hasSectionActions && (
            <InlineAction
              label={t(`import.${action}.label`)}
              aria-label={t(`import.${action}.description`, { list })}
              onPress={() => selection.setSelected(data, !isAllSelected)}
            />
          )
        }
      />
    );
  }

  return (
    <SectionList<ImportCandidate, CandidateSection>
      sections={sections}
      keyExtractor={candidate => candidate.importKey}
      initialNumToRender={14}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => renderSectionHeader(section)}
      renderItem={({ item, index, section }) => (
        <RowGroupItem index={index} rowCount={section.data.length}>
          <CandidateRow
            candidate={item}
            isSelected={selection.isSelected(item)}
            isDisabled={isDisabled}
            onSelectedChange={selection.setSelected}
          />
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.cardGap },
  sectionLabel: { alignContent: 'center', minHeight: sizes.touchTarget, marginTop: spacing.xs },
});
