import { buildEventText } from '../../../test/builders/calendars';
import { parseParts } from '../../../test/support/calendarFiles';
import { setTimeZone, TEST_TIME_ZONES } from '../../../test/support/timeZones';

describe.each(TEST_TIME_ZONES)('on a device in %s', timeZone => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    'DTSTART:20270601T003000',
    'DTSTART;TZID=Europe/Berlin:20270601T003000',
    'DTSTART;TZID=(UTC+09:00) Osaka, Sapporo, Tokyo:20270601T003000',
    'DTSTART;TZID=Etc/GMT+9:20270601T003000',
    'DTSTART: 20270601T003000',
    'DTSTART:2027-06-01T00:30:00',
    'DTSTART;TZID="Eastern Standard Time":20270601T003000',
  ])('keeps the wall time of %s', async line => {
    const { events } = await parseParts(buildEventText(line));

    expect(events).toMatchObject([{ date: '2027-06-01', startTime: '00:30' }]);
  });

  test.each([
    ['20270102T020000Z', '2027-01-01', '21:00'],
    ['20270702T040000Z', '2027-07-02', '00:00'],
  ])('converts %s to X-WR-TIMEZONE', async (value, date, startTime) => {
    const { events } = await parseParts(
      'X-WR-TIMEZONE:America/New_York',
      buildEventText(`DTSTART:${value}`),
    );

    expect(events).toMatchObject([{ date, startTime }]);
  });
});

test.each([
  ['Asia/Tokyo', '2027-06-02', '03:00'],
  ['America/Los_Angeles', '2027-06-01', '11:00'],
])('converts UTC to the device zone %s', async (timeZone, date, startTime) => {
  setTimeZone(timeZone);

  const { events } = await parseParts(buildEventText('DTSTART:20270601T180000Z'));

  expect(events).toMatchObject([{ date, startTime }]);
});

test('uses the device zone when X-WR-TIMEZONE is unknown', async () => {
  const { events } = await parseParts(
    'X-WR-TIMEZONE:Unknown/Zone',
    buildEventText('DTSTART:20270601T000000Z'),
  );

  expect(events).toMatchObject([{ startTime: '09:00' }]);
});

test.each([
  ['DTSTART;VALUE=DATE:20270501', 'DTEND;VALUE=DATE:20270502', null],
  ['DTSTART;VALUE=DATE:20270501', 'DTEND;VALUE=DATE:20270506', '2027-05-05'],
  ['DTSTART;VALUE=DATE:20270501', 'DURATION:P3D', '2027-05-03'],
  ['DTSTART:20270501', 'DTEND:20270501', null],
  ['DTSTART:20270501', 'DTEND:', null],
  ['DTSTART:20270501', 'DURATION:', null],
  ['DTSTART:20270501T200000', 'DTEND:20270502T000000', null],
  ['DTSTART:20270501T200000', 'DTEND:20270503T100000', '2027-05-03'],
  ['DTSTART:20270501T200000', 'DTEND:20270430T100000', null],
])('reads %s with %s as endDate %s', async (startLine, endLine, endDate) => {
  const { events } = await parseParts(buildEventText(startLine, endLine));

  expect(events).toMatchObject([{ date: '2027-05-01', endDate }]);
});

test.each([
  ['ended yesterday', 'went', ['DTSTART:20270108']],
  ['is today', 'want', ['DTSTART:20270109T060000']],
  ['is in progress', 'want', ['DTSTART:20270107', 'DTEND:20270110']],
])('puts an event that %s in %s', async (_description, list, lines) => {
  const { events } = await parseParts(buildEventText(...lines));

  expect(events).toMatchObject([{ list }]);
});

test.each([
  ['DTSTART;TZID=America/New_York:20270301T190000', 'DTEND:20270302T020000Z'],
  ['DTSTART:20270301T110000Z', 'DTEND;TZID=Pacific/Auckland:20270302T020000'],
])('keeps the two hours from %s to %s on one day', async (start, end) => {
  const { events } = await parseParts(buildEventText(start, end));

  expect(events).toMatchObject([{ date: '2027-03-01', endDate: null }]);
});

test('gives no start time to an event that Outlook marks as all-day', async () => {
  const { events } = await parseParts(
    buildEventText(
      'DTSTART;TZID=Tokyo Standard Time:20270601T000000',
      'DTEND;TZID=Tokyo Standard Time:20270602T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    ),
  );

  expect(events).toMatchObject([{ date: '2027-06-01', startTime: null, endDate: null }]);
});

test.each([
  ['X-WR-TIMEZONE:UTC', 'DTSTART:20270306T230000Z'],
  ['X-WR-TIMEZONE:Etc/GMT', 'DTSTART:20270306T230000Z'],
  ['CALSCALE:GREGORIAN', 'DTSTART;TZID=Etc/UTC:20270306T230000'],
  ['CALSCALE:GREGORIAN', 'DTSTART;TZID="tzone://Microsoft/Utc":20270306T230000'],
])('converts to the device zone with %s and %s', async (calendarLine, startLine) => {
  const { events } = await parseParts(calendarLine, buildEventText(startLine));

  expect(events).toMatchObject([{ date: '2027-03-07', startTime: '08:00', notes: '' }]);
});

test.each([
  ['America/New_York', 'New York time'],
  ['Eastern Standard Time', 'Eastern Standard Time'],
  ['US/Pacific', 'Pacific time'],
  ['GMT +0100 / GMT +0200', 'GMT +0100 / GMT +0200 time'],
  ['Asia/Tokyo', undefined],
  ['Japan', undefined],
])('labels TZID=%s as %s in the preview and the notes', async (zoneId, zoneLabel) => {
  const { candidates } = await parseParts(buildEventText(`DTSTART;TZID=${zoneId}:20270306T200000`));

  expect(candidates).toMatchObject([
    { zoneLabel, content: { startTime: '20:00', notes: zoneLabel ?? '' } },
  ]);
});

test.each([
  ['DTEND:20270306T233000', null, '23:30'],
  ['DTEND:20270307T010000', null, '01:00'],
  ['DURATION:PT2H', null, '00:00'],
  ['DTEND:20270306T220000', null, null],
  ['DTEND:20270307T220000', '2027-03-07', '22:00'],
  ['DTEND:20270309T000000', '2027-03-08', null],
])('reads 22:00 with %s as endDate %s and endTime %s', async (endLine, endDate, endTime) => {
  const { events } = await parseParts(buildEventText('DTSTART:20270306T220000', endLine));

  expect(events).toMatchObject([{ date: '2027-03-06', endDate, endTime }]);
});

test('reads VALUE=DATE with a midnight time as all-day', async () => {
  const { events } = await parseParts(
    buildEventText('DTSTART;VALUE=DATE:20270306T000000', 'DTEND;VALUE=DATE:20270307T000000Z'),
  );

  expect(events).toMatchObject([{ date: '2027-03-06', startTime: null, endDate: null }]);
});

test.each([
  '20270306T100000.000Z',
  '20270306T100000000Z',
  '20270306T100000+0000',
  '20270306t100000z',
  '2027-03-06T10:00:00.000Z',
])('reads %s as a UTC time', async value => {
  const { events } = await parseParts(buildEventText(`DTSTART:${value}`));

  expect(events).toMatchObject([{ date: '2027-03-06', startTime: '19:00' }]);
});

test('reads a DURATION with a fraction of an hour', async () => {
  const { events } = await parseParts(buildEventText('DTSTART:20270306T100000', 'DURATION:PT1.5H'));

  expect(events).toMatchObject([{ endTime: '11:30' }]);
});

test.each([
  ['20270306T200000-0500', 'UTC-05:00'],
  ['2027-03-06T20:00:00+05:30', 'UTC+05:30'],
  ['20270306T200000+0900', undefined],
])('keeps the wall time of %s and labels it %s', async (value, zoneLabel) => {
  const { candidates } = await parseParts(buildEventText(`DTSTART:${value}`));

  expect(candidates).toMatchObject([
    { zoneLabel, content: { startTime: '20:00', notes: zoneLabel ?? '' } },
  ]);
});

test('does not label the offset that a device with daylight saving has on that date', async () => {
  setTimeZone('America/New_York');

  const { candidates } = await parseParts(buildEventText('DTSTART:20270306T200000-0500'));

  expect(candidates).toMatchObject([{ zoneLabel: undefined }]);
});

test('converts the UTC times on each side of a change of offset on one day', async () => {
  const { events } = await parseParts(
    'X-WR-TIMEZONE:America/New_York',
    buildEventText('DTSTART:20270314T065900Z'),
    buildEventText('DTSTART:20270314T070000Z'),
  );

  expect(events).toMatchObject([{ startTime: '01:59' }, { startTime: '03:00' }]);
});
