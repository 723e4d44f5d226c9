import { useController } from 'react-hook-form';

import { ListSelector } from '../../components/ListSelector';
import type { EventList } from '../../domain/events/event';
import { useEventForm } from '../shared/useEventForm';

export function ListField() {
  const { control } = useEventForm();
  const { field } = useController({ control, name: 'list' });

  function handleChange(list: EventList) {
    field.onChange(list);
    // onBlur marks the field as touched, after which no date changes it.
    field.onBlur();
  }

  return <ListSelector role="radiogroup" value={field.value} onChange={handleChange} />;
}
