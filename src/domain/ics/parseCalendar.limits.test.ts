import { countBy, range } from 'es-toolkit';

import { buildEventText } from '../../../test/builders/calendars';
import { parseParts } from '../../../test/support/calendarFiles';

function buildEvents(eventCount: number, ...lines: string[]) {
  return range(eventCount).map(uid => buildEventText(`UID:${uid}`, ...lines));
}

test('expands 260 birthdays since 1950', async () => {
  const { events } = await parseParts(...buildEvents(260, 'DTSTART:19500306', 'RRULE:FREQ=YEARLY'));

  expect(events).toHaveLength(20_280);
});

test('reads over 20,000 single events', async () => {
  const { events } = await parseParts(...buildEvents(20_001, 'DTSTART:20270306'));

  expect(events).toHaveLength(20_001);
});

test("spends the file's iterations on the shortest rules, and none on single events", async () => {
  const { events, issues } = await parseParts(
    ...buildEvents(200, 'SUMMARY:Daily', 'DTSTART:19800101', 'RRULE:FREQ=DAILY'),
    buildEventText('SUMMARY:Choir', 'DTSTART:20270306', 'RRULE:FREQ=WEEKLY;COUNT=12'),
    buildEventText('SUMMARY:Festival', 'DTSTART:20270810'),
  );

  expect(countBy(events, event => event.title)).toEqual({ Festival: 1, Choir: 12, Daily: 52_623 });
  expect(countBy(issues, issue => issue.reason)).toEqual({ ruleLimited: 3, tooManyRepeats: 197 });
});
