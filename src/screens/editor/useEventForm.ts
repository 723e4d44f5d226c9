import { useFormContext } from 'react-hook-form';

import type { EventDraft } from '../../domain/eventDraft';
import type { EventFormValues } from '../../domain/eventForm';

/** Valid only inside `EditorNavigator`. */
export function useEventForm() {
  return useFormContext<EventFormValues, unknown, EventDraft>();
}
