import { range } from 'es-toolkit';

import { parseTable } from './parseTable';

async function readCells(text: string) {
  const { columns, rows } = await parseTable(text);
  return [
    columns.map(column => column.name),
    ...rows.map(row => columns.map(column => row.cells[column.index])),
  ];
}

test.each([
  ['commas', 'Title,Paid\nJazz,"19,99"\nOpera,5\n'],
  ['semicolons', 'Title;Paid\nJazz;19,99\nOpera;5\n'],
  ['tabs', 'Title\tPaid\nJazz\t19,99\nOpera\t5\n'],
  ['mixed line ends', 'Title,Paid\r\nJazz,"19,99"\rOpera,5\n'],
  ['empty rows', '\nTitle,Paid\n\nJazz,"19,99"\n,\n  \nOpera,5\n,\n'],
  ['an empty last column', 'Title,Paid,\nJazz,"19,99",\nOpera,5,\n'],
  ['a space after each delimiter', 'Title, Paid\nJazz, "19,99"\nOpera, 5\n'],
  ['a title above the header', 'Gigs, plays, films\n\nTitle;Paid\nJazz;19,99\nOpera;5\n'],
  ['a title that is a column name', 'Event,\nTitle,Paid\nJazz,"19,99"\nOpera,5\n'],
  ['details above the header', 'Date:,2025-01-01\nTitle,Paid\nJazz,"19,99"\nOpera,5\n'],
  ['the sep line of Excel', 'sep=;\nTitle;Paid\nJazz;19,99\nOpera;5\n'],
])('reads the same table from a file with %s', async (_description, text) => {
  expect(await readCells(text)).toEqual([
    ['Title', 'Paid'],
    ['Jazz', '19,99'],
    ['Opera', '5'],
  ]);
});

test('finds a header of unknown names below a title', async () => {
  expect(await readCells('Konzerte;;\nWann;Was;Preis\n3.4.2025;Jazz;19,99')).toEqual([
    ['Wann', 'Was', 'Preis'],
    ['3.4.2025', 'Jazz', '19,99'],
  ]);
});

test.each(['2025-04-03', '3 Apr 2025', '¥8500'])(
  'keeps a first row that has %s as data',
  async cell => {
    expect(await readCells(`${cell},Jazz\n${cell},Opera`)).toEqual([
      ['', ''],
      [cell, 'Jazz'],
      [cell, 'Opera'],
    ]);
  },
);

test('does not take a dated row with two column names for the header', async () => {
  const { rows } = await parseTable('Jazz,2025-04-03,Gig,Open\nOpera,2025-04-04,Show,Paid');

  expect(rows.map(row => row.rowNumber)).toEqual([1, 2]);
});

test('reads an unquoted cell that starts with a quoted word, and the rows after it', async () => {
  expect(await readCells('Title\tPaid\n"Heroes" tour\t20\nOpera\t5')).toEqual([
    ['Title', 'Paid'],
    ['"Heroes" tour', '20'],
    ['Opera', '5'],
  ]);
});

test('keeps the first line of a plain list as data', async () => {
  expect(await readCells('Jazz\nOpera')).toEqual([[''], ['Jazz'], ['Opera']]);
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await parseTable('Outings\n\nTitle,Notes\nJazz,"two\nlines"\n\nOpera,');

  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

test('takes the first value of a column as its sample', async () => {
  const { columns } = await parseTable('Title,Notes,Tags\nJazz,,\nOpera,Row 3,');

  expect(columns.map(column => column.sample)).toEqual(['Jazz', 'Row 3', undefined]);
});

test.each([
  ["'=LOVE", '=LOVE'],
  ["''=LOVE", "'=LOVE"],
  ["'90s night", "'90s night"],
])('reads the cell %s as %s', async (cell, expectedText) => {
  expect((await parseTable(`Title\n${cell}`)).rows[0].cells).toEqual([expectedText]);
});

test.each([
  ['an empty file', '', 'noRows'],
  ['a header without rows', 'Date,Title\n,\n', 'noRows'],
  ['a calendar', 'BEGIN:VCALENDAR\nEND:VCALENDAR', 'notSpreadsheet'],
  ['201 columns', 'a,'.repeat(201), 'tableTooLarge'],
  ['200,001 rows', 'a\n'.repeat(200_001), 'tableTooLarge'],
])('refuses %s', async (_description, text, expectedCode) => {
  await expect(parseTable(text)).rejects.toThrow(expectedCode);
});

test.each([999, 1000, 2500])('reads each of %d rows once, across batches', async rowCount => {
  const expectedRows = range(rowCount).map(index => [`Gig ${index}`, 'two\nlines']);
  const lines = expectedRows.map(([title, notes]) => `${title},"${notes}"`);

  const { rows } = await parseTable(['Title,Notes', ...lines].join('\n'));

  expect(rows.map(row => row.cells)).toEqual(expectedRows);
});
