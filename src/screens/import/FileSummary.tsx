import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/RowGroup';
import { summarizeIssues, type ImportIssue } from '../../domain/import/issues';
import { spacing } from '../../theme';
import { IssueRow } from './IssueRow';

export interface FileSummaryProps {
  issues: readonly ImportIssue[];
  children?: ReactNode;
}

/** The source's own notices and options, then what was skipped or shortened in the file. */
export function FileSummary({ issues, children }: FileSummaryProps) {
  const summaries = useMemo(() => summarizeIssues(issues), [issues]);

  return (
    <View style={styles.summary}>
      {children}
      {summaries.length > 0 && (
        <RowGroup>
          {summaries.map(summary => (
            <IssueRow key={summary.kind} summary={summary} />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.cardGap },
});
