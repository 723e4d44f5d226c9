import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Sheet, SheetRowGroup } from '../../components/Sheet';
import type { IssueGroup, IssueSummary } from '../../domain/ics/summarizeIssues';
import { useFormatter } from '../../i18n';
import { useCountValues } from '../../i18n/useCountValues';
import { spacing } from '../../theme';

const MAX_LISTED_TITLE_COUNT = 10;

export interface IssueRowProps {
  summary: IssueSummary;
}

function IssueDetails({ reason, eventCount, titles }: IssueGroup) {
  const { t } = useTranslation('exchange');
  const { formatNumber } = useFormatter();
  const getCountValues = useCountValues();
  const unlistedCount = titles.length - MAX_LISTED_TITLE_COUNT;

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
        {titles.slice(0, MAX_LISTED_TITLE_COUNT).map(title => (
          <AppText key={title} variant="value" color="textSecondary" numberOfLines={2}>
            {title || t('untitled')}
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
        subtitle={groups.map(({ reason }) => t(`reason.${reason}.title`)).join(' · ')}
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
