import { range } from 'es-toolkit';

import { EXTREME_TRIP_TITLE } from '../../dev/sampleData/extremeEvents';
import { BUILT_IN_GENRES } from '../../src/domain/genres/builtInGenres';
import { createFormatter } from '../../src/i18n/formatter';
import { buildScheduleHtml } from '../../src/services/pdf/buildScheduleHtml';
import { buildBudgetItem, buildDestination, getBuiltInGenreId } from '../builders/events';
import { buildDayEvent } from '../builders/schedule';
import { buildDeviceLocale } from '../support/createTestDependencies';
import {
  downloadFile,
  expect,
  getRow,
  openApp,
  openDetail,
  selectList,
  tapButton,
  test,
  translate,
} from './support';
import { capturePdf } from './support/capturePdf';
import { SCREENSHOT_LANGUAGE } from './support/settings';

const concert = buildDayEvent({
  title: 'Blue Hour Trio',
  startTime: '19:30',
  endTime: '21:30',
  genreId: getBuiltInGenreId('Jazz'),
  notes: 'Doors open at 18:45.\nRow F, seats 11 and 12.',
  destinations: [buildDestination(), buildDestination({ name: 'Stage door', address: null })],
  budgetItems: [buildBudgetItem()],
});

const DOCUMENTS = {
  'one-event': [concert],
  'mixed-text': [
    buildDayEvent({
      title: 'Five days in Lisbon',
      date: '2027-01-08',
      endDate: '2027-01-12',
      genreId: getBuiltInGenreId('Trip'),
      budgetItems: [buildBudgetItem({ budgetMinor: 168000 }), buildBudgetItem({ currency: 'EUR' })],
    }),
    buildDayEvent({
      title: '隅田川花火大会 🎆 上海音乐节',
      startTime: '12:30',
      genreId: getBuiltInGenreId('Festival'),
      notes: 'A → B 🎆 <VIP> & more\n浴衣で集合。レジャーシートを忘れずに。',
      destinations: [buildDestination({ name: '浅草駅', address: '東京都台東区浅草一丁目' })],
      budgetItems: [buildBudgetItem({ budgetMinor: 4500, currency: 'EUR' })],
    }),
    concert,
  ],
  'long-notes': [
    {
      ...concert,
      title: 'W'.repeat(100),
      notes: 'The whole hall sang the last verse of the encore. '.repeat(100),
    },
    concert,
  ],
  'thirty-events': range(30).map(index =>
    buildDayEvent({
      title: `Stage ${index + 1}`,
      startTime: `12:${index + 10}`,
      genreId: BUILT_IN_GENRES[index * 2].id,
      notes: index % 4 === 0 ? concert.notes : '',
      destinations: concert.destinations.slice(0, index % 3),
      budgetItems: concert.budgetItems.slice(0, index % 2),
    }),
  ),
};

for (const [name, events] of Object.entries(DOCUMENTS)) {
  test(`PDF: ${name}`, async ({ request }) => {
    const formatter = createFormatter(SCREENSHOT_LANGUAGE, buildDeviceLocale());
    const response = await request.post('/render-pdf', {
      headers: { 'content-type': 'text/html' },
      data: buildScheduleHtml('2027-01-09', events, formatter),
    });
    await expect(response).toBeOK();

    capturePdf(await response.body(), name);
  });
}

test('PDF: a trip with extreme content', async ({ page }) => {
  await openApp(page, { data: 'extreme' });
  await selectList(page, 'want');
  await openDetail(page, EXTREME_TRIP_TITLE);
  await tapButton(page, translate('pdf:action'));

  const pdf = await downloadFile(getRow(page, translate('trips:pdf.wholeTrip')));
  capturePdf(pdf.content, 'extreme-trip');
});
