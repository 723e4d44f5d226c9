import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useToday } from '../../context/TodayProvider';
import type { EditorDraft } from '../../domain/events/editorDraft';
import type { EventDetails, EventDraft } from '../../domain/events/eventDraft';
import { createEventFormSchema, type EventFormValues } from '../../domain/events/eventForm';
import { createId } from '../../domain/ids';
import type { EditorStackParamList } from '../../navigation/routes';
import { useRemoveEventRoutes } from '../../navigation/useRemoveEventRoutes';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { DestinationEditorScreen } from '../destinations/DestinationEditorScreen';
import { GenrePickerScreen } from '../genres/GenrePickerScreen';
import { CameraScreen } from '../photos/CameraScreen';
import { PhotoImportProvider } from '../photos/PhotoImportProvider';
import { EventFormScreen } from './EventFormScreen';
import { useDraftPersistence } from './useDraftPersistence';
import { useSavedDraftMerge } from './useSavedDraftMerge';

export interface EditorNavigatorProps {
  eventId: string;
  /** Null while the event is being created. */
  savedEvent: EventDetails | null;
  /** The form's values without the user's changes. */
  initialDraft: EventDraft;
  /** The edit of an earlier launch, with which the form starts. */
  resumedDraft?: EditorDraft;
}

const Stack = createNativeStackNavigator<EditorStackParamList>();

/** Holds the form, and the stack of screens that edit it. */
export function EditorNavigator({
  eventId,
  savedEvent,
  initialDraft,
  resumedDraft,
}: EditorNavigatorProps) {
  const navigation = useRootNavigation();
  const route = useRoute();
  const removeEventRoutes = useRemoveEventRoutes();
  const today = useToday();
  const unchangedValues = { ...initialDraft, tagText: '' };
  const form = useForm<EventFormValues, unknown, EventDraft>({
    defaultValues: resumedDraft?.values ?? unchangedValues,
    resolver: zodResolver(createEventFormSchema(savedEvent?.recurrence ?? null, today)),
    // EventFormFields shows the first error, which can belong to a row that takes no focus.
    shouldFocusError: false,
  });
  const [draftId] = useState(() => resumedDraft?.id ?? createId());
  const { flushWrite } = useDraftPersistence(form, {
    id: draftId,
    eventId,
    isNewEvent: savedEvent === null,
    baseValues: initialDraft,
  });
  useSavedDraftMerge(form, initialDraft, resumedDraft?.baseValues);

  useEffect(() => {
    if (resumedDraft?.isListTouched) {
      form.setValue('list', form.getValues('list'), { shouldTouch: true });
    }
  }, [form, resumedDraft]);

  function handleSaved({ list, tripId }: EventDraft) {
    const state = navigation.getState();
    if (state.routes.at(-2)?.name === 'Home') {
      navigation.popTo('Home', { request: { kind: 'showEvent', eventId, list, tripId } });
    } else {
      // goBack would close the top screen, which can be the day that a reminder has opened.
      navigation.dispatch({ ...StackActions.pop(), source: route.key, target: state.key });
    }
  }

  return (
    <FormProvider {...form}>
      <PhotoImportProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="EventForm">
            {() => (
              <EventFormScreen
                eventId={eventId}
                draftId={draftId}
                savedEvent={savedEvent}
                unchangedValues={unchangedValues}
                // A write after the save would store the deleted draft again.
                onBeforeSave={flushWrite}
                onSaved={handleSaved}
                onDeleted={() => savedEvent && removeEventRoutes(savedEvent)}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="GenrePicker" component={GenrePickerScreen} />
          <Stack.Screen name="DestinationEditor" component={DestinationEditorScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} options={{ animation: 'fade' }} />
        </Stack.Navigator>
      </PhotoImportProvider>
    </FormProvider>
  );
}
