import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import type { ServiceFailure } from '../../domain/ServiceError';
import type { Candidate } from '../../interfaces/AddressSearch';
import { spacing } from '../../theme';
import { CandidateList, type CandidateListProps } from './CandidateList';

export interface SearchResultProps extends Omit<CandidateListProps, 'candidates'> {
  result: readonly Candidate[] | ServiceFailure;
}

const FAILURE_ICONS = {
  connection: { icon: 'wifi-off', tone: 'amber' },
  busy: { icon: 'timer-sand', tone: 'amber' },
  refused: { icon: 'server-off', tone: 'amber' },
  invalidResponse: { icon: 'wifi-alert', tone: 'amber' },
  noMatch: { icon: 'map-marker-question-outline', tone: 'blue' },
} as const;

function SearchFailure({ failure }: { failure: keyof typeof FAILURE_ICONS }) {
  const { t } = useTranslation('destinations');
  const title = t(failure === 'noMatch' ? 'search.noMatch' : 'search.offline');
  useAnnouncement(title);

  return (
    <Card accessible role="alert" isPadded={false} style={styles.failure}>
      <Row {...FAILURE_ICONS[failure]} title={title} subtitle={t(`search.hint.${failure}`)} />
    </Card>
  );
}

export function SearchResult({ result, ...listProps }: SearchResultProps) {
  if (typeof result === 'string') {
    return <SearchFailure failure={result} />;
  }
  if (result.length === 0) {
    return <SearchFailure failure="noMatch" />;
  }
  return <CandidateList candidates={result} {...listProps} />;
}

const styles = StyleSheet.create({
  failure: { marginTop: spacing.xs, paddingVertical: spacing.xs },
});
