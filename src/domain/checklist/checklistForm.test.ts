import { createChecklistFormSchema } from './checklistForm';

function parseTexts(texts) {
  return createChecklistFormSchema(3).safeParse({ texts, dueDate: null, dueTime: null });
}

test.each([
  ['Passport\nCharger', ['Passport', 'Charger']],
  [' Passport \r\n\r\n\u3000Charger\r', ['Passport', 'Charger']],
  ['- Passport\n- [ ] Charger\n・うちわ', ['Passport', 'Charger', 'うちわ']],
  ['-10°C sleeping bag', ['-10°C sleeping bag']],
  ['x'.repeat(100), ['x'.repeat(100)]],
])('splits %j into its items', (texts, expectedTexts) => {
  expect(parseTexts(texts).data.texts).toEqual(expectedTexts);
});

test.each([
  ['checklistTextRequired', ' \n '],
  ['checklistTextTooLong', `Passport\n${'x'.repeat(101)}`],
  ['tooManyChecklistItems', 'a\nb\nc\nd'],
])('reports %s', (expectedCode, texts) => {
  expect(parseTexts(texts).error.issues).toMatchObject([
    { path: ['texts'], message: expectedCode },
  ]);
});
