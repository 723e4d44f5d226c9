import { sumBy, uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToday } from '../../context/TodayProvider';
import { getLaterDate, type LocalDate } from '../../domain/dates';
import type { EventList } from '../../domain/events/event';
import { getDefaultList } from '../../domain/schedule/daySchedule';
import { useRootNavigation } from '../../navigation/useTypedNavigation';
import { spacing } from '../../theme';
import { SourceEventList } from './SourceEventList';
import { SourceSection } from './SourceSection';
import { TargetSection } from './TargetSection';
import { COPY_MODES, useCopySource, type InitialCopySource } from './useCopySource';
import { useCopySubmission } from './useCopySubmission';
import { useJoinedTrips } from './useJoinedTrips';

export interface CopyFormProps {
  initialSource: InitialCopySource;
}

export function CopyForm({ initialSource }: CopyFormProps) {
  const { t } = useTranslation(['copy', 'common', 'trips']);
  const navigation = useRootNavigation();
  const today = useToday();
  const source = useCopySource(initialSource);
  const { submitCopy, isCopying, hasCopyFailed } = useCopySubmission();
  const defaultDate = getLaterDate(initialSource.date, today);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(defaultDate);
  const [chosenList, setChosenList] = useState<EventList | null>(null);

  const { sourceDate, selectedEvents } = source;
  const activityCount = sumBy(selectedEvents, event => event.activityCount);
  // A trip cannot be copied to Someday.
  const targetDate = activityCount > 0 ? (chosenDate ?? defaultDate) : chosenDate;
  const joinedTrips = useJoinedTrips(selectedEvents, targetDate);
  const list = targetDate === null ? 'want' : (chosenList ?? getDefaultList(targetDate, today));
  const eventIds = selectedEvents.map(event => event.id);
  const hasSelection = eventIds.length > 0;
  const isListFixed =
    targetDate === null || (hasSelection && joinedTrips.length === eventIds.length);

  return (
    <Screen>
      <ScreenHeader title={t('title')} onClose={() => navigation.goBack()} />
      <SourceEventList source={source}>
        <SegmentedControl
          aria-label={t('modeLabel')}
          options={COPY_MODES.map(mode => ({ value: mode, label: t(`mode.${mode}`) }))}
          value={source.mode}
          onChange={source.setMode}
        />
        <SourceSection source={source} />
        <TargetSection
          date={targetDate}
          list={isListFixed ? null : list}
          canClearDate={activityCount === 0}
          onDateChange={setChosenDate}
          onListChange={setChosenList}
        />
        {activityCount > 0 && (
          <Notice message={t('trips:copy.activities', { count: activityCount })} />
        )}
        {uniq(joinedTrips).map(trip => (
          <Notice
            key={trip.id}
            message={t('trips:copy.joinsTrip', {
              title: trip.title,
              list: t(`common:list.${trip.list}`),
            })}
          />
        ))}
        {hasSelection && targetDate === sourceDate && <Notice message={t('sameDate')} />}
      </SourceEventList>
      {hasCopyFailed && (
        <Notice variant="error" message={t('common:error.save')} style={styles.error} />
      )}
      <ActionBar>
        <Button
          label={hasSelection ? t('submit', { count: eventIds.length }) : t('submitEmpty')}
          isDisabled={!hasSelection}
          isLoading={isCopying}
          onPress={() => submitCopy({ eventIds, sourceDate, targetDate, list })}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: spacing.screenMargin, marginTop: spacing.cardGap },
});
