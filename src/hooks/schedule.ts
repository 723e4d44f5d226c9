import { keepPreviousData } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';

import { deleteEvents } from '../database/repositories/eventWriteRepository';
import { listDayEvents, listDaySummaries } from '../database/repositories/scheduleRepository';
import type { DateRange, LocalDate } from '../domain/dates';
import type { EventRecord } from '../domain/events/event';
import type { CopyRequest } from '../domain/schedule/eventCopy';
import { shareSchedulePdf } from '../services/pdf/shareSchedulePdf';
import { copyEvents } from '../services/schedule/copyEvents';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceMutation, type ServiceMutationOptions } from './useServiceMutation';

export type { PdfSubject } from '../services/pdf/shareSchedulePdf';

/** While another `date` loads, the data is the previous day's and `isPlaceholderData` is true. */
export function useDayEvents(date: LocalDate) {
  return useDatabaseQuery(['dayEvents', date], database => listDayEvents(database, date), {
    placeholderData: keepPreviousData,
  });
}

/** The data has a summary for each day of `range` with events, keyed by date. */
export function useDaySummaries(range: DateRange) {
  return useDatabaseQuery(['daySummaries', range], async database =>
    keyBy(await listDaySummaries(database, range), day => day.date),
  );
}

/** `callbacks` also run after the calling screen has closed. */
export function useCopyEvents(
  callbacks: Pick<ServiceMutationOptions<CopyRequest, EventRecord[]>, 'onSuccess' | 'onError'>,
) {
  return useDatabaseMutation(copyEvents, callbacks);
}

/** A new copy has no files and no series, so deleting its row removes all of it. */
export function useUndoCopy() {
  return useDatabaseMutation(({ database }, copies: readonly EventRecord[]) =>
    deleteEvents(
      database,
      copies.map(copy => copy.id),
    ),
  );
}

export function useShareSchedulePdf() {
  return useServiceMutation(shareSchedulePdf);
}
