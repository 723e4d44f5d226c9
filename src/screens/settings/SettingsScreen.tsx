import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useIsDatabaseDamaged } from '../../hooks/recovery';
import type { RootScreenProps } from '../../navigation/routes';
import { BackupSection } from '../backup/BackupSection';
import { DamageCard } from '../backup/DamageCard';
import { ExchangeSection } from '../exchange/ExchangeSection';
import { ReminderSection } from '../reminder/ReminderSection';
import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { OrganizeSection } from './OrganizeSection';
import { ServersSection } from './ServersSection';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const isDatabaseDamaged = useIsDatabaseDamaged();
  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={() => navigation.goBack()} />
      <ScreenScrollView>
        {isDatabaseDamaged && <DamageCard />}
        <ReminderSection />
        <BackupSection />
        <ExchangeSection />
        <OrganizeSection />
        <DisplaySection />
        <ServersSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
