import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../components/AppText';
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

function SearchFailure({ failure }: { failure: keyof typeof FAILURE_ICONS }) {
  const { t } = useTranslation('destinations');
  const title = t(`search.${failure}`);
  useAnnouncement(title);

  return (
    <Card accessible role="alert" isPadded={false} style={styles.failure}>
      <Row {...FAILURE_ICONS[failure]} title={title} subtitle={t(`search.${failure}Hint`)} />
    </Card>
  );
}

export function SearchResult({ candidates, ...listProps }: SearchResultProps) {
  if (candidates && candidates.length > 0) {
    return <CandidateList candidates={candidates} {...listProps} />;
  }
  return <SearchFailure failure={candidates ? 'noMatch' : 'offline'} />;
}

const styles = StyleSheet.create({
  failure: { marginTop: spacing.xs, paddingVertical: spacing.xs },
});
