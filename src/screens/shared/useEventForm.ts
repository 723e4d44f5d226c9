import { useFormContext } from 'react-hook-form';

import type { EventDraft } from '../../domain/events/eventDraft';
import type { EventFormValues } from '../../domain/events/eventForm';

/** Valid only inside `EditorNavigator`. */
export function useEventForm() {
  return useFormContext<EventFormValues, unknown, EventDraft>();
}
