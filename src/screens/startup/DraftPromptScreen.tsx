import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ResumableDraft } from '../../hooks/editorDrafts';
import { spacing } from '../../theme';
import { DraftCard } from './DraftCard';

export interface DraftPromptScreenProps extends ResumableDraft {
  onContinue: () => void;
  onDiscard: () => void;
}

/** Asks what to do with an edit that was open when the app last stopped. */
export function DraftPromptScreen({
  draft,
  genre,
  isEventDeleted,
  onContinue,
  onDiscard,
}: DraftPromptScreenProps) {
  const { t } = useTranslation(['startup', 'common']);
  return (
    <Screen>
      <ScreenHeader title={t('common:appName')} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.question}>
          <AppText role="heading" variant="sheetTitle" align="center">
            {t('draft.title')}
          </AppText>
          <AppText color="textTertiary" align="center">
            {t(draft.isNewEvent ? 'draft.newEventMessage' : 'draft.savedEventMessage')}
          </AppText>
        </View>
        <DraftCard values={draft.values} genre={genre} />
        {isEventDeleted && <Notice variant="warning" message={t('draft.eventDeleted')} />}
      </ScreenScrollView>
      <ActionBar>
        <Button
          variant="outline"
          label={t('common:discard.confirm')}
          onPress={onDiscard}
          style={styles.discardButton}
        />
        <Button label={t('draft.continue')} onPress={onContinue} style={styles.continueButton} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  question: { gap: spacing.sm, paddingVertical: spacing.lg },
  discardButton: { flexGrow: 1 },
  continueButton: { flexGrow: 3 },
});
