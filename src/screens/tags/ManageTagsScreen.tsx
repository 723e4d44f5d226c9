import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { RowGroupItem } from '../../components/RowGroupItem';
import { SearchScreen, useSearchListProps } from '../../components/SearchScreen';
import { filterTags } from '../../domain/tags/tag';
import { useTags } from '../../hooks/tags';
import type { RootScreenProps } from '../../navigation/routes';
import { NoTagMatch } from './NoTagMatch';
import { TagActionSheet, type TagAction } from './TagActionSheet';
import { TagRow } from './TagRow';

export function ManageTagsScreen({ navigation }: RootScreenProps<'ManageTags'>) {
  const { t } = useTranslation('tags');
  const listProps = useSearchListProps();
  const { data: tags = [], status, refetch } = useTags();
  const [searchText, setSearchText] = useState('');
  const [action, setAction] = useState<TagAction | null>(null);
  const hasTags = tags.length > 0;
  const matchingTags = filterTags(tags, searchText);

  return (
    <>
      <SearchScreen
        title={t('title')}
        search={
          hasTags ? { label: t('search'), value: searchText, onChangeText: setSearchText } : null
        }
        status={status}
        onRetry={refetch}
        onBack={() => navigation.goBack()}
      >
        {hasTags ? (
          <FlatList
            {...listProps}
            data={matchingTags}
            initialNumToRender={16}
            renderItem={({ item, index }) => (
              <RowGroupItem index={index} rowCount={matchingTags.length}>
                <TagRow tag={item} onPress={tag => setAction({ kind: 'menu', tag })} />
              </RowGroupItem>
            )}
            ListEmptyComponent={NoTagMatch}
          />
        ) : (
          <EmptyState icon="pound" title={t('empty.title')} message={t('empty.message')} />
        )}
      </SearchScreen>
      {action && <TagActionSheet action={action} tags={tags} onActionChange={setAction} />}
    </>
  );
}
