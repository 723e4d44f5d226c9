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

test('refuses a calendar of over 75,000 entries', async () => {
  const entries = buildEvents(75_001, 'DTSTART:20270306').join('\r\n');

  await expect(parseParts(entries)).rejects.toMatchObject({ code: 'calendarTooLarge' });
});

test('expands only the short rules of a large file', async () => {
  const { events, issues } = await parseParts(
    buildEventText('SUMMARY:Festival', 'DTSTART:20270810', `ATTACH:${'a'.repeat(19_000_000)}`),
    buildEventText('SUMMARY:Choir', 'DTSTART:20270306', 'RRULE:FREQ=WEEKLY;COUNT=12'),
    ...buildEvents(2, 'SUMMARY:Daily', 'DTSTART:19800101', 'RRULE:FREQ=DAILY;COUNT=15000'),
  );

  expect(countBy(events, event => event.title)).toEqual({ Festival: 1, Choir: 12, Daily: 15_000 });
  expect(issues).toEqual([{ reason: 'tooManyRepeats', title: 'Daily' }]);
});
