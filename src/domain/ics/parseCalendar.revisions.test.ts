import { buildEventText } from '../../../test/builders/calendars';
import { parseParts } from '../../../test/support/calendarFiles';

function buildRevision(sequence: number, ...lines: string[]) {
  return buildEventText('UID:gig', 'SUMMARY:Gig', `SEQUENCE:${sequence}`, ...lines);
}

const revisions = [buildRevision(1, 'DTSTART:20270306'), buildRevision(2, 'DTSTART:20270313')];

test.each([
  ['last', revisions],
  ['first', revisions.toReversed()],
])('uses the highest SEQUENCE when it comes %s', async (_position, eventTexts) => {
  expect(await parseParts(...eventTexts)).toMatchObject({
    events: [{ date: '2027-03-13' }],
    issues: [{ reason: 'superseded', title: 'Gig' }],
  });
});

test('uses the latest revision of a rule', async () => {
  const { events } = await parseParts(
    buildRevision(9, 'DTSTART:20270306', 'RRULE:FREQ=DAILY;COUNT=5'),
    buildRevision(10, 'DTSTART:20270306', 'RRULE:FREQ=WEEKLY;COUNT=2'),
  );

  expect(events).toMatchObject([{ date: '2027-03-06' }, { date: '2027-03-13' }]);
});

test('uses the latest revision of each override', async () => {
  const { events } = await parseParts(
    buildRevision(0, 'DTSTART:20270306', 'RRULE:FREQ=WEEKLY;COUNT=3'),
    buildRevision(1, 'RECURRENCE-ID:20270313', 'DTSTART:20270314'),
    buildRevision(2, 'RECURRENCE-ID:20270313', 'DTSTART:20270315'),
    buildRevision(1, 'RECURRENCE-ID:20270320', 'DTSTART:20270321'),
  );

  expect(events.map(event => event.date)).toEqual(['2027-03-06', '2027-03-15', '2027-03-21']);
});

test('skips an event whose latest revision is cancelled', async () => {
  const cancellation = buildRevision(3, 'DTSTART:20270313', 'STATUS:CANCELLED');

  expect((await parseParts(...revisions, cancellation)).events).toEqual([]);
});
