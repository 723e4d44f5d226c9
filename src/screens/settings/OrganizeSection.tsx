import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useGenres } from '../../hooks/genres';
import { useTags } from '../../hooks/tags';
import { useRootNavigation } from '../../navigation/useTypedNavigation';

export function OrganizeSection() {
  const { t } = useTranslation(['settings', 'genres', 'tags']);
  const navigation = useRootNavigation();
  const genreCount = useGenres().data?.length;
  const tagCount = useTags().data?.length;

  return (
    <Section label={t('organise')}>
      <RowGroup>
        <Row
          icon="shape-outline"
          title={t('genres:manageTitle')}
          value={genreCount?.toString()}
          onPress={() => navigation.navigate('ManageGenres')}
        />
        <Row
          icon="pound"
          title={t('tags:title')}
          value={tagCount?.toString()}
          onPress={() => navigation.navigate('ManageTags')}
        />
      </RowGroup>
    </Section>
  );
}
