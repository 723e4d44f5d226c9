import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import type { Candidate } from '../../interfaces/AddressSearch';
import { spacing } from '../../theme';
import { CandidateList, type CandidateListProps } from './CandidateList';

export interface SearchResultProps extends Omit<CandidateListProps, 'candidates'> {
  /** Null when the service was unreachable. */
  candidates: readonly Candidate[] | null;
}

const FAILURE_ICONS = {
  offline: { icon: 'wifi-off', tone: 'amber' },
  noMatch: { icon: 'map-marker-question-outline', tone: 'blue' },
} as const;

export function SearchResult({ candidates, ...listProps }: SearchResultProps) {
  const { t } = useTranslation('destinations');
  if (candidates && candidates.length > 0) {
    return <CandidateList candidates={candidates} {...listProps} />;
  }

  const failure = candidates ? 'noMatch' : 'offline';
  return (
    <Card accessible role="alert" aria-live="polite" isPadded={false} style={styles.failure}>
      <Row
        {...FAILURE_ICONS[failure]}
        title={t(`search.${failure}`)}
        subtitle={t(`search.${failure}Hint`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: spacing.xs, paddingVertical: spacing.xs },
});
