import { getBuiltInGenreId } from '../../../test/builders/events';
import { createTestContext, type TestContext } from '../../../test/support/createTestContext';
import { seedGenre } from '../../../test/support/genresAndTags';
import { readAllEvents, seedEvent } from '../../../test/support/seedData';
import {
  importSpreadsheetText,
  previewSpreadsheetText,
} from '../../../test/support/spreadsheetFiles';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function previewLines(...lines: string[]) {
  return previewSpreadsheetText(context, lines.join('\n'));
}

async function readContents(...lines: string[]) {
  const { candidates } = await previewLines(...lines);
  return candidates.map(candidate => candidate.content);
}

describe('fields', () => {
  test('reads every column of a file with a byte order mark', async () => {
    const contents = await readContents(
      '\uFEFFDate;End date;Time;End time;Title;List;Genre;Tags;Venue;Notes;Category;Item;Currency;Budget;Paid',
      '2025/4/3;2025/4/4;19:30;22:00;Jazz night;Want;Concert;live, jazz;Kannai Hall;Row 3;Ticket;Seat;eur;20;19,99',
    );

    expect(contents).toEqual([
      {
        title: 'Jazz night',
        list: 'want',
        date: '2025-04-03',
        endDate: '2025-04-04',
        startTime: '19:30',
        endTime: '22:00',
        genreId: getBuiltInGenreId('Concert'),
        tagNames: ['live', 'jazz'],
        notes: 'Row 3',
        destinations: [
          { name: 'Kannai Hall', query: 'Kannai Hall', address: null, lat: null, lng: null },
        ],
        budgetItems: [
          {
            category: 'ticket',
            label: 'Seat',
            currency: 'EUR',
            budgetMinor: 2000,
            actualMinor: 1999,
          },
        ],
      },
    ]);
  });

  test.each([
    ['2027-01-08', '', 'went'],
    ['2027-01-09', '', 'want'],
    ['2027-01-08', 'WANT', 'want'],
    ['2027-05-01', '行った', 'went'],
    ['2027-01-08', 'Booked', 'went'],
  ])('puts the date %s with the list "%s" in %s', async (date, list, expectedList) => {
    const [content] = await readContents('Title,Date,List', `Jazz,${date},${list}`);

    expect(content.list).toBe(expectedList);
  });

  test.each([
    ['2025-04-03 19:30', '', '19:30', null],
    ['2025-04-03 0:00:00', '', null, null],
    ['2025-04-03', '19:00〜21:00', '19:00', '21:00'],
    ['2025-04-03', '7pm - 9pm', '19:00', '21:00'],
    ['2025-04-03', 'All day', null, null],
    ['2025-04-03', 'TBA', null, null],
    ['3 Apr 2025 at 7:30 PM', '', '19:30', null],
    ['3 Apr 2025 7pm', '', '19:00', null],
    ['2025年4月3日(木)19:00', '', '19:00', null],
  ])('reads the times of the date %s and the time "%s"', async (date, time, startTime, endTime) => {
    const [content] = await readContents('Title,Date,Time', `Jazz,${date},${time}`);

    expect(content).toMatchObject({ startTime, endTime });
  });

  test.each([
    ['12:00:00 AM,4/14/2025,12:00:00 AM', { endDate: null, startTime: null, endTime: null }],
    ['12:00:00 AM,4/16/2025,12:00:00 AM', { endDate: '2025-04-15', startTime: null }],
    ['10:00:00 PM,4/14/2025,1:00:00 AM', { endDate: null, startTime: '22:00', endTime: '01:00' }],
  ])("reads Outlook's 4/13/2025,%s as %j", async (cells, expectedSchedule) => {
    const contents = await readContents(
      'Subject,Start Date,Start Time,End Date,End Time',
      `Jazz,4/13/2025,${cells}`,
    );

    expect(contents).toMatchObject([expectedSchedule]);
  });

  test('finds a user genre by its name', async () => {
    const genreId = await seedGenre(context, 'Rakugo night');

    expect(await readContents('Title,Genre', 'Jazz,RAKUGO NIGHT')).toMatchObject([{ genreId }]);
  });

  test('keeps an unknown genre as a tag', async () => {
    const [content] = await readContents('Title,Genre', 'Jazz,Bebop');

    expect(content).toMatchObject({ genreId: null, tagNames: ['Bebop'] });
  });

  test('reads ambiguous dates in the chosen order', async () => {
    const { candidates } = await previewSpreadsheetText(context, 'Title,Date\nJazz,03/04/2025', {
      chosenDateOrder: 'monthFirst',
    });

    expect(candidates[0].content.date).toBe('2025-03-04');
  });

  test('shortens a long title and reports its row', async () => {
    expect(await previewLines('Title', 'a'.repeat(101))).toMatchObject({
      candidates: [{ content: { title: 'a'.repeat(100) } }],
      issues: [{ reason: 'titleTooLong', rowNumber: 2 }],
    });
  });
});

describe('a row without a date', () => {
  test.each(['', 'TBD', '未定', '-'])('goes to Someday with the cell "%s"', async cell => {
    const [content] = await readContents('Title,Date,Time,List', `Aurora,${cell},19:00,Went`);

    expect(content).toMatchObject({ date: null, startTime: null, list: 'want' });
  });

  test.each([
    ['without an amount starts selected', 'Aurora,,', true],
    ['with an amount starts unselected', 'Total,8500,', false],
    ['with an amount starts selected if it names Want', 'Aurora,8500,Want', true],
  ])('%s', async (_description, line, isInitiallySelected) => {
    const { candidates } = await previewLines('Title,Paid,List', line);

    expect(candidates).toMatchObject([{ isInitiallySelected }]);
  });
});

describe('the same date and title', () => {
  test('in several rows is one event with several budget items', async () => {
    const contents = await readContents(
      'Date,Title,Paid',
      '2025-04-03,Jazz night,6500',
      '2025-04-04,Jazz night,7000',
      '3 Apr 2025,JAZZ  NIGHT,1800',
    );

    expect(contents).toMatchObject([
      { date: '2025-04-03', budgetItems: [{ actualMinor: 6500 }, { actualMinor: 1800 }] },
      { date: '2025-04-04', budgetItems: [{ actualMinor: 7000 }] },
    ]);
  });

  test('in several rows keeps each distinct tag, destination and note', async () => {
    const [content] = await readContents(
      'Title,Tags,Venue,Notes',
      'Jazz,live,Hall,Row 3',
      'Jazz,LIVE,Hall,Row 3',
      'Jazz,dinner,Bar,Late',
    );

    expect(content).toMatchObject({
      tagNames: ['live', 'dinner'],
      destinations: [{ name: 'Hall' }, { name: 'Bar' }],
      notes: 'Row 3\nLate',
    });
  });

  test('as a stored event is skipped', async () => {
    await seedEvent(context, { title: 'Jazz Night', date: '2025-04-03' });

    expect(await previewLines('Date,Title', '2025-04-03,jazz night')).toMatchObject({
      candidates: [],
      issues: [{ reason: 'alreadyImported', rowNumber: 2, title: 'jazz night' }],
    });
  });

  test('makes a second import add nothing', async () => {
    const text = `Date,Title\n2025-04-03,Jazz\n,Aurora\n2025-04-03,${'long '.repeat(30)}`;
    await importSpreadsheetText(context, text);

    await importSpreadsheetText(context, text);

    expect(await readAllEvents(context)).toHaveLength(3);
  });
});

test.each([
  [',2025-04-03,,', 'missingTitle'],
  ['Opera,2025-02-30,,', 'invalidDate'],
  ['Opera,1899-12-31,,', 'dateOutOfRange'],
  ['Opera,2025-04-03,2025-04-02,', 'endDateBeforeDate'],
  ['Opera,2025-04-03,,evening', 'invalidTime'],
  ['Opera,2025-04-03,,7-9pm', 'invalidTime'],
  ['Opera,2025-04-03T19:30:00-05:00,,', 'invalidTime'],
  ['Opera,2025-04-03,,,500', 'extraCells'],
  ['"Opera,2025-04-03,,', 'unmatchedQuote'],
])('skips only the row %s, with its number and the reason %s', async (line, reason) => {
  expect(await previewLines('Title,Date,End date,Time', 'Jazz,2025-04-03,,', line)).toMatchObject({
    candidates: [{ content: { title: 'Jazz' } }],
    issues: [{ reason, rowNumber: 3 }],
  });
});
