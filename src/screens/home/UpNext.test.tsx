import { screen, waitFor, within } from '@testing-library/react-native';

import { buildDestination, getBuiltInGenreId } from '../../../test/builders/events';
import {
  expectText,
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
} from '../../../test/screens/controls';
import { findCard, typeSearch } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { enterForeground } from '../../../test/screens/systemEvents';
import { PDF_FILE, seedAttachment } from '../../../test/support/attachments';
import { createTestContext } from '../../../test/support/createTestContext';
import { editEvent, readEvent, seedEvent } from '../../../test/support/seedData';

const CARD_LABEL = 'Up next · Today · 19:30–21:30, Blue Hour Trio';

let context;
let eventId;

beforeEach(async () => {
  context = await createTestContext();
  eventId = await seedEvent(context, {
    title: 'Blue Hour Trio',
    list: 'want',
    date: '2027-01-09',
    startTime: '19:30',
    endTime: '21:30',
    genreId: getBuiltInGenreId('Concert'),
  });
});

async function openWantList() {
  await renderApp(context);
  await pressControl('tab', 'Want');
  await findCard('Blue Hour Trio');
}

async function setTime(time) {
  context.clock.setCurrentTime(`2027-01-09T${time}`);
  await enterForeground();
}

test('is absent on a day without Want events', async () => {
  await editEvent(context, eventId, { date: '2027-01-10' });

  await openWantList();

  expect(screen.queryByTestId('up-next')).toBeNull();
});

test('offers only Add cost for an event without a ticket or a destination', async () => {
  await openWantList();

  const buttons = within(screen.getByTestId('up-next')).getAllByRole('button');

  expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([CARD_LABEL, 'Add cost']);
});

test('marks an event that has started', async () => {
  await openWantList();

  await setTime('19:30');

  await expectText('Up next · On now · 19:30–21:30');
});

test('a tap opens Detail', async () => {
  await openWantList();

  await pressButton(CARD_LABEL);

  expect(await screen.findByLabelText('More actions')).toBeOnTheScreen();
});

test('a double tap opens the Editor', async () => {
  await openWantList();

  await pressButtonTwice(CARD_LABEL);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Blue Hour Trio');
});

test('is hidden during a search', async () => {
  await openWantList();

  await typeSearch('blue');

  await findCard('Blue Hour Trio');
  expect(screen.queryByTestId('up-next')).toBeNull();
});

test('is hidden under a genre filter', async () => {
  await openWantList();

  await pressControl('checkbox', 'Concert');

  await findCard('Blue Hour Trio');
  expect(screen.queryByTestId('up-next')).toBeNull();
});

test('Ticket opens the first of several images at once', async () => {
  await seedAttachment(context, eventId);
  await seedAttachment(context, eventId, { name: 'Seat 12B.png' });
  await openWantList();

  await pressButton('Ticket');

  expect(await screen.findByRole('heading', { name: 'Seat 12A' })).toBeOnTheScreen();
});

test('Ticket offers a choice between an image and a PDF', async () => {
  await seedAttachment(context, eventId);
  await seedAttachment(context, eventId, PDF_FILE);
  await openWantList();

  await pressButton('Ticket');
  await pressButton(/^Hotel booking, PDF/);

  await waitFor(() =>
    expect(context.pdfViewer.openedFiles).toMatchObject([{ title: 'Hotel booking' }]),
  );
});

test('Map opens the only destination in the maps app', async () => {
  const openMapsApp = jest.spyOn(context.linkOpener, 'openMapsApp');
  await editEvent(context, eventId, { destinations: [buildDestination({ name: 'Kannai Hall' })] });
  await openWantList();

  await pressButton('Map');

  expect(openMapsApp.mock.calls).toMatchObject([[{ label: 'Kannai Hall' }]]);
});

test('Map offers a choice between several destinations', async () => {
  const openMapsApp = jest.spyOn(context.linkOpener, 'openMapsApp');
  const destinations = ['Kannai Hall', 'Chinatown'].map(name => buildDestination({ name }));
  await editEvent(context, eventId, { destinations });
  await openWantList();

  await pressButton('Map');
  await pressButton(/^Chinatown/);

  expect(openMapsApp.mock.calls).toMatchObject([[{ label: 'Chinatown' }]]);
});

test('Add cost saves to an event that ends while the amount is typed', async () => {
  await openWantList();
  await pressButton('Add cost');
  await typeText('Amount', '650');
  await setTime('21:30');

  await pressButton('Save');

  await waitFor(async () =>
    expect((await readEvent(context, eventId)).budgetItems).toMatchObject([{ actualMinor: 650 }]),
  );
});
