import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, SectionList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroupItem } from '../../components/RowGroupItem';
import { useSearchListProps } from '../../components/SearchScreen';
import type { ImportCandidate } from '../../domain/import/candidate';
import {
  getRowKey,
  type PreviewRow,
  type PreviewSection,
  type SectionKey,
} from '../../domain/import/previewSections';
import { useFormatter } from '../../i18n';
import { CandidateRow } from './CandidateRow';
import { RepeatDatesSheet, type OpenRepeat } from './RepeatDatesSheet';
import { RepeatRow } from './RepeatRow';
import { SelectionLabel } from './SelectionLabel';
import type { CandidateSelection } from './useCandidateSelection';
import { useCandidateText } from './useCandidateText';

export interface CandidateListProps {
  header: ReactElement | null;
  footer: ReactElement | null;
  sections: readonly PreviewSection[];
  selection: CandidateSelection;
  isDisabled: boolean;
}

interface ListSection extends PreviewSection {
  /** The visible rows. */
  data: PreviewRow[];
  candidates: ImportCandidate[];
}

/** A long section starts collapsed, so that it does not hide the sections after it. */
const COLLAPSED_ROW_COUNT = 10;

export function CandidateList({
  header,
  footer,
  sections,
  selection,
  isDisabled,
}: CandidateListProps) {
  const { t } = useTranslation('exchange');
  const { formatNumber } = useFormatter();
  const { formatEventSubtitle } = useCandidateText();
  const listProps = useSearchListProps();
  const [expandedKeys, setExpandedKeys] = useState<SectionKey[]>([]);
  const [datesSheet, setDatesSheet] = useState<(OpenRepeat & { isOpen: boolean }) | null>(null);
  const listSections = useMemo(
    () =>
      sections.map(({ key, rows }): ListSection => {
        const data = expandedKeys.includes(key) ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
        return { key, rows, data, candidates: rows.flat() };
      }),
    [sections, expandedKeys],
  );

  function openDates(repeat: OpenRepeat) {
    Keyboard.dismiss();
    setDatesSheet({ ...repeat, isOpen: true });
  }

  function renderRow(row: PreviewRow) {
    const [candidate] = row;
    // One changed date of a repeating entry is shown like a single event.
    const repeat = candidate.update && row.length === 1 ? undefined : candidate.repeat;
    const title = (repeat ?? candidate.content).title || t('untitled');
    const sharedProps = { title, selection, isDisabled };
    return repeat ? (
      <RepeatRow {...sharedProps} row={row} onOpen={() => openDates({ title, row })} />
    ) : (
      <CandidateRow
        {...sharedProps}
        subtitle={formatEventSubtitle(candidate)}
        candidate={candidate}
      />
    );
  }

  function renderSectionHeader({ key, rows, candidates }: ListSection) {
    const groupName = t(`import.section.${key}`);
    return (
      <SelectionLabel
        label={`${groupName} · ${formatNumber(rows.length)}`}
        groupName={groupName}
        candidates={candidates}
        selection={selection}
        isDisabled={isDisabled}
      />
    );
  }

  function renderSectionFooter({ key, rows, data }: ListSection) {
    return data.length === rows.length ? null : (
      <RowGroupItem index={data.length} rowCount={data.length + 1}>
        <Row
          icon="chevron-down"
          color="accentText"
          title={t('import.showAll', { formattedCount: formatNumber(rows.length) })}
          hasChevron={false}
          onPress={() => setExpandedKeys([...expandedKeys, key])}
        />
      </RowGroupItem>
    );
  }

  return (
    <>
      <SectionList<PreviewRow, ListSection>
        {...listProps}
        sections={listSections}
        keyExtractor={([candidate]) => getRowKey(candidate)}
        initialNumToRender={16}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('import.noMatch.title')}
            message={t('import.noMatch.message')}
          />
        }
        renderSectionHeader={({ section }) => renderSectionHeader(section)}
        renderSectionFooter={({ section }) => renderSectionFooter(section)}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} rowCount={section.rows.length}>
            {renderRow(item)}
          </RowGroupItem>
        )}
      />
      {datesSheet && (
        <RepeatDatesSheet
          {...datesSheet}
          selection={selection}
          onClose={() => setDatesSheet({ ...datesSheet, isOpen: false })}
        />
      )}
    </>
  );
}
