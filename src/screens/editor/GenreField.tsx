import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { GenreIcon } from '../../components/GenreIcon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useGenres } from '../../hooks/genres';
import { useFormatter } from '../../i18n';
import { useEditorNavigation } from '../../navigation/useTypedNavigation';
import { useEventForm } from '../shared/useEventForm';

export function GenreField() {
  const { t } = useTranslation('editor');
  const { formatGenreName } = useFormatter();
  const navigation = useEditorNavigation();
  const { control } = useEventForm();
  const genreId = useWatch({ control, name: 'genreId' });
  const genre = useGenres().data?.find(({ id }) => id === genreId);

  function handlePress() {
    Keyboard.dismiss();
    navigation.navigate('GenrePicker');
  }

  return (
    <RowGroup>
      <Row
        leading={<GenreIcon iconKey={genre?.iconKey ?? null} />}
        title={genre ? formatGenreName(genre) : t('chooseGenre')}
        subtitle={genre && t('genre')}
        onPress={handlePress}
      />
    </RowGroup>
  );
}
