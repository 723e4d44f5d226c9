import { screen } from '@testing-library/react-native';

import type { Destination } from '../../src/domain/destinations/destination';
import type { EventDraft } from '../../src/domain/events/eventDraft';
import type { ServiceContext } from '../../src/services/ServiceContext';
import { buildDestination } from '../builders/events';
import { createTestContext } from '../support/createTestContext';
import { readEvent, seedEvent } from '../support/seedData';
import { openFirstDetail } from './detailActions';
import { openSavedEvent, saveForm } from './editorActions';

export const PARK = buildDestination();
export const STATION = buildDestination({
  name: 'Tokyo Station',
  query: 'Tokyo Station',
  address: 'Tokyo Station, Chiyoda, Tokyo, Japan',
  lat: 35.6812,
  lng: 139.7671,
});
export const UNLOCATED_BAR = buildDestination({
  name: 'Soba bar',
  query: 'Soba Yurakucho',
  address: null,
  lat: null,
  lng: null,
});

/** Launches the app and opens the Editor of an event that has `destinations`. */
export async function editDestinations(destinations: Destination[] = []) {
  const context = await createTestContext();
  const eventId = await seedEvent(context, { destinations });
  await openSavedEvent(context);

  async function saveAndReadEvent() {
    await saveForm();
    return readEvent(context, eventId);
  }

  return { context, saveAndReadEvent };
}

/** Launches the app and opens the Detail of an event that, by default, has a route. */
export async function openRouteDetail(
  context: ServiceContext,
  overrides: Partial<EventDraft> = {},
) {
  await seedEvent(context, { mapDisplay: true, destinations: [PARK, STATION], ...overrides });
  await openFirstDetail(context);
  await screen.findByText('Show Route Map');
}
