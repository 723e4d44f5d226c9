import { memo, useImperativeHandle, useRef, type ComponentRef, type Ref } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { EventDetails } from '../../domain/events/eventDraft';
import type { EventFormValues } from '../../domain/events/eventForm';
import { spacing } from '../../theme';
import { DestinationsSection } from '../destinations/DestinationsSection';
import { PhotosSection } from '../photos/PhotosSection';
import { useEventForm } from '../shared/useEventForm';
import { BudgetSection } from './budget/BudgetSection';
import { EventTextField } from './EventTextField';
import { ListField } from './ListField';
import { ScheduleSection } from './ScheduleSection';
import { TagField } from './TagField';
import { TitleRow } from './TitleRow';

export interface EventFormFieldsHandle {
  /** Scrolls to the topmost field in `errors`, and focuses it if it is a text input. */
  showFirstError: (errors: FieldErrors<EventFormValues>) => void;
}

export interface EventFormFieldsProps {
  ref: Ref<EventFormFieldsHandle>;
  eventId: string;
  savedEvent: EventDetails | null;
  /** Ignores touches, because an edit made during a save would be lost. */
  isLocked: boolean;
  onDelete: () => void;
}

/** The fields whose controls accept an invalid value, from top to bottom. */
const VALIDATED_FIELDS = ['title', 'recurrence', 'tagText', 'notes'] as const;

type ValidatedField = (typeof VALIDATED_FIELDS)[number];

/** Each section subscribes to its own fields, so that typing renders no other section. */
export const EventFormFields = memo(function EventFormFields({
  ref,
  eventId,
  savedEvent,
  isLocked,
  onDelete,
}: EventFormFieldsProps) {
  const { t } = useTranslation('editor');
  const { setFocus } = useEventForm();
  const scrollViewRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const offsetsRef = useRef<Partial<Record<ValidatedField, number>>>({});

  useImperativeHandle(ref, () => ({
    showFirstError: errors => {
      const fieldName = VALIDATED_FIELDS.find(name => errors[name]);
      if (fieldName) {
        scrollViewRef.current?.scrollTo({ y: offsetsRef.current[fieldName] ?? 0 });
        setFocus(fieldName);
      }
    },
  }));

  function recordOffset(fieldName: ValidatedField, event: LayoutChangeEvent) {
    offsetsRef.current[fieldName] = event.nativeEvent.layout.y;
  }

  return (
    <ScreenScrollView ref={scrollViewRef} contentContainerStyle={isLocked && styles.locked}>
      <View onLayout={event => recordOffset('title', event)}>
        <TitleRow autoFocus={savedEvent === null} />
      </View>
      <ListField />
      <View onLayout={event => recordOffset('recurrence', event)}>
        <ScheduleSection eventId={eventId} savedEvent={savedEvent} />
      </View>
      <BudgetSection />
      <DestinationsSection />
      <View onLayout={event => recordOffset('tagText', event)}>
        <TagField />
      </View>
      <EventTextField name="notes" multiline onLayout={event => recordOffset('notes', event)} />
      <PhotosSection />
      {savedEvent && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('deletion.action')}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      )}
    </ScreenScrollView>
  );
});

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  deleteButton: { marginTop: spacing.cardPadding },
});
