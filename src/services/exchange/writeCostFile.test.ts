import { noop } from 'es-toolkit';
import Papa from 'papaparse';

import { buildBudgetItem, getBuiltInGenreId } from '../../../test/builders/events';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { buildDeviceLocale } from '../../../test/support/createTestDependencies';
import { seedEvent } from '../../../test/support/seedData';
import { seedActivity, seedTrip } from '../../../test/support/trips';
import { createFormatter } from '../../i18n/formatter';
import type { Language } from '../../i18n/resources';
import { writeCostFile } from './writeCostFile';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function exportText(language: Language = 'en') {
  const germanLocale = buildDeviceLocale({ decimalSeparator: ',', groupingSeparator: '.' });
  const { path } = await writeCostFile(context, createFormatter(language, germanLocale), noop);
  return context.fileStorage.readText(path);
}

async function exportRows(language?: Language) {
  return Papa.parse(await exportText(language), { header: true, skipEmptyLines: true }).data;
}

test('writes a byte order mark, a header and a row for each budget item', async () => {
  await seedEvent(context, { title: 'Without costs' });
  await seedEvent(context, {
    genreId: getBuiltInGenreId('Concert'),
    tagNames: ['live', '夏'],
    budgetItems: [
      buildBudgetItem({ label: 'Seat "A"', actualMinor: 8500 }),
      buildBudgetItem({ category: 'food', budgetMinor: 0 }),
    ],
  });

  expect((await exportText()).split('\r\n')).toEqual([
    '\uFEFFdate,title,list,genre,tags,category,label,currency,budget,actual,trip',
    '2027-01-09,Summer Fest,Went,Concert,"live, 夏",Ticket,"Seat ""A""",JPY,8000,8500,',
    '2027-01-09,Summer Fest,Went,Concert,"live, 夏",Food,,JPY,0,,',
    '',
  ]);
});

test.each([
  ['JPY', 99_999_999, '99999999'],
  ['EUR', 123_450, '1234.50'],
  ['KWD', 5, '0.005'],
])('writes %s %i as %s in any locale', async (currency, budgetMinor, budget) => {
  await seedEvent(context, { budgetItems: [buildBudgetItem({ currency, budgetMinor })] });

  expect(await exportRows()).toMatchObject([{ currency, budget }]);
});

test.each(['=1+1', '+81', '-2', '@SUM(A1)', '＝1+1', '＋1', '－1', '＠A1', '=1+1\nsecond line'])(
  'keeps the user text %j from becoming a formula',
  async text => {
    const budgetItems = [buildBudgetItem({ label: text })];
    await seedEvent(context, { title: text, tagNames: [text], budgetItems });

    const cell = `'${text}`;
    expect(await exportRows()).toMatchObject([{ title: cell, tags: cell, label: cell }]);
  },
);

test('names the trip of an activity', async () => {
  await seedActivity(context, await seedTrip(context), { budgetItems: [buildBudgetItem()] });

  expect(await exportRows()).toMatchObject([{ title: 'Tea ceremony', trip: 'Spring in Kyoto' }]);
});

test('orders rows by date', async () => {
  await seedEvent(context, { date: '2027-02-01', budgetItems: [buildBudgetItem()] });
  await seedEvent(context, { date: '2026-02-01', budgetItems: [buildBudgetItem()] });

  expect(await exportRows()).toMatchObject([{ date: '2026-02-01' }, { date: '2027-02-01' }]);
});

test('uses the language of the app', async () => {
  await seedEvent(context, { budgetItems: [buildBudgetItem()] });

  expect(await exportRows('ja')).toMatchObject([{ リスト: '行った', 予算: '8000' }]);
});
