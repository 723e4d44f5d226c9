import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Section, type SectionProps } from '../../components/Section';
import { BreakdownRow, type BreakdownEntry } from './BreakdownRow';

const INITIAL_ROW_COUNT = 4;
/** Fewer remaining rows than this are shown at once, because the button takes a row itself. */
const MIN_HIDDEN_ROW_COUNT = 3;
const ADDITIONAL_ROW_COUNT = 20;

export interface BreakdownSectionProps extends Pick<SectionProps, 'label' | 'footnote'> {
  /** In descending order of `actualMinor`, and then of `eventCount`. */
  entries: readonly BreakdownEntry[];
  currency: string;
}

/** Renders nothing without entries. */
export function BreakdownSection({ label, footnote, entries, currency }: BreakdownSectionProps) {
  const { t } = useTranslation('insights');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [largestEntry] = entries;
  if (!largestEntry) {
    return null;
  }
  const isTruncated = entries.length - rowCount >= MIN_HIDDEN_ROW_COUNT;
  const visibleEntries = isTruncated ? entries.slice(0, rowCount) : entries;

  return (
    <Section
      label={label}
      trailing={largestEntry.actualMinor > 0 ? t('spentColumn') : undefined}
      footnote={footnote}
    >
      <RowGroup>
        {visibleEntries.map(entry => (
          <BreakdownRow
            key={entry.id}
            entry={entry}
            largestEntry={largestEntry}
            currency={currency}
          />
        ))}
        {isTruncated && (
          <Button
            variant="text"
            size="compact"
            label={t('showMore')}
            aria-label={t('showMoreLabel', { section: label })}
            onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
