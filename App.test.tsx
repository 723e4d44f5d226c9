import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { getEventPage } from './src/database/repositories/eventListRepository';
import { openStorage } from './src/services/openStorage';
import { createServiceContext } from './src/services/ServiceContext';
import { buildRule } from './test/builders/events';
import { pressButton } from './test/screens/controls';
import { renderApp } from './test/screens/renderApp';
import { enterForeground } from './test/screens/systemEvents';
import { createTestContext } from './test/support/createTestContext';
import { buildFilter } from './test/support/eventListing';
import { recordStatements } from './test/support/queryInspection';
import { readAllEvents, seedEvent } from './test/support/seedData';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('opens the events on a retry after the database failed to open', async () => {
  await seedEvent(context);
  jest.spyOn(context.sqlDriver, 'open').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(context);
  await screen.findByText('Your events could not be opened');

  await pressButton('Try again');

  expect(await screen.findByText('Summer Fest')).toBeOnTheScreen();
});

test('asks for an update when the database has a newer schema', async () => {
  await context.sqlDriver.execute('PRAGMA user_version = 99');

  await renderApp(context);

  expect(screen.getByText('Wend needs an update')).toBeOnTheScreen();
});

test('opens the database and reads the first page before any other query', async () => {
  await seedEvent(context);
  const expectedStatements = await recordStatements(context.sqlDriver, async () => {
    const serviceContext = createServiceContext(context);
    await openStorage(serviceContext);
    await getEventPage(serviceContext.database, buildFilter());
  });

  const statements = await recordStatements(context.sqlDriver, () => renderApp(context));

  expect(statements.slice(0, expectedStatements.length)).toEqual(expectedStatements);
});

test('shows the first page without waiting for the file cleanup', async () => {
  await seedEvent(context);
  jest.spyOn(context.fileStorage, 'deletePath').mockReturnValue(new Promise(noop));

  await renderApp(context);

  expect(screen.getByText('Summer Fest')).toBeOnTheScreen();
});

test('advances today at midnight', async () => {
  context.clock.setCurrentTime('2027-01-09T23:59:59.900');
  await renderApp(context);

  context.clock.setCurrentTime('2027-01-10T00:00');

  expect(await screen.findByText(/^Sun 10 Jan/)).toBeOnTheScreen();
});

test('advances today on foreground', async () => {
  await renderApp(context);

  context.clock.setCurrentTime('2027-01-12T08:00');
  await enterForeground();

  expect(await screen.findByText(/^Tue 12 Jan/)).toBeOnTheScreen();
});

describe('an open-ended series', () => {
  beforeEach(() => seedEvent(context, { recurrence: buildRule({ freq: 'yearly' }) }));

  test('is extended at launch', async () => {
    context.clock.setCurrentTime('2028-01-09T09:00');

    await renderApp(context);

    await waitFor(async () => expect(await readAllEvents(context)).toHaveLength(3));
  });

  test('is extended on foreground', async () => {
    await renderApp(context);

    context.clock.setCurrentTime('2028-01-09T09:00');
    await enterForeground();

    await waitFor(async () => expect(await readAllEvents(context)).toHaveLength(3));
  });
});
