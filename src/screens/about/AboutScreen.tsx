import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { RootScreenProps } from '../../navigation/routes';
import { radius, spacing, useTheme } from '../../theme';
import { CreditsSection } from './CreditsSection';
import { PrivacySection } from './PrivacySection';

const LOGO_TEXT = 'W.';
const LOGO_SIZE = 64;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation(['about', 'common']);
  const { colors } = useTheme();

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={() => navigation.goBack()} />
      <ScreenScrollView>
        <Card style={styles.card}>
          <View style={styles.identity}>
            <View aria-hidden style={[styles.logo, { backgroundColor: colors.accent }]}>
              <AppText variant="display" color="onAccent" allowFontScaling={false}>
                {LOGO_TEXT}
              </AppText>
            </View>
            <View style={styles.titles}>
              <AppText variant="sheetTitle">{t('common:appName')}</AppText>
              <AppText variant="mono" color="textTertiary" selectable>
                {t('version', { version })}
              </AppText>
            </View>
          </View>
          <AppText color="textSecondary">{t('summary')}</AppText>
        </Card>
        <PrivacySection />
        <CreditsSection />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.cardPadding },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.addButton,
  },
  titles: { flex: 1, gap: spacing.xxs },
});
