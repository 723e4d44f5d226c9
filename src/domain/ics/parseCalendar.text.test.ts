import { buildEventText } from '../../../test/builders/calendars';
import { parseParts } from '../../../test/support/calendarFiles';

const START = 'DTSTART:20270306T190000';

async function parseEvent(...lines: string[]) {
  const { events } = await parseParts(buildEventText(START, ...lines));
  return events[0];
}

describe('a description', () => {
  test.each([
    [
      '<b>Doors</b> 18:00<br><a href="https://example.com/t">Tickets</a>',
      'Doors 18:00\nTickets (https://example.com/t)',
    ],
    ['<a href="https://example.com/t">https://example.com/t</a>', 'https://example.com/t'],
    ['<b>R&amp\\;B</b>\\nGate 2', 'R&B\nGate 2'],
    ['<figure><img src="hall.jpg"></figure><section>Hall A</section>', 'Hall A'],
    ['Hall A<br class="line">Gate 2', 'Hall A\nGate 2'],
    ['<p>Hall A<p>Gate 2', 'Hall A\n\nGate 2'],
    ['Map <img src="map.png">', 'Map'],
    ['<b>Seat</b> <VIP>', 'Seat <VIP>'],
    ['<table><tr><td>Seat</td><td>12</td></tr></table>', 'Seat\n12'],
  ])('with the HTML %s becomes text', async (description, expectedNotes) => {
    expect((await parseEvent(`DESCRIPTION:${description}`)).notes).toBe(expectedNotes);
  });

  test.each([
    '<VIP> & more',
    'Gate <A>',
    'Park at <P>',
    'Enter <code>',
    'R&D; Q&A',
    'Join <https://example.com/m>',
    '1 < 2 > 0',
  ])('with the plain text %s is unchanged', async description => {
    expect((await parseEvent(`DESCRIPTION:${description}`)).notes).toBe(description);
  });

  test.each([
    'Bring cash',
    'Doors: 18:00',
    'Status: sold out',
    'END: 22:00',
    'https://example.com/t',
    '開場 18:00',
  ])('keeps "%s" after a raw line break', async line => {
    expect(await parseEvent('DESCRIPTION:Hall A', line, 'SUMMARY:Gig')).toMatchObject({
      title: 'Gig',
      notes: `Hall A\n${line}`,
    });
  });
});

test.each([
  ['a line without a colon', ['BEGIN:VALARM', 'TRIGGER -PT15M', 'END:VALARM']],
  ['an unclosed parameter', ['BEGIN:VALARM', 'TRIGGER;RELATED="START:-PT15M', 'END:VALARM']],
  ['no END line', ['BEGIN:VALARM', 'DESCRIPTION:Reminder']],
])('keeps the notes of an event whose alarm has %s', async (_description, alarmLines) => {
  expect((await parseEvent('DESCRIPTION:Hall A', ...alarmLines)).notes).toBe('Hall A');
});

test('ignores a malformed property that it does not read', async () => {
  expect((await parseEvent('ATTENDEE;CN="Guest', 'SUMMARY:Gig')).title).toBe('Gig');
});

test('does not append an unknown property to the title', async () => {
  expect((await parseEvent('SUMMARY:Gig', 'BOOKING:123')).title).toBe('Gig');
});

describe('a URL', () => {
  const URL_LINE = 'URL;VALUE=URI:https://example.com/t';

  test('becomes the last line of the notes', async () => {
    const { notes } = await parseEvent('DESCRIPTION:Hall A', URL_LINE);

    expect(notes).toBe('Hall A\nhttps://example.com/t');
  });

  test('loses the escapes of a text value', async () => {
    const { notes } = await parseEvent('URL:https://example.com/map?ll=35.4\\,139.6');

    expect(notes).toBe('https://example.com/map?ll=35.4,139.6');
  });

  test('is not repeated if the description has it', async () => {
    const { notes } = await parseEvent('DESCRIPTION:See https://example.com/t', URL_LINE);

    expect(notes).toBe('See https://example.com/t');
  });

  test('is kept when the description is truncated', async () => {
    const { notes } = await parseEvent(`DESCRIPTION:${'n'.repeat(5000)}`, URL_LINE);

    expect(notes).toBe(`${'n'.repeat(4978)}\nhttps://example.com/t`);
  });
});

describe("Apple's structured location", () => {
  const APPLE_LINE =
    'X-APPLE-STRUCTURED-LOCATION;VALUE=URI;X-ADDRESS=1 Pier Road\\nYokohama;X-TITLE="Pier: Hall":geo:35.45,-139.64';

  test('gives the coordinates of LOCATION', async () => {
    const { destinations } = await parseEvent('LOCATION:Hall A', APPLE_LINE);

    expect(destinations).toMatchObject([{ name: 'Hall A', lat: 35.45, lng: -139.64 }]);
  });

  test('names the destination without a LOCATION', async () => {
    expect((await parseEvent(APPLE_LINE)).destinations).toMatchObject([{ name: 'Pier: Hall' }]);
  });
});

describe('quoted-printable text', () => {
  test.each([
    'SUMMARY;ENCODING=QUOTED-PRINTABLE;CHARSET=UTF-8:Caf=C3=A9',
    'DESCRIPTION;QUOTED-PRINTABLE:Hall A=0D=0AGate 2',
    'SUMMARY:Caf=C3=A9',
  ])('skips the event with %s', async line => {
    expect(await parseParts(buildEventText(START, line))).toMatchObject({
      events: [],
      issues: [{ reason: 'quotedPrintable' }],
    });
  });

  test('is accepted without an escape', async () => {
    expect((await parseEvent('SUMMARY;ENCODING=QUOTED-PRINTABLE:Gig')).title).toBe('Gig');
  });
});

test.each(['GEO:35,45;-139,64', 'GEO:35.45,-139.64', 'GEO:35.45\\;-139.64'])(
  'reads the coordinates of %s',
  async line => {
    expect((await parseEvent(line)).destinations).toMatchObject([{ lat: 35.45, lng: -139.64 }]);
  },
);

test('skips an event whose status is spelled CANCELED', async () => {
  const { issues } = await parseParts(buildEventText(START, 'STATUS:CANCELED'));

  expect(issues).toMatchObject([{ reason: 'cancelled' }]);
});

test.each([
  ['Tom &amp\\; Jerry', 'Tom & Jerry'],
  ['Rock &#8211; Vol.&nbsp;2', 'Rock – Vol. 2'],
  ['&lt;VIP&gt; &amp;amp;', '<VIP> &amp;'],
  ['\\"Heroes\\" tour\\: Live', '"Heroes" tour: Live'],
  ['C:\\\\"Heroes"', 'C:\\"Heroes"'],
])('reads the text %s as %s', async (rawValue, expectedText) => {
  const names = ['SUMMARY', 'DESCRIPTION', 'LOCATION', 'CATEGORIES'];

  expect(await parseEvent(...names.map(name => `${name}:${rawValue}`))).toMatchObject({
    title: expectedText,
    notes: expectedText,
    destinations: [{ name: expectedText }],
    tagNames: [expectedText],
  });
});

test('reads a title after a parameter that has a colon in quotes', async () => {
  expect((await parseEvent('SUMMARY;ALTREP="https://example.com":Gig')).title).toBe('Gig');
});

test.each(['Gig\0', 'Gig&#0;'])('stores no U+0000 for the title %j', async summary => {
  expect((await parseEvent(`SUMMARY:${summary}`)).title).not.toContain('\0');
});

test.each([
  ['long text', `<b>${'n'.repeat(5001)}</b>`, ['notesTooLong']],
  ['short text', '<span class="letter">n</span>'.repeat(500), []],
])(
  'reports the truncation of HTML with %s correctly',
  async (_description, html, expectedReasons) => {
    const { issues } = await parseParts(buildEventText(START, `DESCRIPTION:${html}`));

    expect(issues.map(issue => issue.reason)).toEqual(expectedReasons);
  },
);
