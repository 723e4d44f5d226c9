import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FormProvider, useForm } from 'react-hook-form';

import { useToday } from '../../context/TodayProvider';
import type { EventDetails, EventDraft } from '../../domain/events/eventDraft';
import { createEventFormSchema, type EventFormValues } from '../../domain/events/eventForm';
import type { EditorStackParamList } from '../../navigation/routes';
import { useRemoveEventRoutes } from '../../navigation/useRemoveEventRoutes';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { DestinationEditorScreen } from '../destinations/DestinationEditorScreen';
import { GenrePickerScreen } from '../genres/GenrePickerScreen';
import { CameraScreen } from '../photos/CameraScreen';
import { PhotoImportProvider } from '../photos/PhotoImportProvider';
import { EventFormScreen } from './EventFormScreen';
import { useSavedDraftMerge } from './useSavedDraftMerge';

export interface EditorNavigatorProps {
  eventId: string;
  /** Null while the event is being created. */
  savedEvent: EventDetails | null;
  /** The form's values without the user's changes. */
  initialDraft: EventDraft;
}

const Stack = createNativeStackNavigator<EditorStackParamList>();

/** Holds the form, and the stack of screens that edit it. */
export function EditorNavigator({ eventId, savedEvent, initialDraft }: EditorNavigatorProps) {
  const navigation = useRootNavigation();
  const route = useRoute();
  const removeEventRoutes = useRemoveEventRoutes();
  const today = useToday();
  const unchangedValues = { ...initialDraft, tagText: '' };
  const form = useForm<EventFormValues, unknown, EventDraft>({
    defaultValues: unchangedValues,
    resolver: zodResolver(createEventFormSchema(savedEvent?.recurrence ?? null, today)),
    // EventFormFields shows the first error, which can belong to a row that takes no focus.
    shouldFocusError: false,
  });
  useSavedDraftMerge(form, initialDraft);

  function handleSaved({ list }: EventDraft) {
    const state = navigation.getState();
    if (state.routes.at(-2)?.name === 'Home') {
      navigation.popTo('Home', { request: { kind: 'showEvent', eventId, list } });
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
                savedEvent={savedEvent}
                unchangedValues={unchangedValues}
                onSaved={handleSaved}
                onDeleted={() => removeEventRoutes(eventId)}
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
