import { buildEventText } from '../../../test/builders/calendars';
import { parseParts } from '../../../test/support/calendarFiles';
import { setTimeZone } from '../../../test/support/timeZones';

const BERLIN_START = 'DTSTART;TZID=Europe/Berlin:20270322T003000';
const WEEKLY_LINES = ['UID:club', 'SUMMARY:Club', BERLIN_START, 'RRULE:FREQ=WEEKLY;COUNT=3'];
const weeklyEvent = buildEventText(...WEEKLY_LINES);

async function listDates(...parts: string[]) {
  const { events } = await parseParts(...parts);
  return events.map(event => event.date);
}

function buildZoneText(...lines: string[]) {
  return [
    ...['BEGIN:VTIMEZONE', 'TZID:Custom Time', 'BEGIN:STANDARD', 'DTSTART:19700101T000000'],
    ...['TZOFFSETFROM:-0500', 'TZOFFSETTO:-0500', ...lines, 'END:STANDARD', 'END:VTIMEZONE'],
  ].join('\r\n');
}

test('keeps the wall time across a daylight-saving change', async () => {
  const { events } = await parseParts(weeklyEvent);

  expect(events.map(({ date, startTime }) => `${date} ${startTime}`)).toEqual([
    '2027-03-22 00:30',
    '2027-03-29 00:30',
    '2027-04-05 00:30',
  ]);
});

test('expands an endless rule 12 months ahead and reports the limit', async () => {
  const { events, issues } = await parseParts(
    buildEventText('SUMMARY:Club', 'DTSTART:20261209', 'RRULE:FREQ=MONTHLY'),
  );

  expect(events.at(-1)?.date).toBe('2028-01-09');
  expect(issues).toEqual([{ reason: 'ruleLimited', title: 'Club' }]);
});

test('reports no limit for a rule that ends within 12 months', async () => {
  expect((await parseParts(weeklyEvent)).issues).toEqual([]);
});

test('compares a UTC UNTIL in the zone of the start', async () => {
  const event = buildEventText(BERLIN_START, 'RRULE:FREQ=DAILY;UNTIL=20270322T233000Z');

  expect(await listDates(event)).toEqual(['2027-03-22', '2027-03-23']);
});

test.each([
  ['an empty rule', ['RRULE:'], ['2027-03-22']],
  ['spaces in a rule', ['RRULE:FREQ=WEEKLY;COUNT=2;BYDAY=MO, WE'], ['2027-03-22', '2027-03-24']],
  ['a repeated rule', Array(2).fill('RRULE:FREQ=DAILY;COUNT=2'), ['2027-03-22', '2027-03-23']],
  ['an UNTIL without a time', ['RRULE:FREQ=DAILY;UNTIL=20270323'], ['2027-03-22', '2027-03-23']],
  ['an RDATE period', ['RDATE;VALUE=PERIOD:20270401T100000/PT1H'], ['2027-03-22', '2027-04-01']],
])('accepts %s', async (_description, lines, expectedDates) => {
  expect(await listDates(buildEventText(BERLIN_START, ...lines))).toEqual(expectedDates);
});

test.each([
  'EXDATE;TZID=Europe/Berlin:20270329T003000',
  'EXDATE:20270328T223000Z',
  'EXDATE;VALUE=DATE:20270329',
])('excludes the occurrence of %s', async line => {
  const dates = await listDates(buildEventText(...WEEKLY_LINES, line));

  expect(dates).toEqual(['2027-03-22', '2027-04-05']);
});

describe('a zone that only the file defines', () => {
  const event = buildEventText(
    'DTSTART;TZID=Custom Time:20270301T200000',
    'RRULE:FREQ=DAILY;COUNT=2',
    'EXDATE:20270302T010000Z',
  );

  test('converts a UTC exclusion', async () => {
    expect(await listDates(buildZoneText(), event)).toEqual(['2027-03-02']);
  });

  test('is ignored when it has a transition every second', async () => {
    expect(await listDates(buildZoneText('RRULE:FREQ=SECONDLY'), event)).toHaveLength(2);
  });
});

describe('an override', () => {
  const overrideLines = ['UID:club', 'SUMMARY:Party', 'DTSTART:20270330T200000'];
  const RECURRENCE_ID = 'RECURRENCE-ID:20270328T223000Z';

  test('replaces its occurrence, even when it precedes the rule', async () => {
    const override = buildEventText(...overrideLines, RECURRENCE_ID);

    expect((await parseParts(override, weeklyEvent)).events).toMatchObject([
      { title: 'Club', date: '2027-03-22' },
      { title: 'Party', date: '2027-03-30' },
      { title: 'Club', date: '2027-04-05' },
    ]);
  });

  test('removes its occurrence when it is cancelled', async () => {
    const override = buildEventText('UID:club', RECURRENCE_ID, 'STATUS:CANCELLED');

    expect(await listDates(weeklyEvent, override)).toEqual(['2027-03-22', '2027-04-05']);
  });

  test('is skipped with its cancelled series', async () => {
    const series = buildEventText(...WEEKLY_LINES, 'STATUS:CANCELLED');

    expect(await listDates(series, buildEventText(...overrideLines, RECURRENCE_ID))).toEqual([]);
  });

  test('moves the later occurrences with RANGE=THISANDFUTURE', async () => {
    const override = buildEventText(
      ...overrideLines,
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270328T223000Z',
    );

    expect((await parseParts(weeklyEvent, override)).events).toMatchObject([
      { title: 'Club', date: '2027-03-22', startTime: '00:30' },
      { title: 'Party', date: '2027-03-30', startTime: '20:00' },
      { title: 'Party', date: '2027-04-06', startTime: '20:00' },
    ]);
  });
});

test.each([
  ['BYMONTHDAY=28,29,30;BYSETPOS=-1', ['2027-01-30', '2027-02-28', '2027-03-30']],
  ['INTERVAL=2;BYMONTH=1,4,7,9', ['2027-01-30', '2027-07-30', '2027-09-30']],
])('applies %s to a monthly rule', async (parts, expectedDates) => {
  const event = buildEventText('DTSTART:20270130', `RRULE:FREQ=MONTHLY;COUNT=3;${parts}`);

  expect(await listDates(event)).toEqual(expectedDates);
});

test('repeats February 29 only in leap years', async () => {
  const dates = await listDates(buildEventText('DTSTART:20200229', 'RRULE:FREQ=YEARLY'));

  expect(dates).toEqual(['2020-02-29', '2024-02-29']);
});

test.each(['DAILY', 'MONTHLY', 'YEARLY'])(
  'keeps only the start of a %s rule for February 30',
  async frequency => {
    const rule = `RRULE:FREQ=${frequency};BYMONTH=2;BYMONTHDAY=30`;

    expect(await listDates(buildEventText('DTSTART:20270130', rule))).toEqual(['2027-01-30']);
  },
);

test.each([
  'FREQ=SECONDLY',
  'FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=DAILY;INTERVAL=999999999999',
  'FREQ=MONTHLY;INTERVAL=48;BYDAY=5MO',
])('skips only the event with the rule %s', async rule => {
  const event = buildEventText('SUMMARY:Endless', 'DTSTART:20270201T100000', `RRULE:${rule}`);

  const { events, issues } = await parseParts(event, weeklyEvent);

  expect(events).toHaveLength(3);
  expect(issues).toEqual([{ reason: 'ruleTooLong', title: 'Endless' }]);
});

test.each(['-1', '0'])('ignores COUNT=%s', async count => {
  const rule = `RRULE:FREQ=WEEKLY;UNTIL=20270321;COUNT=${count}`;

  const dates = await listDates(buildEventText('DTSTART:20270306', rule));

  expect(dates).toEqual(['2027-03-06', '2027-03-13', '2027-03-20']);
});

describe.each(['America/New_York', 'Asia/Tokyo'])('an all-day rule on a device in %s', timeZone => {
  const berlinText = buildZoneText().replace('Custom Time', 'Berlin').replaceAll('-0500', '+0100');

  test.each([
    ['midnight in its VTIMEZONE', '20270312T230000Z', [berlinText]],
    ['midnight in an unnamed zone', '20270312T150000Z', []],
    ['the end of a day in an unnamed zone', '20270320T035959Z', []],
    ['the end of a day in UTC', '20270319T235959Z', []],
  ])('ends at a UTC UNTIL that is %s', async (_description, until, zoneTexts) => {
    setTimeZone(timeZone);
    const event = buildEventText('DTSTART;VALUE=DATE:20270306', `RRULE:FREQ=WEEKLY;UNTIL=${until}`);

    expect(await listDates(...zoneTexts, event)).toEqual(['2027-03-06', '2027-03-13']);
  });
});

test.each([
  ['FREQ=YEARLY', false],
  ['FREQ=YEARLY;COUNT=3', true],
  ['FREQ=YEARLY;UNTIL=20300101', true],
])('gives the rule %s isInitiallySelected %s', async (rule, isInitiallySelected) => {
  const { candidates } = await parseParts(buildEventText(BERLIN_START, `RRULE:${rule}`));

  expect(candidates).toMatchObject([{ isInitiallySelected }]);
});

test.each(['20270312T150000Z', '20270313T000000Z', '20270313T050000Z'])(
  'excludes the all-day occurrence that starts at %s',
  async value => {
    const event = buildEventText(
      'DTSTART;VALUE=DATE:20270306',
      'RRULE:FREQ=WEEKLY;COUNT=3',
      `EXDATE:${value}`,
    );

    expect(await listDates(event)).toEqual(['2027-03-06', '2027-03-20']);
  },
);

test('ignores the empty parts of a rule', async () => {
  const event = buildEventText('DTSTART:20270306', 'RRULE:FREQ=WEEKLY;UNTIL=;COUNT=2;BYDAY=');

  expect(await listDates(event)).toEqual(['2027-03-06', '2027-03-13']);
});
