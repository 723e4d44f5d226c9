import { buildEventDraft } from '../../../test/builders/events';
import { eventDraftSchema } from './eventDraft';

function parseDraft(overrides) {
  return eventDraftSchema.safeParse(buildEventDraft(overrides));
}

test.each([
  ['titleRequired', { title: '  ' }],
  ['titleTooLong', { title: 'a'.repeat(101) }],
  ['notesTooLong', { notes: 'a'.repeat(5001) }],
  ['endDateBeforeDate', { date: '2027-05-02', endDate: '2027-05-01' }],
  ['dateOutOfRange', { date: '1899-12-31' }],
  ['tagNameTooLong', { tagNames: ['a'.repeat(31)] }],
])('reports %s', (code, overrides) => {
  expect(parseDraft(overrides).error.issues.map(issue => issue.message)).toEqual([code]);
});

test('counts an emoji as one character', () => {
  expect(parseDraft({ title: '🎆'.repeat(100) }).success).toBe(true);
});

test('accepts an end date that equals the date', () => {
  expect(parseDraft({ date: '2027-05-01', endDate: '2027-05-01' }).success).toBe(true);
});

test('drops a leading # from a tag', () => {
  expect(parseDraft({ tagNames: ['#live', '＃cafe'] }).data.tagNames).toEqual(['live', 'cafe']);
});

test('merges tags that differ only in case or width', () => {
  expect(parseDraft({ tagNames: ['Live', 'ＬＩＶＥ'] }).data.tagNames).toEqual(['Live']);
});

test('removes U+0000 from text', () => {
  expect(parseDraft({ notes: 'row\0 3' }).data.notes).toBe('row 3');
});
