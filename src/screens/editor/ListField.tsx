import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ListSelector } from '../../components/ListSelector';
import type { LocalDate } from '../../domain/dates';
import type { EventList } from '../../domain/events/event';
import { useEventForm } from '../shared/useEventForm';
import { WentDateSheet } from '../shared/WentDateSheet';

/** A Someday event moves to Went only once the user has picked its date. */
export function ListField() {
  const { control, getValues, setValue } = useEventForm();
  const { field } = useController({ control, name: 'list' });
  const tripId = useWatch({ control, name: 'tripId' });
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  function selectList(list: EventList) {
    field.onChange(list);
    // onBlur marks the field as touched, after which no date changes it.
    field.onBlur();
  }

  function handleChange(list: EventList) {
    if (list === 'went' && getValues('date') === null) {
      setIsDateSheetOpen(true);
    } else {
      selectList(list);
    }
  }

  function handleDateSelect(date: LocalDate) {
    setValue('date', date);
    selectList('went');
  }

  // An activity is in the list of its trip.
  if (tripId !== null) {
    return null;
  }
  return (
    <>
      <ListSelector role="radiogroup" value={field.value} onChange={handleChange} />
      <WentDateSheet
        isOpen={isDateSheetOpen}
        onSelect={handleDateSelect}
        onClose={() => setIsDateSheetOpen(false)}
      />
    </>
  );
}
