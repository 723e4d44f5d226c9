import { screen, waitFor } from '@testing-library/react-native';

import { buildCalendarText, buildEventText } from '../../test/builders/calendars';
import { buildBudgetItem, buildRule } from '../../test/builders/events';
import { listControlFaults } from '../../test/screens/controlFaults';
import { pressButton } from '../../test/screens/controls';
import { PARK, STATION } from '../../test/screens/destinationActions';
import { renderApp } from '../../test/screens/renderApp';
import { seedAttachment } from '../../test/support/attachments';
import { writeCalendarText } from '../../test/support/calendarFiles';
import { createTestContext, type TestContext } from '../../test/support/createTestContext';
import { seedGenre } from '../../test/support/genresAndTags';
import { seedEvent, stagePhoto } from '../../test/support/seedData';
import { updateSettings } from '../database/repositories/settingsRepository';
import { HomeScreen } from './home/HomeScreen';

// A path is the sequence of buttons to press, starting on Home.
const DETAIL_PATH = [/^Summer Fest, /];
const EDITOR_PATH = [...DETAIL_PATH, 'Edit'];
const SELECTION_PATH = [/^Order: /, 'Select', 'Select all'];

const PATHS_BY_ROUTE = {
  Home: [],
  Selection: SELECTION_PATH,
  EventDetail: DETAIL_PATH,
  PhotoViewer: [...DETAIL_PATH, 'Photo 2 of 2'],
  EventCamera: [...DETAIL_PATH, 'Add photo', 'Camera'],
  AttachmentViewer: [...DETAIL_PATH, 'Seat 12A, Image'],
  RouteMap: [...DETAIL_PATH, 'Show Route Map'],
  EventEditor: EDITOR_PATH,
  GenrePicker: [...EDITOR_PATH, 'Pottery, Genre'],
  DestinationEditor: [...EDITOR_PATH, /^Yoyogi Park, /, 'Search Address'],
  Camera: ['Add event', 'Camera'],
  DaySchedule: ['Calendar'],
  CopySchedule: ['Calendar', 'Copy this day'],
  Insights: ['Insights'],
  Places: ['Insights', 'Places'],
  PlaceVisits: ['Insights', /^Yoyogi Park, /],
  Settings: ['Settings'],
  ManageGenres: ['Settings', /^Genres, /],
  ManageTags: ['Settings', /^Tags, /],
  CalendarImport: ['Settings', /^Import calendar/],
  SpreadsheetImport: ['Settings', /^Import spreadsheet/],
  About: ['Settings', /^About Wend/],
};

const PATHS_BY_SHEET = {
  'tag filter': ['Tags'],
  'sort order': [/^Order: /],
  'selection move': [...SELECTION_PATH, 'Move'],
  'selection tag': [...SELECTION_PATH, 'Tag'],
  'selection deletion': [...SELECTION_PATH, 'Delete'],
  'event menu': [...DETAIL_PATH, 'More actions'],
  'event deletion': [...DETAIL_PATH, 'More actions', 'Delete event'],
  'attachment source': [...DETAIL_PATH, 'Add ticket'],
  'attachment name': [...DETAIL_PATH, 'Options for Seat 12A', 'Rename'],
  date: ['Add event', /^Date, /],
  month: ['Add event', /^Date, /, /choose a month$/],
  time: ['Add event', /^Start time, /],
  repeat: ['Add event', /^Repeat, /],
  'budget item': ['Add event', 'Add budget item'],
  'photo menu': [...EDITOR_PATH, 'Photo 2 of 2'],
  'save scope': [...EDITOR_PATH, 'Remove tag live', 'Save'],
  discard: [...EDITOR_PATH, 'Remove tag live', 'Cancel'],
  'event picker': [...DETAIL_PATH, 'Copy', /^Summer Fest, /],
  period: ['Insights', /^Period, /],
  currency: ['Settings', /^Currency, /],
  genre: ['Settings', /^Genres, /, /^Pottery, /],
  'tag merge': ['Settings', /^Tags, /, /^live, /, 'Merge into another tag'],
  server: ['Settings', /^Routes, /],
  backup: ['Settings', /^Back up, /],
  export: ['Settings', /^Export calendar/],
};

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  await updateSettings(context.database, { reminderEnabled: true });
  await seedEvent(context, { title: 'Sailing', date: '2025-01-09' });
  await seedEvent(context, { title: 'Prints', list: 'want', date: '2027-01-08' });
  const eventId = await seedEvent(context, {
    genreId: await seedGenre(context, 'Pottery'),
    tagNames: ['live', 'friends'],
    photos: [await stagePhoto(context), await stagePhoto(context)],
    budgetItems: [
      buildBudgetItem({ actualMinor: 8500 }),
      buildBudgetItem({ actualMinor: 4500, currency: 'EUR' }),
    ],
    destinations: [PARK, STATION],
    mapDisplay: true,
    recurrence: buildRule({ freq: 'yearly' }),
  });
  await seedAttachment(context, eventId);
  const calendarText = buildCalendarText(buildEventText('SUMMARY:Ballet', 'DTSTART:20270301'));
  context.fileExchange.selectedPath = (await writeCalendarText(context, calendarText)).path;
  await renderApp(context);
});

function getNavigationState() {
  return screen.UNSAFE_getByType(HomeScreen).props.navigation.getState();
}

/** Lists the focused route of each navigator, from the root to the innermost one. */
function listFocusedRouteNames({ routes, index }): string[] {
  const { name, state } = routes[index];
  return state ? [name, ...listFocusedRouteNames(state)] : [name];
}

async function pressButtons(names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

function waitForContent() {
  return waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
}

test('PATHS_BY_ROUTE has a path for each root route', () => {
  const { routeNames } = getNavigationState();

  expect(Object.keys(PATHS_BY_ROUTE)).toEqual(expect.arrayContaining(routeNames));
});

describe('each control has a role and a label', () => {
  test.each(Object.entries(PATHS_BY_ROUTE))('on the %s screen', async (routeName, path) => {
    await pressButtons(path);
    await waitFor(() => expect(listFocusedRouteNames(getNavigationState())).toContain(routeName));
    await waitForContent();

    expect(listControlFaults()).toEqual([]);
  });

  test.each(Object.entries(PATHS_BY_SHEET))('in the %s sheet', async (_sheetName, path) => {
    await pressButtons(path);
    await waitFor(() => screen.UNSAFE_getAllByProps({ role: 'dialog' }));
    await waitForContent();

    expect(listControlFaults()).toEqual([]);
  });

  test('in the restore sheet', async () => {
    context.fileExchange.selectedPath = 'test/fixtures/version1/backup.zip';
    await pressButtons(['Settings', /^Restore, /]);
    await screen.findByRole('heading', { name: 'Restore this backup?' });

    expect(listControlFaults()).toEqual([]);
  });
});
