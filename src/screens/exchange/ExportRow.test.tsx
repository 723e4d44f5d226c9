import { screen } from '@testing-library/react-native';

import { buildBudgetItem } from '../../../test/builders/events';
import { pressButton } from '../../../test/screens/controls';
import { openFirstDetail } from '../../../test/screens/detailActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function startExport(rowTitle: string, screenName = 'Settings') {
  await renderApp(context);
  await pressButton(screenName);
  await pressButton(new RegExp(`^${rowTitle}`));
}

test('saves the calendar from Settings', async () => {
  await seedEvent(context);
  await startExport('Export calendar');

  await pressButton('Save to files');

  expect(await screen.findByText('Calendar file saved')).toBeOnTheScreen();
  expect(context.fileExchange.savedFiles).toEqual([
    { path: expect.stringMatching(/wend-events-2027-01-09\.ics$/), mimeType: 'text/calendar' },
  ]);
});

test.each(['Settings', 'Insights'])('shares the costs from %s', async screenName => {
  await seedEvent(context, { budgetItems: [buildBudgetItem()] });
  await startExport('Export costs', screenName);

  await pressButton('Share');

  expect(await screen.findByText('CSV file shared')).toBeOnTheScreen();
  expect(context.fileExchange.sharedFiles).toEqual([
    { path: expect.stringMatching(/wend-costs-2027-01-09\.csv$/), mimeType: 'text/csv' },
  ]);
});

test.each([
  ['Export calendar', 'No events yet'],
  ['Export costs', 'No costs yet'],
])('"%s" offers no empty file', async (rowTitle, name) => {
  await startExport(rowTitle);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('writes the file again after a failed write', async () => {
  await seedEvent(context);
  jest.spyOn(context.fileStorage, 'appendText').mockRejectedValueOnce(new Error('disk full'));
  await startExport('Export calendar');

  await pressButton('Try again');

  expect(await screen.findByText('wend-events-2027-01-09.ics')).toBeOnTheScreen();
});

test('reports a failed share in the sheet', async () => {
  await seedEvent(context);
  jest.spyOn(context.fileExchange, 'shareFile').mockRejectedValue(new Error('no target'));
  await startExport('Export calendar');

  await pressButton('Share');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The file could not be sent/);
});

test('"Add to calendar" shares only the open event', async () => {
  await seedEvent(context, { title: 'Earlier', date: '2026-01-01' });
  await seedEvent(context, { title: 'Concert' });
  await openFirstDetail(context);

  await pressButton('More actions');
  await pressButton(/^Add to calendar/);

  await screen.findByText('Calendar file shared');
  const text = await context.fileStorage.readText(context.fileExchange.sharedFiles[0].path);
  expect(text.match(/SUMMARY.*/g)).toEqual(['SUMMARY:Concert']);
});
