import type { InitialState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { useDependencies } from '../context/ServiceProvider';
import type { EditorDraft } from '../domain/events/editorDraft';
import type { NotificationTarget } from '../domain/reminder/notifications';
import { useDraftStorage, useResumableDrafts } from '../hooks/editorDrafts';
import { DraftPromptScreen } from '../screens/startup/DraftPromptScreen';
import { AppNavigation } from './AppNavigation';
import { getNotificationRoute } from './getNotificationRoute';
import type { RootStackParamList } from './routes';

function toEditorParams(resumedDraft: EditorDraft): RootStackParamList['EventEditor'] {
  return resumedDraft.isNewEvent
    ? { resumedDraft }
    : { eventId: resumedDraft.eventId, resumedDraft };
}

/** A pressed notification's screen is below the Editors, so that "Continue" shows the draft. */
function createInitialState(
  continuedDrafts: readonly EditorDraft[],
  pressedTarget: NotificationTarget | null,
): InitialState {
  return {
    routes: [
      { name: 'Home' },
      ...(pressedTarget ? [getNotificationRoute(pressedTarget)] : []),
      ...continuedDrafts.map(draft => ({ name: 'EventEditor', params: toEditorParams(draft) })),
    ],
  };
}

/** Starts the navigation once each stored draft is continued or discarded, or none can be read. */
export function DraftGate() {
  const { notifier } = useDependencies();
  const { data: resumableDrafts = [], isPending } = useResumableDrafts();
  const { discardDraft } = useDraftStorage();
  const [draftIndex, setDraftIndex] = useState(0);
  const [continuedDrafts, setContinuedDrafts] = useState<EditorDraft[]>([]);
  const [pressedTarget, setPressedTarget] = useState<NotificationTarget | null>(null);
  const promptedDraft = resumableDrafts[draftIndex];
  const isPrompting = promptedDraft !== undefined;

  useEffect(
    () => (isPrompting ? notifier.subscribeToPress(setPressedTarget) : undefined),
    [isPrompting, notifier],
  );

  function handleContinue(draft: EditorDraft) {
    setContinuedDrafts([...continuedDrafts, draft]);
    setDraftIndex(draftIndex + 1);
  }

  function handleDiscard(draft: EditorDraft) {
    discardDraft(draft.id, draft.values.photos);
    setDraftIndex(draftIndex + 1);
  }

  if (isPending) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  if (promptedDraft) {
    return (
      <DraftPromptScreen
        {...promptedDraft}
        onContinue={() => handleContinue(promptedDraft.draft)}
        onDiscard={() => handleDiscard(promptedDraft.draft)}
      />
    );
  }
  return <AppNavigation initialState={createInitialState(continuedDrafts, pressedTarget)} />;
}
