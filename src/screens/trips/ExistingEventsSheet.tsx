import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { useBottomInset } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import type { DatedEvent } from '../../domain/events/event';
import { useActivityCandidates, useAddActivities } from '../../hooks/trips';
import { useMutateOnce } from '../../hooks/useMutateOnce';
import { spacing } from '../../theme';
import { ActivityCandidateList } from './ActivityCandidateList';

export interface ExistingEventsSheetProps {
  trip: DatedEvent;
  onClose: () => void;
}

/** Adds the chosen events to `trip`, after a confirmation if any of them changes list. */
export function ExistingEventsSheet({ trip, onClose }: ExistingEventsSheetProps) {
  const { t } = useTranslation(['trips', 'common']);
  const { showSnackbar } = useSnackbar();
  const paddingBottom = useBottomInset();
  const { data: candidates = [], status, refetch } = useActivityCandidates(trip);
  const { mutate, isPending, isError } = useAddActivities();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);

  const addOnce = useMutateOnce(mutate, (_result, { eventIds }) => {
    onClose();
    showSnackbar({ message: t('existing.done', { count: eventIds.length, title: trip.title }) });
  });

  const selectedEvents = candidates.filter(event => selectedIds.includes(event.id));
  const movedCount = selectedEvents.filter(event => event.list !== trip.list).length;
  const list = t(`common:list.${trip.list}`);
  const errorNotice = isError && <Notice variant="error" message={t('common:error.save')} />;

  function addSelectedEvents() {
    addOnce({ tripId: trip.id, eventIds: selectedEvents.map(event => event.id) });
  }

  return (
    <>
      <Sheet
        hasList
        isOpen={!isConfirming}
        onClose={isPending ? noop : onClose}
        title={t('existing.title')}
      >
        {status === 'pending' && <LoadingState />}
        {status === 'error' && <ErrorState onRetry={refetch} />}
        {status === 'success' && candidates.length === 0 && (
          <EmptyState
            icon="playlist-plus"
            title={t('existing.emptyTitle')}
            message={t('existing.emptyMessage')}
          />
        )}
        {status === 'success' && candidates.length > 0 && (
          <>
            <ActivityCandidateList
              events={candidates}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
            />
            <View style={[styles.footer, { paddingBottom }]}>
              {errorNotice}
              <Button
                label={
                  selectedEvents.length > 0
                    ? t('existing.submit', { count: selectedEvents.length })
                    : t('existing.submitEmpty')
                }
                isDisabled={selectedEvents.length === 0}
                isLoading={isPending}
                onPress={movedCount > 0 ? () => setIsConfirming(true) : addSelectedEvents}
              />
            </View>
          </>
        )}
      </Sheet>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('listChange.title', { list })}
        message={t('listChange.events', { count: movedCount, list })}
        actions={[
          { label: t('listChange.confirm'), isLoading: isPending, onPress: addSelectedEvents },
        ]}
      >
        {errorNotice}
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.cardGap,
    paddingTop: spacing.cardGap,
    paddingHorizontal: spacing.screenMargin,
  },
});
