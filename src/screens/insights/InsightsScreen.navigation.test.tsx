import { screen } from '@testing-library/react-native';

import { getBuiltInGenreId } from '../../../test/builders/events';
import { pressButton, selectOption } from '../../../test/screens/controls';
import { expectCardTitles } from '../../../test/screens/homeActions';
import { renderApp } from '../../../test/screens/renderApp';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent } from '../../../test/support/seedData';

async function openInsightsPeriod(periodName) {
  const context = await createTestContext();
  const concert = { genreId: getBuiltInGenreId('Concert'), tagNames: ['live'] };
  await seedEvent(context, { ...concert, title: 'Winter Tour', date: '2026-11-28' });
  await seedEvent(context, { ...concert, title: 'Summer Tour', date: '2025-08-10' });
  await seedEvent(context, { ...concert, title: 'Missed show', date: '2025-09-01', list: 'want' });
  await seedEvent(context, { title: 'Picnic', date: '2025-04-04' });
  await renderApp(context);
  await pressButton('Insights');
  await pressButton(/^Period, /);
  await selectOption(periodName);
  await screen.findByRole('button', { name: `Period, ${periodName}` });
}

test.each([
  ['2025', 'Concert, 1 event', ['Summer Tour']],
  ['2025', 'live, 1 event', ['Summer Tour']],
  ['2025', 'No genre, 1 event', ['Picnic']],
  ['All time', 'Concert, 2 events', ['Winter Tour', 'Summer Tour']],
])('in %s, "%s" opens the events that it counts', async (periodName, label, expectedTitles) => {
  await openInsightsPeriod(periodName);

  await pressButton(label);

  await expectCardTitles(expectedTitles);
});

test('removing the year chip lists every year of the genre', async () => {
  await openInsightsPeriod('2025');
  await pressButton('Concert, 1 event');

  await pressButton('Remove the 2025 filter');

  await expectCardTitles(['Winter Tour', 'Summer Tour']);
});

test('Insights opens again in the selected year', async () => {
  await openInsightsPeriod('2025');
  await pressButton('Concert, 1 event');

  await pressButton('Insights');

  expect(await screen.findByRole('button', { name: 'Period, 2025' })).toBeOnTheScreen();
});
