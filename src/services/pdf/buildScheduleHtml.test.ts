import { unescape } from 'es-toolkit';

import {
  buildBudgetItem,
  buildDestination,
  getBuiltInGenreId,
} from '../../../test/builders/events';
import { buildExchangeRate } from '../../../test/builders/rates';
import { buildDayEvent } from '../../../test/builders/schedule';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { createFormatter } from '../../i18n/formatter';
import { buildScheduleHtml } from './buildScheduleHtml';

function buildHtml(events, language = 'en') {
  return buildScheduleHtml('2027-01-09', events, createFormatter(language, buildDeviceLocale()));
}

/** Returns the text of the body, with one space between elements. */
function buildText(events, language) {
  const [, body] = buildHtml(events, language).split('<body>');
  return unescape(body.replace(/\s*(<[^>]+>\s*)+/g, ' '));
}

test('lists the time, title, genre, budget, destinations and notes', () => {
  const event = buildDayEvent({
    startTime: '19:30',
    genreId: getBuiltInGenreId('Jazz'),
    budgetItems: [buildBudgetItem(), buildBudgetItem({ budgetMinor: 2000 })],
    destinations: [buildDestination({ name: 'Hall', address: '1 Main Street' })],
    notes: 'Row F',
  });

  expect(buildText([event])).toContain(
    '19:30 Summer Fest Jazz Budget ¥10,000 Hall 1 Main Street Row F',
  );
});

test('prints the end time after the start time', () => {
  const event = buildDayEvent({ startTime: '22:00', endTime: '01:00' });

  expect(buildText([event])).toContain('22:00 01:00 Summer Fest');
});

test('prints the typed address of a destination without a search result', () => {
  const hotel = buildDestination({ name: 'Hotel', query: '2 High Street', address: null });

  expect(buildText([buildDayEvent({ destinations: [hotel] })])).toContain('Hotel 2 High Street');
});

test('prints user text literally, followed by the next event', () => {
  const events = [
    buildDayEvent({ title: '上海音乐节', notes: 'A → B 🎆 <VIP> & more' }),
    buildDayEvent({ title: 'Dinner' }),
  ];

  expect(buildText(events)).toContain('上海音乐节 A → B 🎆 <VIP> & more All day Dinner');
});

test('escapes every field that holds user text', () => {
  const text = '<script>';
  const event = {
    ...buildDayEvent({
      title: text,
      notes: text,
      destinations: [buildDestination({ name: text, address: text })],
    }),
    genre: { id: 'user-genre', name: text, iconKey: text, builtIn: false },
  };

  const markup = buildHtml([event]);

  expect(markup).not.toContain('<script>');
  expect(markup.match(/&lt;script&gt;/g)).toHaveLength(5);
});

test('keeps the line breaks of notes, and adds none', () => {
  expect(buildHtml([buildDayEvent({ notes: 'One\n\nTwo' })])).toContain('>One\n\nTwo</p>');
});

test('labels the budget of a multi-day event as the whole event’s', () => {
  const trip = { date: '2027-01-08', endDate: '2027-01-12', budgetItems: [buildBudgetItem()] };

  expect(buildText([buildDayEvent(trip)])).toContain(
    'Day 2 of 5 Budget for the whole event ¥8,000',
  );
});

test('totals the day in each currency', () => {
  const events = [
    buildDayEvent({ budgetItems: [buildBudgetItem({ budgetMinor: 3000 })] }),
    buildDayEvent({ budgetItems: [buildBudgetItem({ budgetMinor: 4500, currency: 'EUR' })] }),
  ];

  expect(buildText(events)).toContain('Budget for the day ¥3,000 €45.00');
});

test('labels the totals in the header as spent and budget', () => {
  const budgetItems = [buildBudgetItem({ budgetMinor: 5000, actualMinor: 13200 })];

  expect(buildText([buildDayEvent({ budgetItems })])).toContain(
    '1 event · ¥13,200\u00a0spent · ¥5,000\u00a0budget',
  );
});

test('mentions no budget when the day has only actuals', () => {
  const budgetItems = [buildBudgetItem({ budgetMinor: 0, actualMinor: 500 })];

  expect(buildText([buildDayEvent({ budgetItems })])).not.toContain('Budget');
});

test('is written in the language of the formatter', () => {
  const markup = buildHtml([buildDayEvent()], 'ja');

  expect(markup).toContain('<html lang="ja">');
  expect(markup).toContain('<title>2027年1月9日(土)の予定</title>');
});

test('converts a budget that has a rate, and names one that has none', () => {
  const event = buildDayEvent({
    budgetItems: [
      buildBudgetItem({ budgetMinor: 20000 }),
      buildBudgetItem({ budgetMinor: 4500, currency: 'EUR' }),
    ],
    exchangeRates: [buildExchangeRate()],
  });

  expect(buildText([event])).toContain('≈\u00a0£105.60 + €45.00\u00a0budget');
});
