import { noop } from 'es-toolkit';
import fc from 'fast-check';

import { buildBudgetItem, buildDestination } from '../../../test/builders/events';
import { restoreArchive, seedEveryTable } from '../../../test/support/backupArchives';
import { createTestContext } from '../../../test/support/createTestContext';
import { seedEvent, stagePhoto } from '../../../test/support/seedData';
import { readRestorableData } from '../../../test/support/storageSnapshot';
import { BUDGET_CATEGORIES, getMaxAmountMinor } from '../../domain/budget/budgetItem';
import { CURRENCY_CODES } from '../../domain/budget/currencies';
import { addDaysToDate } from '../../domain/dates';
import { EVENT_LISTS } from '../../domain/events/event';
import { BUILT_IN_GENRES } from '../../domain/genres/builtInGenres';
import { tagNameSchema } from '../../domain/tags/tag';
import { createBackup } from './createBackup';

// Each test backs up and restores once for each generated input.
jest.setTimeout(180_000);

const RUN_PARAMETERS = { seed: 20270109, numRuns: 20 };
const SPECIAL_CHARACTERS = ['"', "'", '\\', '\n', '\r', '\0', '\u2028', '\uFEFF', '%', '夏', '🎆'];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...SPECIAL_CHARACTERS),
  ),
});
const nameArbitrary = textArbitrary.filter(value => tagNameSchema.safeParse(value).success);
const budgetItemArbitrary = fc.constantFrom(...CURRENCY_CODES).chain(currency => {
  const amountArbitrary = fc.integer({ min: 0, max: getMaxAmountMinor(currency) });
  return fc.record({
    category: fc.constantFrom(...BUDGET_CATEGORIES),
    label: textArbitrary,
    budgetMinor: amountArbitrary,
    actualMinor: fc.option(amountArbitrary),
    currency: fc.constant(currency),
  });
});

const eventInputsArbitrary = fc.array(
  fc.record({
    title: nameArbitrary,
    notes: textArbitrary,
    list: fc.constantFrom(...EVENT_LISTS),
    date: fc.nat(60).map(dayCount => addDaysToDate('2026-12-01', dayCount)),
    endDate: fc.constantFrom(null, '2027-02-01'),
    startTime: fc.constantFrom(null, '00:00', '23:59'),
    genreId: fc.option(fc.constantFrom(...BUILT_IN_GENRES.map(genre => genre.id))),
    mapDisplay: fc.boolean(),
    tagNames: fc.array(nameArbitrary, { maxLength: 3 }),
    // A backup treats an empty photo file as missing.
    photoTexts: fc.array(
      textArbitrary.filter(text => text !== ''),
      { maxLength: 3 },
    ),
    budgetItems: fc.array(budgetItemArbitrary, { maxLength: 3 }),
    destinations: fc.array(
      fc.record({
        name: nameArbitrary,
        query: textArbitrary,
        address: fc.option(textArbitrary),
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        lng: fc.double({ min: -180, max: 180, noNaN: true }),
      }),
      { maxLength: 3 },
    ),
    recurrence: fc.option(
      fc.record({
        freq: fc.constantFrom('weekly', 'monthly', 'yearly'),
        interval: fc.integer({ min: 6, max: 12 }),
        repeatBy: fc.constantFrom('dayOfMonth', 'weekday', 'lastWeekday'),
        until: fc.constantFrom(null, '2027-12-31'),
      }),
      { freq: 2 },
    ),
  }),
  { maxLength: 5 },
);

type EventInputs = typeof eventInputsArbitrary extends fc.Arbitrary<infer Inputs> ? Inputs : never;

async function createSeededContext(inputs: EventInputs) {
  const context = await createTestContext();
  for (const { photoTexts, budgetItems, destinations, ...fields } of inputs) {
    await seedEvent(context, {
      ...fields,
      photos: await Promise.all(photoTexts.map(photoText => stagePhoto(context, photoText))),
      budgetItems: budgetItems.map(buildBudgetItem),
      destinations: destinations.map(buildDestination),
    });
  }
  return context;
}

test('a restore over the same data preserves every row and photo', async () => {
  const property = fc.asyncProperty(eventInputsArbitrary, async inputs => {
    const context = await createSeededContext(inputs);
    const expectedData = await readRestorableData(context);

    await restoreArchive(context, (await createBackup(context, noop)).path);

    expect(await readRestorableData(context)).toEqual(expectedData);
  });

  await fc.assert(property, RUN_PARAMETERS);
});

test('a restore into a different documents directory preserves every row and photo', async () => {
  const property = fc.asyncProperty(eventInputsArbitrary, async inputs => {
    const sourceContext = await createSeededContext(inputs);
    await seedEveryTable(sourceContext);
    const targetContext = await createTestContext();

    await restoreArchive(targetContext, (await createBackup(sourceContext, noop)).path);

    expect(await readRestorableData(targetContext)).toEqual(
      await readRestorableData(sourceContext),
    );
  });

  await fc.assert(property, RUN_PARAMETERS);
});
