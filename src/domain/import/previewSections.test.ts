import { buildEventText } from '../../../test/builders/calendars';
import { parseParts } from '../../../test/support/calendarFiles';
import { createPreviewSections, filterPreviewSections } from './previewSections';

async function listTitles(searchText: string, ...eventTexts: string[]) {
  const { candidates } = await parseParts(...eventTexts);
  const sections = filterPreviewSections(createPreviewSections(candidates), searchText);
  return sections.flatMap(section => section.rows.map(([candidate]) => candidate.content.title));
}

test('lists an all-day event before the timed ones of its day', async () => {
  const titles = await listTitles(
    '',
    buildEventText('SUMMARY:Evening', 'DTSTART:20270306T190000'),
    buildEventText('SUMMARY:Midnight', 'DTSTART:20270306T000000'),
    buildEventText('SUMMARY:All day', 'DTSTART:20270306'),
  );

  expect(titles).toEqual(['All day', 'Midnight', 'Evening']);
});

test('finds the single events of a year', async () => {
  const titles = await listTitles(
    '2025',
    buildEventText('SUMMARY:Opera', 'DTSTART:20250306'),
    buildEventText('SUMMARY:Jazz', 'DTSTART:20260306'),
    buildEventText('SUMMARY:Birthday', 'DTSTART:20240306', 'RRULE:FREQ=YEARLY'),
  );

  expect(titles).toEqual(['Opera']);
});
