import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SheetRowGroup } from '../../components/Sheet';
import { useDependencies } from '../../context/ServiceProvider';
import { hasUserData, listMainEntities } from '../../domain/backup/summary';
import { toZonedDateTime } from '../../domain/timeZone';
import { useFormatter } from '../../i18n';
import type { StagedRestore } from '../../services/backup/stageRestore';
import { spacing } from '../../theme';
import { CountComparison } from './CountComparison';
import { MissingFileNotice } from './MissingFileNotice';

export interface ConfirmationStepProps {
  staged: StagedRestore;
  /** Whether the user has completed "Back up first". */
  isBackedUp: boolean;
  onBackUp?: () => void;
  onConfirm: () => void;
  onCancel: () => void;
}

function getMessageKey(currentCounts: StagedRestore['currentCounts']) {
  if (currentCounts === null) {
    return 'confirming.damagedMessage';
  }
  return hasUserData(currentCounts) ? 'confirming.replaceMessage' : 'confirming.emptyMessage';
}

export function ConfirmationStep({
  staged,
  isBackedUp,
  onBackUp,
  onConfirm,
  onCancel,
}: ConfirmationStepProps) {
  const { t } = useTranslation(['backup', 'common']);
  const { formatDateWithYear, formatTime, formatNumber } = useFormatter();
  const { clock } = useDependencies();
  const { fileName, counts, currentCounts } = staged;
  const exportTime = toZonedDateTime(new Date(staged.exportedAt), clock.getTimeZone());
  const replacesData = currentCounts !== null && hasUserData(currentCounts);
  // A backup of a damaged database succeeds when only its indexes are affected.
  const mayHaveData = replacesData || currentCounts === null;

  return (
    <>
      <AppText color="textSecondary">{t(getMessageKey(currentCounts))}</AppText>
      <SheetRowGroup style={styles.summary}>
        <Row
          icon="folder-zip-outline"
          tone="amber"
          title={`${formatDateWithYear(exportTime.date)} · ${formatTime(exportTime.time)}`}
          subtitle={fileName}
        />
        {currentCounts ? (
          <CountComparison currentCounts={currentCounts} backupCounts={counts} />
        ) : (
          listMainEntities(counts).map(entity => (
            <Row key={entity} title={t(`counts.${entity}`)} value={formatNumber(counts[entity])} />
          ))
        )}
      </SheetRowGroup>
      <MissingFileNotice summary={staged} step="confirming" />
      {isBackedUp && <Notice icon="check-circle-outline" message={t('confirming.backedUp')} />}
      {mayHaveData && !isBackedUp && onBackUp && (
        <Button
          variant="tonal"
          icon="tray-arrow-up"
          label={t('confirming.backUpFirst')}
          onPress={onBackUp}
        />
      )}
      <Button
        variant={replacesData ? 'danger' : 'primary'}
        label={t(replacesData ? 'confirming.replace' : 'restore')}
        onPress={onConfirm}
      />
      <Button variant="outline" label={t('common:cancel')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: spacing.xs },
});
