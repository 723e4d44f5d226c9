import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '../../components/CurrencySheet';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import {
  APPEARANCES,
  LANGUAGE_SETTINGS,
  ROUTE_UNITS,
  type Settings,
} from '../../domain/settings/settings';
import { useSettings } from '../../hooks/settings';
import { useSaveSettings } from '../shared/useSaveSettings';
import { MonthlyBudgetRow } from './MonthlyBudgetRow';
import { OptionRow } from './OptionRow';

const APPEARANCE_ICONS: Record<Settings['appearance'], IconName> = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function DisplaySection() {
  const { t } = useTranslation(['settings', 'common']);
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);

  return (
    <Section label={t('display')} footnote={t('currencyHint')}>
      <RowGroup>
        <Row
          icon="cash"
          title={t('common:currency.title')}
          value={settings.currency}
          onPress={() => setIsCurrencySheetOpen(true)}
        />
        <MonthlyBudgetRow />
        <OptionRow
          icon="ruler"
          title={t('distance.title')}
          options={ROUTE_UNITS.map(value => ({ value, label: t(`distance.${value}`) }))}
          value={settings.routeUnits}
          onSelect={routeUnits => saveSettings({ routeUnits })}
        />
        <OptionRow
          icon="theme-light-dark"
          title={t('appearance.title')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`appearance.${value}`),
            icon: APPEARANCE_ICONS[value],
          }))}
          value={settings.appearance}
          onSelect={appearance => saveSettings({ appearance })}
        />
        <OptionRow
          icon="translate"
          title={t('language.title')}
          options={LANGUAGE_SETTINGS.map(value => ({ value, label: t(`language.${value}`) }))}
          value={settings.language}
          onSelect={language => saveSettings({ language })}
        />
      </RowGroup>
      <CurrencySheet
        isOpen={isCurrencySheetOpen}
        value={settings.currency}
        onSelect={currency => saveSettings({ currency })}
        onClose={() => setIsCurrencySheetOpen(false)}
      />
    </Section>
  );
}
