import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Sheet, SheetRowGroup } from '../../components/Sheet';
import type { ImportIssue, IssueGroup, IssueSummary } from '../../domain/import/issues';
import { useFormatter } from '../../i18n';
import { useCountValues } from '../../i18n/useCountValues';
import { spacing } from '../../theme';
import { preventWordBreaks } from './preventWordBreaks';

const MAX_LISTED_TITLE_COUNT = 10;
/** Higher, because the user needs each number to correct the row. */
const MAX_LISTED_ROW_COUNT = 200;

export interface IssueRowProps {
  summary: IssueSummary;
}

function IssueDetails({ reason, eventCount, distinctIssues }: IssueGroup) {
  const { t } = useTranslation('exchange');
  const { formatNumber } = useFormatter();
  const getCountValues = useCountValues();
  const listedCount = distinctIssues[0]?.rowNumber ? MAX_LISTED_ROW_COUNT : MAX_LISTED_TITLE_COUNT;
  const unlistedCount = distinctIssues.length - listedCount;

  function formatIssue({ rowNumber, title }: ImportIssue): string {
    const rowLabel = rowNumber && t('import.rowNumber', { rowNumber });
    return compact([rowLabel, title]).join(' · ') || t('untitled');
  }

  return (
    <SheetRowGroup>
      <Row
        title={t(`reason.${reason}.title`)}
        subtitle={t(`reason.${reason}.message`)}
        trailing={
          <Badge
            label={formatNumber(eventCount)}
            variant={reason === 'alreadyImported' ? 'accent' : 'warning'}
          />
        }
      />
      <View style={styles.titles}>
        {distinctIssues.slice(0, listedCount).map(issue => (
          <AppText
            key={issue.rowNumber ?? issue.title}
            variant="value"
            color="textSecondary"
            numberOfLines={2}
          >
            {formatIssue(issue)}
          </AppText>
        ))}
        {unlistedCount > 0 && (
          <AppText variant="mono" color="textTertiary">
            {t('import.moreCount', getCountValues(unlistedCount))}
          </AppText>
        )}
      </View>
    </SheetRowGroup>
  );
}

/** Names the reasons of one kind, and opens a sheet with the affected events. */
export function IssueRow({ summary: { kind, eventCount, groups } }: IssueRowProps) {
  const { t } = useTranslation('exchange');
  const getCountValues = useCountValues();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t(`import.${kind}`, getCountValues(eventCount));

  return (
    <>
      <Row
        icon={kind === 'skipped' ? 'calendar-remove-outline' : 'content-cut'}
        tone="amber"
        title={title}
        subtitle={groups
          .map(({ reason }) => preventWordBreaks(t(`reason.${reason}.title`)))
          .join(' · ')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        {groups.map(group => (
          <IssueDetails key={group.reason} {...group} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.sm, paddingHorizontal: spacing.cardPadding, paddingVertical: spacing.md },
});
