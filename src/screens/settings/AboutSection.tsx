import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

export function AboutSection() {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  return (
    <Section label={t('about.section')}>
      <RowGroup>
        <Row
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.subtitle')}
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Section>
  );
}
