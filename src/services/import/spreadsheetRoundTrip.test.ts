import { noop, omit, pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildBudgetItem } from '../../../test/builders/events';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';
import { importSpreadsheetText } from '../../../test/support/spreadsheetFiles';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { BUDGET_CATEGORIES } from '../../domain/budget/budgetItem';
import { addDaysToDate } from '../../domain/dates';
import { BUILT_IN_GENRES } from '../../domain/genres/builtInGenres';
import { getEventKey } from '../../domain/spreadsheet/mergeRows';
import { cleanTagName } from '../../domain/tags/tag';
import { createFormatter } from '../../i18n/formatter';
import type { Language } from '../../i18n/resources';
import { writeCostFile } from '../exchange/writeCostFile';

const GERMAN_LOCALE = buildDeviceLocale({ decimalSeparator: ',', groupingSeparator: '.' });

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'aB1夏🎆 ,、;"\'#=＋-@\t'), maxLength: 8 })
  .map(text => text.trim());
const amountArbitrary = fc.oneof(fc.nat(9999), fc.nat(99_999_999));
const itemArbitrary = fc
  .record({
    category: fc.constantFrom(...BUDGET_CATEGORIES),
    label: textArbitrary,
    currency: fc.constantFrom('JPY', 'EUR', 'KWD'),
    budgetMinor: amountArbitrary,
    actualMinor: fc.option(amountArbitrary),
  })
  .map(buildBudgetItem);
const eventArbitrary = fc
  .record({
    title: textArbitrary.filter(Boolean),
    date: fc.option(
      fc.nat(1000).map(dayCount => addDaysToDate('2025-06-01', dayCount)),
      { freq: 3 },
    ),
    list: fc.constantFrom('went', 'want'),
    genreId: fc.option(fc.constantFrom(...BUILT_IN_GENRES.map(genre => genre.id))),
    tagNames: fc.array(textArbitrary.map(cleanTagName).filter(Boolean), { maxLength: 3 }),
    budgetItems: fc.array(itemArbitrary, { minLength: 1, maxLength: 3 }),
  })
  .map(event => (event.date ? event : { ...event, list: 'want' }));
const eventsArbitrary = fc.uniqueArray(eventArbitrary, { minLength: 1, selector: getEventKey });

/** Imports the cost export of `source` on a fresh install with a decimal comma. */
async function transferCosts(source: TestContext, language: Language) {
  const { path } = await writeCostFile(source, createFormatter(language, GERMAN_LOCALE), noop);
  const target = await createTestContext({ getDeviceLocale: () => GERMAN_LOCALE });
  await importSpreadsheetText(target, await source.fileStorage.readText(path));
  return target;
}

async function readExportedValues(context: TestContext) {
  return sortBy(await readAllEvents(context), [getEventKey]).map(event => ({
    ...pick(event, ['title', 'date', 'list', 'genreId', 'tagNames']),
    budgetItems: event.budgetItems.map(item => omit(item, ['id'])),
  }));
}

describe.each(['en', 'ja'])('the cost export in %s', language => {
  test('is imported with the same events, tags and amounts', async () => {
    const property = fc.asyncProperty(eventsArbitrary, async events => {
      const source = await createTestContext();
      for (const event of events) {
        await seedEvent(source, event);
      }

      const target = await transferCosts(source, language);

      expect(await readExportedValues(target)).toEqual(await readExportedValues(source));
    });

    await fc.assert(property, { seed: 19, numRuns: 25 });
  });

  test('keeps 1.500 KWD where no other amount shows the decimal separator', async () => {
    const source = await createTestContext();
    await seedEvent(source, {
      budgetItems: [buildBudgetItem({ currency: 'KWD', budgetMinor: 1500 })],
    });

    const [event] = await readAllEvents(await transferCosts(source, language));

    expect(event.budgetItems).toMatchObject([{ currency: 'KWD', budgetMinor: 1500 }]);
  });

  test('is imported without its trip column', async () => {
    const source = await createTestContext();
    await seedActivity(source, await seedTrip(source), { budgetItems: [buildBudgetItem()] });

    const events = await readAllEvents(await transferCosts(source, language));

    expect(events).toMatchObject([
      { title: 'Tea ceremony', tripId: null, notes: '', tagNames: [], destinations: [] },
    ]);
  });
});
