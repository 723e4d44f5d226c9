import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../theme';
import { ResetButton } from './ResetButton';
import { RestoreButton } from './RestoreButton';

/** Heads Settings while the database is damaged. */
export function DamageCard() {
  const { t } = useTranslation('recovery');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="database-alert-outline" tone="rose" />
        <AppText role="heading" variant="cardTitle" style={styles.title}>
          {t('damage.title')}
        </AppText>
      </View>
      <AppText color="textSecondary" style={styles.message}>
        {t('damage.partialMessage')}
      </AppText>
      <RestoreButton variant="primary" />
      <ResetButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  message: { marginBottom: spacing.xs },
});
