import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen, useKeyboardHeight } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { DestinationFields } from '../../domain/destinations/destination';
import {
  applyCandidate,
  clearLocation,
  confirmLocation,
  getLocationStatus,
} from '../../domain/destinations/destinationDraft';
import { createId } from '../../domain/ids';
import type { EditorScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { spacing } from '../../theme';
import { AttributionLink } from './AttributionLink';
import { ChosenAddress } from './ChosenAddress';
import { SearchResult } from './SearchResult';
import { SuggestionList } from './SuggestionList';
import { useDestinationForm } from './useDestinationForm';
import { useDraftDestinations } from './useDraftDestinations';

export function DestinationEditorScreen({
  navigation,
  route,
}: EditorScreenProps<'DestinationEditor'>) {
  const { t } = useTranslation(['destinations', 'common']);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isNewDestination = route.params.destinationId === null;
  // The id is fixed on mount, so that a second press of Save adds no second destination.
  const [destinationId] = useState(() => route.params.destinationId ?? createId());
  const { destinations, upsertDestination, removeDestination } = useDraftDestinations();
  const {
    form,
    draft,
    search,
    suggestionText,
    setDraft,
    handleTextChange,
    selectSuggestion,
    startSearch,
  } = useDestinationForm(destinations.find(({ id }) => id === destinationId));
  const { discardSheetProps, allowRemoval } = useDiscardGuard(form.formState.isDirty);

  function closeWithoutConfirmation() {
    allowRemoval();
    navigation.popTo('EventForm');
  }

  function saveDestination(fields: DestinationFields) {
    upsertDestination({ ...fields, id: destinationId });
    closeWithoutConfirmation();
  }

  function handleSave() {
    void form.handleSubmit(saveDestination)();
  }

  function handleRemove() {
    removeDestination(destinationId);
    closeWithoutConfirmation();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('editor.title')}
        onBack={() => navigation.goBack()}
        trailing={
          // The keyboard covers the action bar.
          isKeyboardOpen && (
            <IconButton
              icon="check"
              color="accentText"
              label={t('common:done')}
              onPress={handleSave}
            />
          )
        }
      />
      <ScreenScrollView>
        <FormTextField
          control={form.control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          autoFocus={isNewDestination}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={() => handleTextChange('name')}
          onSubmitEditing={() => form.setFocus('query')}
        />
        <FormTextField
          control={form.control}
          name="query"
          label={t('editor.query')}
          placeholder={t('editor.queryPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="search"
          submitBehavior="submit"
          onChangeText={() => handleTextChange('query')}
          onSubmitEditing={startSearch}
        />
        <Button
          variant="tonal"
          icon="magnify"
          label={t(search.isPending ? 'search.searching' : 'search.action')}
          isLoading={search.isPending}
          onPress={startSearch}
        />
        {search.isError && <Notice variant="error" message={t('common:error.save')} />}
        {search.isSuccess && (
          <SearchResult
            result={search.data}
            selectedAddress={getLocationStatus(draft) === 'current' ? draft.address : null}
            onSelect={candidate => setDraft(applyCandidate(draft, candidate))}
          />
        )}
        <ChosenAddress
          draft={draft}
          onClear={() => setDraft(clearLocation(draft))}
          onKeep={() => setDraft(confirmLocation(draft))}
        />
        <SuggestionList text={suggestionText} onSelect={selectSuggestion} />
        <View style={styles.footnote}>
          <AppText variant="caption" color="textTertiary" style={styles.privacy}>
            {t('search.privacy')}
          </AppText>
          <AttributionLink kind="data" />
        </View>
        {!isNewDestination && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('editor.remove')}
            onPress={handleRemove}
          />
        )}
      </ScreenScrollView>
      <ActionBar>
        <Button label={t('editor.save')} onPress={handleSave} />
      </ActionBar>
      <DiscardSheet {...discardSheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { alignItems: 'flex-start', padding: spacing.xs },
  // The link's touch target overlaps this text, so that the two read as one paragraph.
  privacy: { marginBottom: -spacing.md },
});
