import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { SheetRowGroup } from '../../components/Sheet';
import { hasUserData } from '../../domain/backup/summary';
import { toLocalDate, toLocalTime } from '../../domain/dates';
import { useFormatter } from '../../i18n';
import type { StagedRestore } from '../../services/backup/stageRestore';
import { spacing } from '../../theme';
import { CountComparison } from './CountComparison';

export interface ConfirmationStepProps {
  staged: StagedRestore;
  /** Whether the user has completed "Back up first". */
  isBackedUp: boolean;
  onBackUp: () => void;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationStep({
  staged,
  isBackedUp,
  onBackUp,
  onConfirm,
  onCancel,
}: ConfirmationStepProps) {
  const { t } = useTranslation(['backup', 'common']);
  const { formatDateWithYear, formatTime } = useFormatter();
  const { fileName, counts, currentCounts, missingPhotoCount } = staged;
  const exportTime = new Date(staged.exportedAt);
  const replacesData = hasUserData(currentCounts);

  return (
    <>
      <AppText color="textSecondary">
        {t(replacesData ? 'confirming.replaceMessage' : 'confirming.emptyMessage')}
      </AppText>
      <SheetRowGroup style={styles.summary}>
        <Row
          icon="folder-zip-outline"
          tone="amber"
          title={`${formatDateWithYear(toLocalDate(exportTime))} · ${formatTime(toLocalTime(exportTime))}`}
          subtitle={fileName}
        />
        <CountComparison currentCounts={currentCounts} backupCounts={counts} />
      </SheetRowGroup>
      {missingPhotoCount > 0 && (
        <Notice
          variant="warning"
          message={t('confirming.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      {isBackedUp && <Notice icon="check-circle-outline" message={t('confirming.backedUp')} />}
      {replacesData && !isBackedUp && (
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
