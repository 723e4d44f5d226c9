import { buildEventDraft, buildRule } from '../../../test/builders/events';
import { appendTagText, createEventFormSchema } from './eventForm';

describe('appendTagText', () => {
  test.each([
    ['live, cafe', ['live', 'cafe']],
    ['ライブ、遠征，夏', ['ライブ', '遠征', '夏']],
    ['#live #front row', ['live', 'front row']],
    ['#ライブ#推し活', ['ライブ', '推し活']],
    ['＃ライブ＃推し活', ['ライブ', '推し活']],
    ['C#,F#', ['C#', 'F#']],
    ['C# meetup', ['C# meetup']],
    [' , # ,', []],
  ])('splits "%s" into %j', (tagText, expectedNames) => {
    expect(appendTagText([], tagText)).toEqual(expectedNames);
  });

  test('adds no tag that differs only in case or width', () => {
    expect(appendTagText(['live'], 'ＬＩＶＥ')).toEqual(['live']);
  });
});

describe('createEventFormSchema', () => {
  const rule = buildRule({ until: '2027-03-29' });
  const values = { ...buildEventDraft({ date: '2027-04-10', recurrence: rule }), tagText: '' };

  test('refuses a new rule that ends before the date', () => {
    expect(createEventFormSchema(null, '2027-01-09').safeParse(values).error?.issues).toMatchObject(
      [{ path: ['recurrence'], message: 'untilBeforeDate' }],
    );
  });

  test('accepts the saved rule although it ends before the date', () => {
    expect(createEventFormSchema(rule, '2027-01-09').safeParse(values).success).toBe(true);
  });

  test('reports the rule error while the title is missing too', () => {
    const result = createEventFormSchema(null, '2027-01-09').safeParse({ ...values, title: '' });

    expect(result.error?.issues.map(issue => issue.message)).toEqual([
      'titleRequired',
      'untilBeforeDate',
    ]);
  });
});
