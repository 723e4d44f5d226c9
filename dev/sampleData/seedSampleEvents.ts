import { writeUserGenre } from '../../src/database/repositories/genreRepository';
import { updateSettings } from '../../src/database/repositories/settingsRepository';
import { getMaxAmountMinor, type BudgetItem } from '../../src/domain/budget/budgetItem';
import {
  addDaysToDate,
  addMonthsToDate,
  toLocalDate,
  type LocalDate,
} from '../../src/domain/dates';
import { EVENT_LISTS, type EventList } from '../../src/domain/events/event';
import type { EventDraft } from '../../src/domain/events/eventDraft';
import { createId } from '../../src/domain/ids';
import { saveExchangeRate } from '../../src/services/costs/exchangeRates';
import { saveEvent } from '../../src/services/events/saveEvent';
import { getStagedPhotoDirectory } from '../../src/services/photos/photoPaths';
import type { ServiceContext } from '../../src/services/ServiceContext';
import {
  buildBudgetItem,
  buildDestination,
  buildRule,
  getBuiltInGenreId,
} from '../../test/builders/events';
import type { PreviewOptions } from '../preview/previewOptions';
import { EXTREME_EVENTS } from './extremeEvents';
import { seedSampleAttachments } from './sampleAttachments';
import { seedSampleChecklist } from './sampleChecklists';
import { getSampleDestination } from './sampleDestinations';
import { USER_GENRE, type SampleCost, type SampleEvent } from './SampleEvent';
import { createPhotoWriter } from './samplePhotos';
import { WANT_EVENTS } from './wantEvents';
import { listWentEvents } from './wentEvents';

function toBudgetItem(cost: SampleCost): BudgetItem {
  const [category, label, budgetMinor, actualMinor, currency = 'JPY'] = cost;
  return buildBudgetItem({ category, label, budgetMinor, actualMinor, currency });
}

function toDraftFields(
  event: SampleEvent,
  today: LocalDate,
): Omit<EventDraft, 'list' | 'tripId' | 'photos'> {
  const { genre, dayCount, frequency, yearOffset = 0, costs = [], destinations = [] } = event;
  const date =
    event.dayOffset === null
      ? null
      : addMonthsToDate(addDaysToDate(today, event.dayOffset), yearOffset * 12);
  return {
    title: event.title,
    date,
    startTime: event.startTime ?? null,
    endTime: event.endTime ?? null,
    endDate: date && dayCount ? addDaysToDate(date, dayCount - 1) : null,
    notes: event.notes ?? '',
    genreId: genre === USER_GENRE.name ? USER_GENRE.id : getBuiltInGenreId(genre),
    mapDisplay: destinations.length > 1 || event.activities !== undefined,
    tagNames: event.tagNames,
    budgetItems: costs.map(toBudgetItem),
    destinations: destinations.map(destination =>
      buildDestination(
        typeof destination === 'string' ? getSampleDestination(destination) : destination,
      ),
    ),
    recurrence: frequency
      ? buildRule({ freq: frequency, repeatBy: event.repeatBy ?? 'dayOfMonth' })
      : null,
  };
}

/** Saves each sample event as the Event Editor does. */
export async function seedSampleEvents(
  context: ServiceContext,
  dataSet: PreviewOptions['data'],
): Promise<void> {
  const today = toLocalDate(context.clock.getCurrentTime());
  const eventsByList =
    dataSet === 'extreme' ? EXTREME_EVENTS : { went: listWentEvents(today), want: WANT_EVENTS };
  const writePhoto = await createPhotoWriter(context, getStagedPhotoDirectory(context.fileStorage));
  await writeUserGenre(context.database, USER_GENRE);
  await updateSettings(context.database, {
    monthlyBudgetMinor: dataSet === 'extreme' ? getMaxAmountMinor('JPY') : 100000,
    monthlyBudgetCurrency: 'JPY',
  });

  async function saveSampleEvent(event: SampleEvent, list: EventList, tripId: string | null) {
    const stagedPhotos = await Promise.all((event.photos ?? []).map(writePhoto));
    const photos = stagedPhotos.map(photo => ({ ...photo, isStaged: true }));
    const draft = { ...toDraftFields(event, today), list, tripId, photos };
    const eventId = createId();
    await saveEvent(context, { eventId, draft });
    await seedSampleAttachments(context, eventId, event.title, event.seats ?? []);
    if (event.checklist) {
      await seedSampleChecklist(context, eventId, event.checklist, today);
    }
    if (event.rate) {
      await saveExchangeRate(context, { eventId, rate: event.rate });
    }
    for (const activity of event.activities ?? []) {
      await saveSampleEvent(activity, list, eventId);
    }
  }

  for (const list of EVENT_LISTS) {
    for (const event of eventsByList[list]) {
      await saveSampleEvent(event, list, null);
    }
  }
}
